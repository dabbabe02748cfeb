import { readFile } from 'node:fs/promises';
import { decodeVector, encodeVector } from '../vectors.ts';
import { resolveCachePath, writeCacheFile } from './downloadCache.ts';
import type { TextEncoder } from './zeroShot.ts';

/** Keeps prompt vectors on disk, because encoding them takes most of the start-up time. A failure is a cache miss. */
export async function openPromptCache(cacheDirectory: string, modelId: string, encodeText: TextEncoder) {
  const filePath = resolveCachePath(cacheDirectory, `prompts:${modelId}`);
  const encodedVectors = await readFile(filePath, 'utf8')
    .then((content) => new Map<string, string>(JSON.parse(content)))
    .catch(() => new Map<string, string>());
  const storedCount = encodedVectors.size;

  return {
    async encodeText(text: string): Promise<Float32Array> {
      const encodedVector = encodedVectors.get(text) ?? encodeVector(await encodeText(text)).toString('base64');
      encodedVectors.set(text, encodedVector);
      return decodeVector(Buffer.from(encodedVector, 'base64'));
    },
    async saveVectors(): Promise<void> {
      if (encodedVectors.size === storedCount) return;
      await writeCacheFile(filePath, JSON.stringify([...encodedVectors])).catch((error: unknown) =>
        process.emitWarning(`cannot write the prompt cache: ${String(error)}`),
      );
    },
  };
}
