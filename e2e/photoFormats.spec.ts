import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MAX_PHOTO_DIMENSION } from '@hemlore/contract';
import type { Page } from '@playwright/test';
import sharp, { type Region } from 'sharp';
import { readMeanColour } from '../server/test/support/photos.ts';
import { choosePhoto, fillRequiredFields } from './support/closet.ts';
import { expect, getButton, test, type Member } from './support/index.ts';

/** Saves `file` through Add Piece and returns the photo that the server stored. */
async function addPieceWithPhoto(page: Page, member: Member, file: Parameters<typeof choosePhoto>[1]) {
  await getButton(page, 'Add piece').click();
  await choosePhoto(page, file);
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await fillRequiredFields(page, 'Sample');
  const [response] = await Promise.all([
    page.waitForResponse((candidate) => candidate.url().endsWith('/pieces') && candidate.status() === 201),
    getButton(page, 'Save').click(),
  ]);
  const headers = { authorization: `Bearer ${member.session.accessToken}` };
  return (await page.request.get((await response.json()).photoUrl, { headers })).body();
}

async function expectMeanColour(photo: Buffer, region: Region, expectedColour: number[], label: string) {
  const colour = await readMeanColour(photo, region);
  const differences = expectedColour.map((value, index) => Math.abs(colour[index]! - value));
  expect(Math.max(...differences), label).toBeLessThan(3);
}

test('a large transparent PNG is resized in the app and flattened to white', async ({ page, device, createMember }) => {
  const member = await createMember();
  const buffer = await sharp({ create: { width: 2000, height: 100, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();
  await device.openApp(member);
  const photo = await addPieceWithPhoto(page, member, { name: 'cutout.png', mimeType: 'image/png', buffer });
  expect(await sharp(photo).metadata()).toMatchObject({ width: 1600, height: 80 });
  await expectMeanColour(photo, { left: 0, top: 0, width: 30, height: 30 }, [255, 255, 255], 'background');
});

const directory = process.env.PHOTO_FORMATS_DIRECTORY ?? '';

/** Scales the upright size in the directory's SOURCES.md table to `MAX_PHOTO_DIMENSION`. */
function readExpectedSize(fileName: string) {
  const rowPrefix = `| ${fileName.replace(/^orientation-\d/, 'orientation-1')} `;
  const rows = readFileSync(path.join(directory, 'SOURCES.md'), 'utf8').split('\n');
  const size = /(\d+) x (\d+)/
    .exec(rows.find((row) => row.startsWith(rowPrefix))!)!
    .slice(1)
    .map(Number);
  return size.map((side) => side * Math.min(1, MAX_PHOTO_DIMENSION / Math.max(...size)));
}

async function computeMeanDifference(photos: (Buffer | string)[]) {
  const [left, right] = await Promise.all(photos.map((photo) => sharp(photo).resize(20, 30).raw().toBuffer()));
  return left!.reduce((sum, value, index) => sum + Math.abs(value - right![index]!), 0) / left!.length;
}

test('every file in PHOTO_FORMATS_DIRECTORY gives its documented result', async ({ page, device, createMember }) => {
  test.skip(!directory, 'PHOTO_FORMATS_DIRECTORY is not set');
  test.slow();
  const member = await createMember();
  await device.openApp(member);
  const fileNames = readdirSync(directory).filter((name) => /\.(jpg|png|hei[cf])$/.test(name));
  expect(fileNames).not.toEqual([]);

  for (const fileName of fileNames) {
    const photo = await addPieceWithPhoto(page, member, path.join(directory, fileName));
    const { format, width, height, exif, xmp, icc } = await sharp(photo).metadata();
    const [expectedWidth, expectedHeight] = readExpectedSize(fileName);
    expect({ format, exif, xmp, icc }, fileName).toEqual({ format: 'jpeg' });
    expect(Math.hypot(width - expectedWidth!, height - expectedHeight!), fileName).toBeLessThanOrEqual(1);
    if (fileName.startsWith('orientation-')) {
      expect(await computeMeanDifference([photo, path.join(directory, 'orientation-1.jpg')]), fileName).toBeLessThan(5);
    } else if (fileName.startsWith('garment-')) {
      const expectedColour = fileName.includes('cmyk') ? [191, 64, 70] : [203, 41, 74];
      await expectMeanColour(photo, { left: 120, top: 250, width: 30, height: 30 }, expectedColour, fileName);
    }
  }

  await getButton(page, 'Add piece').click();
  await choosePhoto(page, path.join(directory, 'garment-unsupported.webp'));
  await expect(page.getByText(/isn’t a JPEG, PNG or HEIC/)).toBeVisible();
});
