import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/**
 * Returns upright RGBA pixels, or `undefined` for a corrupt file. Decoding blocks for about a second, so it runs in a
 * worker thread.
 */
export async function decodeHeic(content: Uint8Array) {
  const image = await decode({ buffer: content }).catch(() => undefined);
  return image && move({ [transferableSymbol]: [image.data.buffer], [valueSymbol]: image });
}
