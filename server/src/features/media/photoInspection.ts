import { detectPhotoFormat, isPhotoComplete, MAX_PHOTO_PIXEL_COUNT, type PhotoFormat } from '@hemlore/contract';
import sharp from 'sharp';
import { ApiError } from '../../http/apiError.ts';

export interface PhotoProperties {
  format: PhotoFormat;
  pixelCount: number;
  iccProfile: Buffer | undefined;
}

export function throwCorruptPhotoError(cause?: unknown): never {
  throw new ApiError('photo_corrupt', 'photo is truncated or corrupt', { cause });
}

/** The start of a HEIF `colr` box that declares colour primaries 12 of ITU-T H.273, which are Display P3. */
const DISPLAY_P3_DECLARATION = Buffer.from('colrnclx\x00\x0c', 'latin1');

/** A HEIC file can name Display P3 instead of embedding its profile, and sharp does not report that name. */
async function findDeclaredProfile(content: Buffer, format: PhotoFormat): Promise<Buffer | undefined> {
  if (format !== 'heic' || !content.includes(DISPLAY_P3_DECLARATION)) return undefined;
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await pixel.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/** Checks an upload without decoding its pixels. */
export async function inspectPhoto(content: Buffer): Promise<PhotoProperties> {
  if (content.length === 0) throw new ApiError('photo_empty', 'photo is empty (0 bytes)');
  // Checked first, so that sharp's other parsers, such as SVG and TIFF, never see an upload.
  const format = detectPhotoFormat(content);
  if (!format) throw new ApiError('photo_format_unsupported', 'photo is not a JPEG, PNG or HEIC file');
  if (!isPhotoComplete(content, format)) throwCorruptPhotoError();

  const metadata = await sharp(content, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(throwCorruptPhotoError);
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_PHOTO_PIXEL_COUNT) {
    const message = `pixel count ${pixelCount} exceeds MAX_PHOTO_PIXEL_COUNT (${MAX_PHOTO_PIXEL_COUNT})`;
    throw new ApiError('photo_too_many_pixels', message);
  }
  return { format, pixelCount, iccProfile: metadata.icc ?? (await findDeclaredProfile(content, format)) };
}
