import { expect, test } from 'vitest';
import { detectPhotoFormat, isPhotoComplete } from '../src/index.ts';

const encodeLatin1 = (text: string) => Uint8Array.from(text, (character) => character.charCodeAt(0));

/** The APP1 segment holds a thumbnail with its own end marker. */
const JPEG = '\xff\xd8\xff\xe1\0\x06\xff\xd8\xff\xd9\xff\xff\xda\0\x02scan\xd9\xff\0\xff\xd9';
const PNG = '\x89PNG\r\n\x1a\n\0\0\0\x04IDATIEND\0\0\0\0\0\0\0\0IEND\xae\x42\x60\x82';
const HEIC = '\0\0\0\x14ftypmif1\0\0\0\0heic\0\0\0\x08meta\0\0\0\x01mdat\0\0\0\0\0\0\0\x14data';

test.each([
  ['jpeg', JPEG],
  ['png', PNG],
  ['heic', HEIC],
] as const)('a %s file is complete with or without appended data, and no prefix of it is', (format, content) => {
  expect(detectPhotoFormat(encodeLatin1(content))).toBe(format);
  expect(isPhotoComplete(encodeLatin1(content), format)).toBe(true);
  expect(isPhotoComplete(encodeLatin1(`${content}appended video`), format)).toBe(true);
  for (let length = 0; length < content.length; length++) {
    expect(isPhotoComplete(encodeLatin1(content.slice(0, length)), format), `length ${length}`).toBe(false);
  }
});

test.each(['', 'plain text', 'RIFF\0\0\0\0WEBP', '\0\0\0\x14ftypavif\0\0\0\0mif1heic'])(
  '%j is not an accepted format',
  (content) => {
    expect(detectPhotoFormat(encodeLatin1(content))).toBeUndefined();
  },
);
