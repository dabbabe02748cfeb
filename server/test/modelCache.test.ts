import { readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { createDownloadCache, resolveCachePath } from '../src/ai/vision/downloadCache.ts';
import { openPromptCache } from '../src/ai/vision/promptCache.ts';
import { createTemporaryDirectory } from './support/temporaryDirectory.ts';

const WEIGHTS_KEY = 'https://hub.test/model/resolve/main/onnx/vision_model.onnx';

test('downloaded and local weights are returned as paths, so they are never buffered', async () => {
  const directory = await createTemporaryDirectory();
  const onProgress = vi.fn();
  const cache = createDownloadCache(directory, onProgress);
  await cache.put(WEIGHTS_KEY, new Response('weights', { headers: { 'content-length': '7' } }));
  expect(await readFile(String(await cache.match(WEIGHTS_KEY)), 'utf8')).toBe('weights');
  expect(onProgress).toHaveBeenLastCalledWith(1);

  const localPath = path.join(directory, 'text_model.onnx');
  await writeFile(localPath, 'weights');
  expect(await cache.match(localPath)).toBe(localPath);
});

test('interrupted downloads leave no file', async () => {
  const directory = await createTemporaryDirectory();
  const abandonedPath = `${resolveCachePath(directory, WEIGHTS_KEY)}.1.partial`;
  await writeFile(abandonedPath, 'wei');
  await utimes(abandonedPath, 0, 0);
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error('connection reset')) });
  await expect(createDownloadCache(directory, vi.fn()).put(WEIGHTS_KEY, new Response(body))).rejects.toThrow('reset');
  expect(await readdir(directory)).toEqual([]);
});

test('prompt vectors are reused by the same model only', async () => {
  const directory = await createTemporaryDirectory();
  async function encodePrompt(modelId: string, value: number) {
    const cache = await openPromptCache(directory, modelId, async () => Float32Array.of(value));
    const [encodedValue] = await cache.encodeText('a photo of a coat');
    await cache.saveVectors();
    return encodedValue;
  }
  expect([await encodePrompt('first', 1), await encodePrompt('first', 2), await encodePrompt('second', 3)]).toEqual([
    1, 1, 3,
  ]);
});
