import { MessageChannel } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { resolveWorker } from '../../runtimePaths.ts';
import type { HeicDecodeTask } from '../../workers/heicDecoder.ts';
import { convertToPng, encodePhoto, type EncodedPhoto, type RgbaImage } from './photoEncoding.ts';
import { inspectPhoto, throwCorruptPhotoError, type PhotoProperties } from './photoInspection.ts';

/** Leaves two of libuv's four threads for file reads and compression. */
const SHARP_CONCURRENCY = 2;
const HEIC_CONCURRENCY = 2;
/** Requests and the vision model take priority over decoding. */
const HEIC_WORKER_NICENESS = 15;
const HEIC_WORKER_IDLE_TIMEOUT_MS = 5000;
/** Photos above this pixel count are processed one at a time, which bounds peak memory. */
const LARGE_PHOTO_PIXEL_COUNT = 13_000_000;

export interface PhotoProcessor {
  /** Throws an `ApiError` whose code names the reason for refusing `content`. */
  process(content: Buffer): Promise<EncodedPhoto>;
  close(): Promise<void>;
}

/**
 * Frees the pixels by transferring them to a port that then closes. The garbage collector would let several images of
 * 48 MB or more accumulate first.
 */
function freePixels({ data }: RgbaImage): void {
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, [data.buffer]);
  port2.close();
}

export function createPhotoProcessor(): PhotoProcessor {
  const { path: filename, execArgv } = resolveWorker('heicDecoder');
  // Idle workers exit, because WebAssembly memory never shrinks.
  const heicWorkerPool = new Piscina<HeicDecodeTask, RgbaImage | undefined>({
    filename,
    execArgv,
    name: 'decodeHeic',
    minThreads: 0,
    maxThreads: HEIC_CONCURRENCY,
    idleTimeout: HEIC_WORKER_IDLE_TIMEOUT_MS,
    // Only Linux applies a nice value to a single thread.
    niceIncrement: process.platform === 'linux' ? HEIC_WORKER_NICENESS : 0,
  });
  const limitSharpConcurrency = pLimit(SHARP_CONCURRENCY);
  const limitHeicConcurrency = pLimit(HEIC_CONCURRENCY);
  const limitLargePhotoConcurrency = pLimit(1);

  function convertPhoto(content: Buffer, { format, pixelCount, iccProfile }: PhotoProperties): Promise<EncodedPhoto> {
    if (format !== 'heic') return limitSharpConcurrency(() => encodePhoto(content).catch(throwCorruptPhotoError));
    // The limit spans decoding and encoding, so decoded pixels never accumulate in a queue.
    return limitHeicConcurrency(async () => {
      const image = (await heicWorkerPool.run({ content, pixelCount })) ?? throwCorruptPhotoError();
      return limitSharpConcurrency(() =>
        convertToPng(image, iccProfile)
          .finally(() => freePixels(image))
          .then(encodePhoto)
          .catch(throwCorruptPhotoError),
      );
    });
  }

  async function processPhoto(content: Buffer): Promise<EncodedPhoto> {
    const properties = await inspectPhoto(content);
    return properties.pixelCount > LARGE_PHOTO_PIXEL_COUNT
      ? limitLargePhotoConcurrency(() => convertPhoto(content, properties))
      : convertPhoto(content, properties);
  }

  return { process: processPhoto, close: () => heicWorkerPool.destroy() };
}
