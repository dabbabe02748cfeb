import { readFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_PHOTO_BYTES, MAX_PHOTO_DIMENSION, type ErrorCode } from '@hemlore/contract';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { expectApiError } from './support/assertions.ts';
import {
  drawQuadrants,
  generatePhoto,
  QUADRANT_COLOURS,
  readMeanColour,
  readQuadrantColours,
} from './support/photos.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

/** `drawQuadrants(128, 192).withIccProfile('p3')`, encoded by pillow-heif, since sharp has no HEVC encoder. */
const HEIC_FIXTURE = readFileSync(new URL('fixtures/quadrants-display-p3.heic', import.meta.url));

const server = setUpTestServer();
let member: TestMember;
beforeAll(async () => {
  member = await server.createMember();
});

/** Uploads `content`, checks the format, size and metadata of both stored files, and returns them. */
async function uploadAndCheckFiles(content: Buffer, uprightWidth: number, uprightHeight: number) {
  const { photoUrl, thumbnailUrl } = await member.uploadPhoto(content);
  const master = (await member.get(photoUrl).expect('Content-Type', 'image/jpeg')).body;
  const thumbnail = (await member.get(thumbnailUrl).expect('Content-Type', 'image/webp')).body;
  for (const [file, format, maxDimension] of [
    [master, 'jpeg', MAX_PHOTO_DIMENSION],
    [thumbnail, 'webp', 480],
  ]) {
    const metadata = await sharp(file).metadata();
    const scale = Math.min(1, maxDimension / Math.max(uprightWidth, uprightHeight));
    expectValuesNear([metadata.width, metadata.height], [uprightWidth * scale, uprightHeight * scale], 1);
    expect(metadata).toMatchObject({ format, space: 'srgb', channels: 3 });
    expect(metadata.exif ?? metadata.xmp ?? metadata.iptc ?? metadata.icc ?? metadata.orientation).toBeUndefined();
  }
  return [master, thumbnail];
}

function expectValuesNear(values: number[], expectedValues: number[], tolerance: number) {
  const differences = expectedValues.map((expectedValue, index) => Math.abs(values[index]! - expectedValue));
  expect(Math.max(...differences), `${values} differs from ${expectedValues}`).toBeLessThanOrEqual(tolerance);
}

async function expectQuadrants(content: Buffer, width = 120, height = 160, expectedColours = QUADRANT_COLOURS) {
  for (const file of await uploadAndCheckFiles(content, width, height)) {
    expectValuesNear((await readQuadrantColours(file)).flat(), expectedColours.flat(), 8);
  }
}

describe('accepted photos', () => {
  // The index of the stored quadrant that each upright quadrant shows, for EXIF orientations 1 to 8.
  const quadrantOrders = ['0123', '1032', '3210', '2301', '0213', '2031', '3120', '1302'];

  test.each(quadrantOrders.map((order, index) => [index + 1, order] as const))(
    'EXIF orientation %i with GPS tags is stored upright without metadata',
    async (orientation, order) => {
      const content = await drawQuadrants()
        .withMetadata({ orientation })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
        .jpeg({ quality: 100 })
        .toBuffer();
      const [width, height] = orientation > 4 ? [160, 120] : [120, 160];
      const expectedColours = [...order].map((index) => QUADRANT_COLOURS[Number(index)]!);
      await expectQuadrants(content, width, height, expectedColours);
    },
  );

  test.each([
    ['progressive JPEG', drawQuadrants().jpeg({ progressive: true })],
    ['Display P3 JPEG', drawQuadrants().withIccProfile('p3').jpeg({ quality: 100 })],
    ['palette PNG', drawQuadrants().png({ palette: true })],
    ['16-bit PNG', drawQuadrants().toColourspace('rgb16').png()],
    ['16-bit sRGB PNG', drawQuadrants().toColourspace('rgb16').withIccProfile('srgb').png()],
    ['16-bit Display P3 PNG', drawQuadrants().toColourspace('rgb16').withIccProfile('p3').png()],
  ])('a %s keeps its colours', async (_name, image) => expectQuadrants(await image.toBuffer()));

  test('parallel Display P3 HEIC uploads keep their colours', async () => {
    await Promise.all(Array.from({ length: 4 }, () => expectQuadrants(HEIC_FIXTURE, 128, 192)));
  });

  test('a HEIC that names Display P3 without embedding a profile keeps its colours', async () => {
    const content = Buffer.from(HEIC_FIXTURE);
    // Primaries 12, transfer characteristics 13, matrix 6, full range.
    content.write('colrnclx\x00\x0c\x00\x0d\x00\x06\x80', content.indexOf('colrprof'), 'latin1');
    await expectQuadrants(content, 128, 192);
  });

  test('a large photo is reduced to 1600 px', async () => {
    await expectQuadrants(await drawQuadrants(3300, 4400).jpeg().toBuffer(), 3300, 4400);
  });

  test('a one-pixel strip is accepted', async () => {
    await uploadAndCheckFiles(await generatePhoto({ width: 4000, height: 1 }), 4000, 1);
  });

  test('transparency becomes white', async () => {
    const image = sharp({ create: { width: 120, height: 160, channels: 4, background: '#0000' } });
    await expectQuadrants(await image.png().toBuffer(), 120, 160, Array(4).fill([255, 255, 255]));
  });

  test('a JPEG with trailing data, as in a motion photo, is accepted at exactly 10 MB', async () => {
    await expectQuadrants(Buffer.concat([await drawQuadrants().jpeg().toBuffer()], MAX_PHOTO_BYTES));
  });
});

