export type PhotoFormat = 'jpeg' | 'png' | 'heic';

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const HEVC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx'];
const MAX_FILE_TYPE_BOX_LENGTH = 256;
const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;

function readLatin1(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

function readBigEndian(bytes: Uint8Array, offset: number, length: number): number {
  return bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0);
}

/** AVIF and MP4 share HEIC's container, so only the brands in the `ftyp` box distinguish them. */
function hasHevcBrand(bytes: Uint8Array): boolean {
  if (readLatin1(bytes, 4, 4) !== 'ftyp') return false;
  const boxLength = Math.min(readBigEndian(bytes, 0, 4), MAX_FILE_TYPE_BOX_LENGTH);
  for (let offset = 8; offset < boxLength; offset += 4) {
    if (HEVC_BRANDS.includes(readLatin1(bytes, offset, 4))) return true;
  }
  return false;
}

/** Identifies an accepted format by content. Returns `undefined` for any other content. */
export function detectPhotoFormat(bytes: Uint8Array): PhotoFormat | undefined {
  const signature = readLatin1(bytes, 0, PNG_SIGNATURE.length);
  if (signature.startsWith(JPEG_SIGNATURE)) return 'jpeg';
  if (signature === PNG_SIGNATURE) return 'png';
  return hasHevcBrand(bytes) ? 'heic' : undefined;
}

/** Skips the header segments, whose EXIF thumbnail has its own end marker. Motion photos append data after the end. */
function isJpegComplete(bytes: Uint8Array): boolean {
  let offset = 2;
  while (bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === JPEG_MARKER_PREFIX;
    offset += isFillByte ? 1 : 2 + readBigEndian(bytes, offset + 2, 2);
  }
  let markerIndex = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (markerIndex > offset && bytes[markerIndex - 1] !== JPEG_MARKER_PREFIX) {
    markerIndex = bytes.lastIndexOf(JPEG_END_OF_IMAGE, markerIndex - 1);
  }
  return markerIndex > offset;
}

function isPngComplete(bytes: Uint8Array): boolean {
  const chunkOverheadLength = 12;
  let offset = PNG_SIGNATURE.length;
  while (offset + chunkOverheadLength <= bytes.length) {
    if (readLatin1(bytes, offset + 4, 4) === 'IEND') return true;
    offset += chunkOverheadLength + readBigEndian(bytes, offset, 4);
  }
  return false;
}

function isHeicComplete(bytes: Uint8Array): boolean {
  const boxHeaderLength = 8;
  const completeBoxTypes = new Set<string>();
  let offset = 0;
  while (offset + boxHeaderLength <= bytes.length) {
    const boxType = readLatin1(bytes, offset + 4, 4);
    // A declared length of 0 extends to the end of the file; 1 means that a 64-bit length follows the type.
    const declaredLength = readBigEndian(bytes, offset, 4) || bytes.length - offset;
    const boxLength = declaredLength === 1 ? readBigEndian(bytes, offset + boxHeaderLength, 8) : declaredLength;
    if (boxLength < boxHeaderLength || offset + boxLength > bytes.length) {
      completeBoxTypes.delete(boxType);
      break;
    }
    completeBoxTypes.add(boxType);
    offset += boxLength;
  }
  return completeBoxTypes.has('meta') && completeBoxTypes.has('mdat');
}

const COMPLETENESS_CHECKS = { jpeg: isJpegComplete, png: isPngComplete, heic: isHeicComplete };

/** Detects truncation without decoding. The decoders of phones and browsers fill in the missing rows without an error. */
export function isPhotoComplete(bytes: Uint8Array, format: PhotoFormat): boolean {
  return COMPLETENESS_CHECKS[format](bytes);
}
