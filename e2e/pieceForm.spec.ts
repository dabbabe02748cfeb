import { endpoints } from '@hemlore/contract';
import { generatePhoto } from '../server/test/support/photos.ts';
import {
  choosePhoto,
  fillRequiredFields,
  getPieceCards,
  listServerPieces,
  pressSheetButton,
} from './support/closet.ts';
import { expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

test('acceptance check 1: empty closet', async ({ page, device, createMember }) => {
  await device.openApp(await createMember());
  await expect(page.getByRole('heading', { name: 'Add your first piece' })).toBeVisible();
  await expect(getButton(page, 'Add')).toBeVisible();
  await expect(getPieceCards(page)).toHaveCount(0);
});

test('acceptance check 2: add a piece', async ({ page, device, createMember }) => {
  const member = await createMember({ defaultVisibility: 'public' });
  await device.openApp(member);
  await getButton(page, 'Add').click();
  await choosePhoto(page);
  await fillRequiredFields(page, 'Black blazer', 'Outerwear');
  await getButton(page, 'Save').click();

  await expect(getPieceCards(page)).toHaveAccessibleName('Black blazer, Outerwear · unworn');
  expect(await listServerPieces(member)).toMatchObject([
    { name: 'Black blazer', category: 'outerwear', visibility: 'public' },
  ]);
});

test('refused photos and invalid fields name their cause, and the form keeps its values', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  await member.createPiece({ brand: 'Kōbō Nine', tags: ['tailored'] });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  const expectSaveError = async (message: string) => {
    await getButton(page, 'Save').click();
    await expect(page.getByText(message)).toBeInViewport();
  };
  await device.openApp(member, '/pieces/new');

  await getField('Size').fill('M');
  await page.getByRole('checkbox', { name: 'Navy' }).click();
  await page.getByRole('checkbox', { name: 'Autumn' }).click();
  await getButton(page, 'Use tailored').click();
  await getField('Tags').pressSequentially('#Vintage, vintage , Smart casual');
  await page.getByRole('switch', { name: 'In rotation' }).click();
  await page.getByRole('switch', { name: 'Contribute to archive' }).click();
  await getButton(page, 'More details').click();
  await expect(getField('Price paid')).toBeInViewport();
  await getField('Designer').fill('Rei Okada');
  await getField('Year or season').fill('AW97');
  await getField('Price paid').fill('about 50');
  await getField('Notes').fill('Dry clean');
  await getButton(page, 'More details').click();
  await expectSaveError('Add a photo.');

  const photo = await generatePhoto();
  for (const [buffer, message] of [
    [Buffer.from('plain text'), /isn’t a JPEG, PNG or HEIC/],
    [Buffer.alloc(0), /file is empty/],
    [Buffer.concat([photo], 10_100_000), /larger than 10 MB/],
    [photo.subarray(0, -10), /damaged/],
  ] as const) {
    await choosePhoto(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    await expect(page.getByText(message)).toBeVisible();
  }
  await choosePhoto(page);
  await expect(getButton(page, 'Change photo')).toBeVisible();

  await expectSaveError('Enter a name.');
  await expectNoAxeViolations(page);
  await getField('Name').fill('  Wool  coat ');
  await getField('Notes').scrollIntoViewIfNeeded();
  await expectSaveError('Choose a category.');
  await page.getByRole('radio', { name: 'Outerwear' }).click();
  await expectSaveError('The archive needs a brand.');
  await getField('Brand').fill('kobo');
  await getButton(page, 'Use Kōbō Nine').click();
  await expectSaveError('Enter a price such as 49.90.');
  await getField('Price paid').fill('49,90');
  await getButton(page, 'Save').click();
  await getButton(page, 'View').click();

  await expect
    .poll(async () => (await listServerPieces(member)).find(({ name }) => name === 'Wool coat'))
    .toMatchObject({
      brand: 'Kōbō Nine',
      size: 'M',
      colours: ['navy'],
      season: ['autumn'],
      tags: ['tailored', 'vintage', 'smart casual'],
      inRotation: true,
      visibility: 'private',
      designer: 'Rei Okada',
      yearOrSeason: 'AW97',
      purchasePrice: 49.9,
      notes: 'Dry clean',
      archiveEntryId: expect.any(String),
    });
  await getButton(page, 'Edit piece').click();
  await expect(page.getByText('Contributed to the archive')).toBeVisible();
});

test('editing asks before discarding and sends only the changed fields', async ({ page, device, createMember }) => {
  const member = await createMember();
  const { id, photoKey } = await member.createPiece({
    name: 'Shirt',
    visibility: 'public',
    tags: ['work'],
    purchasePrice: 20,
  });
  await device.openApp(member, `/pieces/${id}`);
  await getButton(page, 'Edit piece').click();
  await page.getByRole('textbox', { name: 'Size' }).fill('XL');
  await getButton(page, 'Close').click();
  await pressSheetButton(page, 'Discard');

  await getButton(page, 'Edit piece').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Oxford shirt');
  await getButton(page, 'Close').click();
  await pressSheetButton(page, 'Keep editing');
  await getButton(page, 'Change photo').click();
  await choosePhoto(page);
  const body = { visibility: 'private', updatedAt: new Date().toISOString() } as const;
  await member.request(endpoints.updatePiece, { params: { id }, body });
  const patchRequest = page.waitForRequest((request) => request.method() === 'PATCH' && request.url().endsWith(id));
  await getButton(page, 'Save').click();

  expect(Object.keys((await patchRequest).postDataJSON()).sort()).toEqual([
    'mutationId',
    'name',
    'photoKey',
    'updatedAt',
  ]);
  await expect(page.getByRole('switch', { name: 'Public' })).not.toBeChecked();
  expect(await listServerPieces(member)).toMatchObject([
    { name: 'Oxford shirt', size: null, visibility: 'private', photoKey: expect.not.stringMatching(photoKey) },
  ]);
});
