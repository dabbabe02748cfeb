import { CATEGORIES } from '@hemlore/contract';
import type { Page } from '@playwright/test';
import { ModelUnavailableError } from '../server/src/ai/visionProvider.ts';
import { generatePhoto } from '../server/test/support/photos.ts';
import { listServerPieces, pressSheetButton } from './support/closet.ts';
import { choosePhotos, createTapCounter, expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

async function createPhotoFiles(fileCount: number) {
  const buffer: Buffer = await generatePhoto();
  return Array.from({ length: fileCount }, (_, index) => ({
    name: `${index + 1}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
}

function chooseCategory(page: Page, position: number, category: string) {
  const group = page.getByRole('radiogroup', { name: `Category of draft ${position}`, exact: true });
  return group.getByRole('radio', { name: category }).click();
}

test('20 pieces of mixed categories take at most 30 taps offline, and drafts survive a restart', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  const categories = Array.from({ length: 20 }, (_, index) => CATEGORIES[index % CATEGORIES.length]!);
  const counter = await createTapCounter(page);
  await device.openApp(member);
  await getButton(page, 'Start with many photos').click();
  await device.goOffline();
  await choosePhotos(page, getButton(page, 'Choose from library'), await createPhotoFiles(20));
  await getButton(page, 'Set for all').click();
  await page.getByRole('checkbox', { name: 'Navy' }).click();
  await getButton(page, 'Apply to 20 drafts').click();
  await expect(getButton(page, 'Edit draft 1, Navy piece')).toBeVisible();

  await expect(page).toHaveURL('/pieces/bulk-add');
  await page.reload();
  for (const [index, category] of categories.entries()) await chooseCategory(page, index + 1, category);
  await expectNoAxeViolations(page);
  await getButton(page, 'Save 20 pieces').click();
  await expect(getButton(page, 'Bulk add')).toBeVisible();
  expect(counter.tapCount).toBe(26);

  await device.goOnline();
  await expect.poll(() => listServerPieces(member)).toHaveLength(20);
  const pieces = await listServerPieces(member);
  expect(pieces.map(({ category }) => category)).toEqual(categories);
  expect(pieces[0]).toMatchObject({ name: 'Navy top', colours: ['navy'], visibility: 'private' });
});

test('a corrupt 7th photo of 200 leaves 199 drafts and one error, and a batch stops at 200', async ({
  page,
  device,
  createMember,
}) => {
  const files = await createPhotoFiles(200);
  files[6]!.buffer = files[6]!.buffer.subarray(0, 100);
  await device.openApp(await createMember(), '/pieces/new');
  await getButton(page, 'Bulk add').click();
  await expect(page.getByRole('heading', { name: 'Bulk add' })).toBeVisible();
  await choosePhotos(page, getButton(page, 'Choose from library'), files);

  await expect(page.getByText('199 drafts', { exact: true })).toBeVisible({ timeout: 90_000 });
  await expect(page.getByRole('alert')).toHaveText([/^Photo 7 \(7\.jpg\) wasn’t added\. That photo is damaged/]);

  await page.getByRole('checkbox', { name: 'Select draft 1', exact: true }).click();
  await getButton(page, 'Discard selected').click();
  await pressSheetButton(page, 'Discard');
  await expect(page.getByText('198 drafts', { exact: true })).toBeVisible();
  await choosePhotos(page, getButton(page, 'Choose from library'), files.slice(0, 4));
  await expect(page.getByText('2 photos weren’t added.')).toBeVisible();
  await expect(page.getByText('200 drafts', { exact: true })).toBeVisible();
});

test('Autofill for all drafts can fail or stop, keeps entered values and saves nothing', async ({
  page,
  device,
  server,
  createMember,
  overrideAiProvider,
}) => {
  const member = await createMember();
  const workingProvider = { ...server.dependencies.aiProvider };
  await device.openApp(member, '/pieces/bulk-add');
  await choosePhotos(page, getButton(page, 'Choose from library'), await createPhotoFiles(3));
  await getButton(page, /^Edit draft 1,/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dinner jacket');
  await getButton(page, 'Done').click();
  for (const position of [2, 3]) await page.getByRole('checkbox', { name: `Select draft ${position}` }).click();
  await getButton(page, 'Edit 2 drafts').click();
  await page.getByRole('textbox', { name: 'Brand' }).fill(' Tern ');
  await getButton(page, 'Apply to 2 drafts').click();

  overrideAiProvider({ suggestPieceDetails: () => Promise.reject(new ModelUnavailableError('injected failure')) });
  await getButton(page, 'Autofill all').click();
  await expect(page.getByText('Autofill unavailable, fill in manually.')).toBeVisible();

  overrideAiProvider(workingProvider);
  // A route that is never fulfilled keeps the requests pending.
  await page.route('**/ai/autofill', () => undefined);
  await getButton(page, 'Autofill all').click();
  await expect(page.getByRole('progressbar', { name: 'Autofilling' })).toBeVisible();
  await getButton(page, 'Stop').click();
  await page.unroute('**/ai/autofill');
  await expect(getButton(page, /, suggested$/)).toHaveCount(0);

  await getButton(page, 'Autofill all').click();
  await expect(getButton(page, /, suggested$/)).toHaveCount(3);
  expect(await listServerPieces(member)).toEqual([]);
  await chooseCategory(page, 3, 'dress');
  await getButton(page, 'Save 3 pieces').click();
  await expect
    .poll(() => listServerPieces(member))
    .toMatchObject([
      { name: 'Dinner jacket', category: 'outerwear' },
      { name: 'Black blazer', category: 'outerwear', brand: 'Tern' },
      { name: 'Black dress', category: 'dress', brand: 'Tern', tags: [] },
    ]);
});
