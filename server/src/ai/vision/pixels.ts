import sharp from 'sharp';

export const INPUT_SIZE = 224;
export const CHANNEL_COUNT = 3;

/** Returns `INPUT_SIZE` × `INPUT_SIZE` interleaved RGB bytes. The model was trained on stretched, uncropped images. */
export function decodePixels(photo: Uint8Array): Promise<Buffer> {
  return sharp(photo)
    .resize(INPUT_SIZE, INPUT_SIZE, { fit: 'fill', kernel: 'cubic' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}
