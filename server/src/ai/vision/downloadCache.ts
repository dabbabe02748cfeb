import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PARTIAL_FILE_SUFFIX = '.partial';
const ABANDONED_FILE_AGE_MS = 10 * 60_000;

export function resolveCachePath(cacheDirectory: string, key: string): string {
  return path.join(cacheDirectory, createHash('sha256').update(key).digest('hex'));
}

/** Deletes what a killed process left of earlier writes to `filePath`. */
async function deleteAbandonedFiles(filePath: string): Promise<void> {
  const directory = path.dirname(filePath);
  for (const partialPath of (await readdir(directory)).map((name) => path.join(directory, name))) {
    if (!partialPath.startsWith(filePath) || !partialPath.endsWith(PARTIAL_FILE_SUFFIX)) continue;
    if ((await stat(partialPath)).mtimeMs < Date.now() - ABANDONED_FILE_AGE_MS) await rm(partialPath, { force: true });
  }
}

/** The file appears complete or not at all, so processes can share a cache directory. */
export async function writeCacheFile(
  filePath: string,
  content: string | Uint8Array | AsyncIterable<Uint8Array>,
): Promise<void> {
  const partialPath = `${filePath}.${randomUUID()}${PARTIAL_FILE_SUFFIX}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await deleteAbandonedFiles(filePath);
  try {
    await writeFile(partialPath, content, { flush: true });
    await rename(partialPath, filePath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

/**
 * Returns an `env.customCache` for Transformers.js, whose keys are URLs and local paths. It answers for weights with
 * a path, because the built-in cache and local loader buffer each weight file in memory, on top of the loaded model.
 * `onProgress` receives the downloaded share of the current weight file.
 */
export function createDownloadCache(cacheDirectory: string, onProgress: (progress: number) => void) {
  const isWeightFile = (key: string) => key.endsWith('.onnx');

  async function* readBody(key: string, response: Response): AsyncIterable<Uint8Array> {
    const totalByteCount = Number(response.headers.get('content-length'));
    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
      byteCount += chunk.length;
      if (isWeightFile(key) && totalByteCount > 0) onProgress(Math.min(byteCount / totalByteCount, 1));
      yield chunk;
    }
  }

  return {
    async match(key: string): Promise<Response | string | undefined> {
      const filePath = path.isAbsolute(key) ? key : resolveCachePath(cacheDirectory, key);
      if (!existsSync(filePath)) return undefined;
      return isWeightFile(key) ? filePath : new Response(new Uint8Array(await readFile(filePath)));
    },
    put: (key: string, response: Response) =>
      writeCacheFile(resolveCachePath(cacheDirectory, key), readBody(key, response)),
  };
}
