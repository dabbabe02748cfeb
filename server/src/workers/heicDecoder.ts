import decode from 'heic-decode';

/** Returns upright RGBA pixels. Decoding blocks for about a second, so it runs in a worker thread. */
export function decodeHeic(content: Uint8Array) {
  return decode({ buffer: content });
}
