import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import type { PlatformServices } from '../platform/platformServices';
import { createShardedStorage } from '../store/shardedStorage';
import { getUserPaths } from '../store/userStorage';
import { queryKeys } from './queryKeys';

/** Change this when `Piece`, `Outfit` or `RecordSet` changes shape. The closet is then downloaded again. */
const CACHE_VERSION = '1';
const MAX_BLOCKING_TIME_MS = 8;

/** Buckets are immutable, so each is serialized once. */
const jsonByBucket = new WeakMap<object, string>();

/** Writes the cache's structure on the first line and each `RecordSet` bucket on a line of its own. */
async function serializeCache(cache: PersistedClient): Promise<string> {
  const buckets: object[] = [];
  const replaceWithLineIndexes = (key: string, value: object[]) =>
    key === 'buckets' ? value.map((bucket) => buckets.push(bucket)) : value;
  const lines = [JSON.stringify(cache, replaceWithLineIndexes)];

  let blockingSince = performance.now();
  for (const bucket of buckets) {
    const json = jsonByBucket.get(bucket) ?? JSON.stringify(bucket);
    jsonByBucket.set(bucket, json);
    lines.push(json);
    if (performance.now() - blockingSince > MAX_BLOCKING_TIME_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      blockingSince = performance.now();
    }
  }
  return lines.join('\n');
}

function deserializeCache(text: string): PersistedClient {
  const lines = text.split('\n');
  function parseBucket(lineIndex: number): object {
    const json = lines[lineIndex] ?? '';
    const bucket = JSON.parse(json);
    jsonByBucket.set(bucket, json);
    return bucket;
  }
  return JSON.parse(lines[0] ?? '', (key, value) => (key === 'buckets' ? value.map(parseBucket) : value));
}

/** Stores one user's closet queries. Neither method rejects, because the server can supply the same data again. */
export function createQueryPersistence(queryClient: QueryClient, platformServices: PlatformServices, userId: string) {
  const storage = createShardedStorage(platformServices.storage);
  const { recordError } = platformServices.crashReporter;

  // A persister throttles by the wall clock, so a reused one would stall after the device clock is set back.
  const createOptions = () => ({
    queryClient,
    buster: CACHE_VERSION,
    persister: createAsyncStoragePersister({
      storage,
      key: getUserPaths(userId).closetKey,
      serialize: serializeCache,
      deserialize: deserializeCache,
      retry: ({ error }) => void recordError(error),
    }),
  });

  return {
    restoreCache: () => persistQueryClientRestore({ ...createOptions(), maxAge: Infinity }).catch(recordError),
    saveCache: () =>
      persistQueryClientSave({
        ...createOptions(),
        dehydrateOptions: {
          shouldDehydrateQuery: (query) => matchQuery({ queryKey: queryKeys.closet }, query),
          shouldDehydrateMutation: () => false,
        },
      }),
  };
}
export type QueryPersistence = ReturnType<typeof createQueryPersistence>;
