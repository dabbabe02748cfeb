import type { Delta, Outfit, Piece } from '@hemlore/contract';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../query/queryKeys';

const BUCKET_COUNT = 32;

/** The server's pieces or outfits as of `cursor`. */
export interface RecordSet<Item> {
  cursor: string;
  /** The records, partitioned by id, so that one change copies and stores one bucket. */
  buckets: Item[][];
  /** The queued mutations that the server had applied before this read. They are not applied again for display. */
  includedMutationIds: string[];
}

export function createRecordSet<Item>(): RecordSet<Item> {
  return { cursor: '', buckets: Array.from({ length: BUCKET_COUNT }, () => []), includedMutationIds: [] };
}

export function getCachedPieces(queryClient: QueryClient): RecordSet<Piece> | undefined {
  return queryClient.getQueryData(queryKeys.closetPieces);
}

export function getCachedOutfits(queryClient: QueryClient): RecordSet<Outfit> | undefined {
  return queryClient.getQueryData(queryKeys.closetOutfits);
}

function getBucketIndex(id: string): number {
  return parseInt(id.slice(-2), 16) % BUCKET_COUNT;
}

/** Unchanged buckets and records keep their identity. */
export function applyDelta<Item extends { id: string }>(
  recordSet: RecordSet<Item>,
  delta: Delta<Item>,
): RecordSet<Item> {
  const changedBuckets: Map<string, Item>[] = [];
  function getChangedBucket(id: string): Map<string, Item> {
    const index = getBucketIndex(id);
    return (changedBuckets[index] ??= new Map(recordSet.buckets[index]?.map((item) => [item.id, item])));
  }

  for (const item of delta.items) {
    const bucket = getChangedBucket(item.id);
    bucket.set(item.id, replaceEqualDeep(bucket.get(item.id), item));
  }
  for (const id of delta.deletedIds) getChangedBucket(id).delete(id);

  const buckets = recordSet.buckets.map((bucket, index) =>
    changedBuckets[index] ? [...changedBuckets[index].values()] : bucket,
  );
  return { ...recordSet, cursor: delta.nextCursor, buckets };
}
