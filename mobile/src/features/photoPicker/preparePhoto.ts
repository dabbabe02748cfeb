import {
  detectPhotoFormat,
  isPhotoComplete,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_DIMENSION,
  type PhotoFormat,
} from '@hemlore/contract';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { LocalPhoto } from '../../platform/platformServices';
import { PhotoError } from './photoError';
import type { SelectedPhoto } from './selectPhotos';

const JPEG_QUALITY = 0.9;

type Dimensions = Pick<SelectedPhoto, 'width' | 'height'>;

function getLongSide({ width, height }: Dimensions): number {
  return Math.max(width, height);
}

function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new PhotoError('photo_too_large', `byte count ${byteCount} exceeds MAX_PHOTO_BYTES (${MAX_PHOTO_BYTES})`);
  }
}

/**
 * Only a browser's picker supplies `file`. `fetch` cannot read `uri` on Android: it leaves percent escapes undecoded,
 * and the path of Expo Go's cache directory contains them.
 */
async function readContent({ uri, file }: SelectedPhoto): Promise<Uint8Array> {
  try {
    return new Uint8Array(await (file ?? new File(uri)).arrayBuffer());
  } catch (error) {
    throw new PhotoError('library_failed', `reading ${uri} failed`, { cause: error });
  }
}

async function validateContent(photo: SelectedPhoto): Promise<PhotoFormat> {
  const { uri, fileSize } = photo;
  // The reported size is optional; checking it first keeps an oversized file out of memory.
  assertByteCount(fileSize ?? 0);
  const bytes = await readContent(photo);
  assertByteCount(bytes.length);
  if (bytes.length === 0) throw new PhotoError('photo_empty', `${uri} has no content`);

  const format = detectPhotoFormat(bytes);
  if (!format) throw new PhotoError('photo_format_unsupported', `${uri} has no JPEG, PNG or HEIC signature`);
  if (!isPhotoComplete(bytes, format)) throw new PhotoError('photo_corrupt', `${uri} is a truncated ${format} file`);
  return format;
}

async function resizePhoto(photo: SelectedPhoto, format: SaveFormat): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(photo.uri);
  const images: ImageRef[] = [];

  async function renderResized({ width, height }: Dimensions): Promise<ImageRef> {
    const image = await context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_DIMENSION }).renderAsync();
    images.push(image);
    return image;
  }

  try {
    let image = await renderResized(photo);
    // Android's picker swaps the dimensions by EXIF alone, which can disagree with a HEIC container's rotation.
    if (getLongSide(image) > MAX_PHOTO_DIMENSION) image = await renderResized(image);
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, mimeType: `image/${format}` };
  } finally {
    // Native bitmaps otherwise stay in memory until the next garbage collection.
    for (const sharedObject of [context, ...images]) sharedObject.release();
  }
}

/** Validates `photo` by content and limits its long side to `MAX_PHOTO_DIMENSION`. Rejects with a `PhotoError`. */
export async function preparePhoto(photo: SelectedPhoto): Promise<LocalPhoto> {
  try {
    const format = await validateContent(photo);
    const longSide = getLongSide(photo);
    // The picker reports no dimensions for a file that the platform cannot decode. The server decodes any HEIC.
    if (longSide <= 0 && format !== 'heic') throw new Error(`${photo.uri} has no dimensions`);
    if (longSide <= MAX_PHOTO_DIMENSION) return { uri: photo.uri, mimeType: `image/${format}` };
    // JPEG encoding turns transparent pixels black, so a PNG keeps its format until the server flattens it to white.
    return await resizePhoto(photo, format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG);
  } catch (error) {
    if (error instanceof PhotoError) throw error;
    throw new PhotoError('photo_corrupt', `decoding ${photo.uri} failed`, { cause: error });
  }
}
