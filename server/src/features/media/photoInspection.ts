import { MAX_PHOTO_PIXEL_COUNT } from '@hemlore/contract';
import sharp from 'sharp';
import { ApiError } from '../../http/apiError.ts';

type PhotoFormat = 'jpeg' | 'png' | 'heic';

export interface PhotoProperties {
  format: PhotoFormat;
  pixelCount: number;
  iccProfile: Buffer | undefined;
}

const HEIC_FILE_TYPE_PATTERN = /^ftyp(heic|heix|hevc|hevx|mif1|msf1)$/;

/** Reads the signature, so that the other parsers in sharp, such as SVG and TIFF, never see an upload. */
function detectFormat(content: Buffer): PhotoFormat | undefined {
  if (content.toString('hex', 0, 3) === 'ffd8ff') return 'jpeg';
  if (content.toString('hex', 0, 8) === '89504e470d0a1a0a') return 'png';
  return HEIC_FILE_TYPE_PATTERN.test(content.toString('latin1', 4, 12)) ? 'heic' : undefined;
}

export function throwCorruptPhotoError(cause: unknown): never {
  throw new ApiError('photo_corrupt', 'photo is truncated or corrupt', { cause });
}

/** Checks an upload from its header, without decoding its pixels. */
export async function inspectPhoto(content: Buffer): Promise<PhotoProperties> {
  if (content.length === 0) throw new ApiError('photo_empty', 'photo is empty (0 bytes)');
  const format = detectFormat(content);
  const metadata =
    format && (await sharp(content, { limitInputPixels: false }).metadata().catch(throwCorruptPhotoError));
  // The generic `mif1` brand also covers AVIF.
  if (!format || !metadata || metadata.compression === 'av1') {
    throw new ApiError('photo_format_unsupported', 'photo is not a JPEG, PNG or HEIC file');
  }
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_PHOTO_PIXEL_COUNT) {
    const message = `pixel count ${pixelCount} exceeds MAX_PHOTO_PIXEL_COUNT (${MAX_PHOTO_PIXEL_COUNT})`;
    throw new ApiError('photo_too_many_pixels', message);
  }
  return { format, pixelCount, iccProfile: metadata.icc };
}
