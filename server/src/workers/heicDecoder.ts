import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

export interface HeicDecodeTask {
  content: Uint8Array;
  /** The checked pixel count of the primary image, which need not be the first image in the file. */
  pixelCount: number;
}

async function decodePrimaryImage({ content, pixelCount }: HeicDecodeTask) {
  const images = await decode.all({ buffer: content });
  try {
    return await images.find(({ width, height }) => width * height === pixelCount)?.decode();
  } finally {
    images.dispose();
  }
}

/**
 * Returns upright RGBA pixels, or `undefined` for a corrupt file. Decoding blocks for about a second, so it runs in a
 * worker thread.
 */
export async function decodeHeic(task: HeicDecodeTask) {
  const image = await decodePrimaryImage(task).catch(() => undefined);
  return image && move({ [transferableSymbol]: [image.data.buffer], [valueSymbol]: image });
}