describe('refused photos', () => {
  const truncateFile = (content: Buffer) => content.subarray(0, content.length - 40);

  async function declareJpegSize(width: number, height: number) {
    const content = await generatePhoto();
    const frameOffset = content.indexOf('ffc0', 0, 'hex');
    content.writeUInt16BE(height, frameOffset + 5);
    content.writeUInt16BE(width, frameOffset + 7);
    return content;
  }

  const overwriteAfter = (content: Buffer, marker: string) =>
    Buffer.from(content).fill(0xff, content.indexOf(marker) + 4, content.indexOf(marker) + 40);

  test.each<[string, ErrorCode, () => Buffer | Promise<Buffer>]>([
    ['an empty file', 'photo_empty', () => Buffer.alloc(0)],
    ['a text file named .jpg', 'photo_format_unsupported', () => Buffer.from('shopping list')],
    ['an SVG', 'photo_format_unsupported', () => Buffer.from('<svg width="9" height="9"/>')],
    ['a WebP', 'photo_format_unsupported', () => drawQuadrants().webp().toBuffer()],
    ['an AVIF', 'photo_format_unsupported', () => drawQuadrants().avif({ effort: 0 }).toBuffer()],
    ['a 10.1 MB photo', 'photo_too_large', async () => Buffer.concat([await generatePhoto()], 10_100_000)],
    ['a 65 megapixel photo', 'photo_too_many_pixels', () => declareJpegSize(10_000, 6500)],
    ['a truncated JPEG', 'photo_corrupt', async () => truncateFile(await drawQuadrants().jpeg().toBuffer())],
    ['a truncated PNG', 'photo_corrupt', async () => truncateFile(await drawQuadrants().png().toBuffer())],
    ['a truncated HEIC', 'photo_corrupt', () => truncateFile(HEIC_FIXTURE)],
    ['a corrupt PNG', 'photo_corrupt', async () => overwriteAfter(await drawQuadrants().png().toBuffer(), 'IDAT')],
    ['a corrupt HEIC', 'photo_corrupt', () => overwriteAfter(HEIC_FIXTURE, 'mdat')],
  ])('%s gives %s', async (_name, expectedCode, createContent) => {
    await expectApiError(member.sendPhoto(await createContent()), expectedCode);
  });
});

// The directory's SOURCES.md has one table row per file: `| name | upright width x height | ...`.
const formatsDirectory = process.env.PHOTO_FORMATS_DIRECTORY;
if (formatsDirectory) {
  const readFixture = (fileName: string) => readFileSync(path.join(formatsDirectory, fileName));
  const tableRows = [...String(readFixture('SOURCES.md')).matchAll(/^\| (\S+)( \.\.\. \S+)? \| (\d+) x (\d+) \|/gm)];
  const fixtures = tableRows.map(([, fileName = '', range, width, height]) => ({
    fileName,
    // A range such as `orientation-1.jpg ... orientation-8.jpg` names variants of one picture.
    variantNames: range ? [...'2345678'].map((digit) => fileName.replace('1', digit)) : [],
    width: Number(width),
    height: Number(height),
  }));

  describe('files in PHOTO_FORMATS_DIRECTORY', () => {
    test.each(fixtures)('$fileName', async ({ fileName, variantNames, width, height }) => {
      if (fileName.includes('unsupported')) {
        await expectApiError(member.sendPhoto(readFixture(fileName)), 'photo_format_unsupported');
        return;
      }
      const [master] = await uploadAndCheckFiles(readFixture(fileName), width, height);
      if (fileName.startsWith('garment-')) {
        const colour = await readMeanColour(master, { left: 120, top: 250, width: 30, height: 30 });
        expectValuesNear(colour, fileName.includes('cmyk') ? [191, 64, 70] : [203, 41, 74], 3);
      }
      for (const variantName of variantNames) {
        const [variant] = await uploadAndCheckFiles(readFixture(variantName), width, height);
        const readPixels = async (file: Buffer) => [...(await sharp(file).resize(4, 6).raw().toBuffer())];
        expectValuesNear(await readPixels(variant), await readPixels(master), 10);
      }
    });
  });
}
