import { crc32, deflateSync } from 'node:zlib';
import { MAX_PHOTO_DIMENSION } from '@hemlore/contract';
import sharp, { type ResizeOptions } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { PhotoFiles } from './mediaStore.ts';

const MASTER_QUALITY = 85;
const THUMBNAIL_DIMENSION = 480;
const THUMBNAIL_QUALITY = 68;
const THUMBHASH_DIMENSION = 32;

// Each upload is decoded once, so the libvips operation cache would only retain memory.
sharp.cache(false);

export interface EncodedPhoto extends PhotoFiles {
  thumbhash: string;
}

export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray<ArrayBuffer>;
}

function fitInside(dimension: number): ResizeOptions {
  return { width: dimension, height: dimension, fit: 'inside', withoutEnlargement: true };
}

async function computeThumbhash(jpeg: Buffer): Promise<string> {
  const { data, info } = await sharp(jpeg)
    .resize(fitInside(THUMBHASH_DIMENSION))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Converts a JPEG or PNG to upright, opaque sRGB files without metadata. */
export async function encodePhoto(content: Buffer): Promise<EncodedPhoto> {
  // The default `failOn` also rejects harmless warnings, which the JPEG files of some phones produce.
  const master = await sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(fitInside(MAX_PHOTO_DIMENSION))
    .flatten({ background: 'white' })
    .jpeg({ quality: MASTER_QUALITY })
    .toBuffer();
  const [thumbnail, thumbhash] = await Promise.all([
    sharp(master).resize(fitInside(THUMBNAIL_DIMENSION)).webp({ quality: THUMBNAIL_QUALITY }).toBuffer(),
    computeThumbhash(master),
  ]);
  return { master, thumbnail, thumbhash };
}

/** The length of the PNG signature and the IHDR chunk. */
const PNG_HEADER_LENGTH = 33;

/** Inserts an iCCP chunk. sharp can convert to a profile, but cannot assign one to raw pixels. */
function assignIccProfile(png: Buffer, iccProfile: Buffer): Buffer {
  const typeAndData = Buffer.concat([Buffer.from('iCCPicc\0\0', 'latin1'), deflateSync(iccProfile)]);
  const chunk = Buffer.alloc(typeAndData.length + 8);
  chunk.writeUInt32BE(typeAndData.length - 4);
  typeAndData.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(typeAndData), chunk.length - 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_LENGTH), chunk, png.subarray(PNG_HEADER_LENGTH)]);
}

/** Converts decoded pixels in the colour space of `iccProfile` to an input for `encodePhoto`. */
export async function convertToPng({ width, height, data }: RgbaImage, iccProfile?: Buffer): Promise<Buffer> {
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .resize(fitInside(MAX_PHOTO_DIMENSION))
    .png({ compressionLevel: 0 })
    .toBuffer();
  return iccProfile ? assignIccProfile(png, iccProfile) : png;
}
