import type { KeyValueStorage } from '../platform/platformServices';

/** At most 750 kB of UTF-8. Android's AsyncStorage cannot read a value over about 2 MB. */
const MAX_SHARD_LENGTH = 250_000;

interface Manifest {
  shardIds: number[];
  nextShardId: number;
}

interface Shard {
  id: number;
  text: string;
}

/** A stored value that no retry can read. */
export class CorruptValueError extends Error {}

/** Splits after each line feed and at `MAX_SHARD_LENGTH`, never inside a surrogate pair. */
function splitValue(value: string): string[] {
  const texts = [];
  for (let start = 0; start < value.length;) {
    const lineEnd = value.indexOf('\n', start) + 1 || value.length;
    let end = Math.min(lineEnd, start + MAX_SHARD_LENGTH);
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    texts.push(value.slice(start, end));
    start = end;
  }
  return texts;
}

/**
 * Stores a value of any size as shards and a manifest. A write stores only the lines that changed, under new keys, and
 * commits by replacing the manifest, so an interrupted write leaves the previous value. Calls must not overlap.
 */
export function createShardedStorage(storage: KeyValueStorage) {
  const knownShardsByKey = new Map<string, Shard[]>();
  const getShardKey = (key: string, shardId: number) => `${key}#${shardId}`;

  async function readManifest(key: string): Promise<Manifest | null> {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  }

  async function removeShardsExcept(key: string, keptShardKeys: string[]): Promise<void> {
    const unusedKeys = (await storage.getAllKeys()).filter(
      (storedKey) => storedKey.startsWith(`${key}#`) && !keptShardKeys.includes(storedKey),
    );
    if (unusedKeys.length > 0) await storage.multiRemove(unusedKeys);
  }

  return {
    async getItem(key: string): Promise<string | null> {
      const manifest = await readManifest(key);
      if (!manifest) return null;
      const textsByKey = new Map(await storage.multiGet(manifest.shardIds.map((id) => getShardKey(key, id))));
      const shards = manifest.shardIds.map((id) => {
        const text = textsByKey.get(getShardKey(key, id));
        if (!text) throw new CorruptValueError(`shard ${id} of ${key} is missing`);
        return { id, text };
      });
      knownShardsByKey.set(key, shards);
      return shards.map((shard) => shard.text).join('');
    },

    async setItem(key: string, value: string): Promise<void> {
      const manifest = (await readManifest(key)) ?? { shardIds: [], nextShardId: 0 };
      const storedShards = knownShardsByKey.get(key)?.filter((shard) => manifest.shardIds.includes(shard.id)) ?? [];
      let { nextShardId } = manifest;
      const shards = splitValue(value).map((text) => ({
        id: storedShards.find((shard) => shard.text === text)?.id ?? nextShardId++,
        text,
      }));
      const shardIds = shards.map((shard) => shard.id);
      const newShards = shards.filter((shard) => shard.id >= manifest.nextShardId);

      if (newShards.length > 0) await storage.multiSet(newShards.map(({ id, text }) => [getShardKey(key, id), text]));
      await storage.setItem(key, JSON.stringify({ shardIds, nextShardId } satisfies Manifest));
      knownShardsByKey.set(key, shards);

      // The value is committed. If this fails, the next write removes the unused shards.
      const shardKeys = shardIds.map((id) => getShardKey(key, id));
      await removeShardsExcept(key, shardKeys).catch(() => undefined);
    },

    async removeItem(key: string): Promise<void> {
      knownShardsByKey.delete(key);
      await storage.multiRemove([key]);
      await removeShardsExcept(key, []);
    },
  };
}
