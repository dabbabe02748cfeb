import { endpoints } from '@hemlore/contract';
import { listServerOutfits, listServerPieces, pressSheetButton } from './support/closet.ts';
import { createTapCounter, expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

test('an outfit is built in 7 taps, swapped, worn and published offline', async ({ page, device, createMember }) => {
  const member = await createMember();
  const shirt = await member.createPiece({ name: 'Shirt', category: 'top', visibility: 'public' });
  const jeans = await member.createPiece({ name: 'Jeans', category: 'bottom', visibility: 'public' });
  await member.createPiece({ name: 'Boots', category: 'shoes', visibility: 'public' });
  const loafers = await member.createPiece({ name: 'Loafers', category: 'shoes', visibility: 'private' });
  const counter = await createTapCounter(page);
  await device.openApp(member);
  await getButton(page, 'Outfits').click();
  await getButton(page, 'Build an outfit').click();
  await expect(getButton(page, 'Next')).toBeDisabled();
  await device.goOffline();
  for (const name of ['Shirt', 'Jeans', 'Boots']) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Save outfit').click();
  await expect(page.getByRole('heading', { name: 'Outfit 1' })).toBeVisible();
  expect(counter.tapCount).toBe(7);

  await getButton(page, 'Wear today').click();
  await getButton(page, 'Swap Boots').click();
  await pressSheetButton(page, 'Loafers');
  await getButton(page, 'Wear today').click();
  await expect(page.getByText('1 piece marked as worn today.')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Wear today')).toBeVisible();

  await page.getByRole('switch', { name: 'Public' }).click();
  await expect(page.getByText('No one else can see this outfit while “Loafers” is private.')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Make it public').click();
  await expect(page.getByText('Shown on your profile')).toBeVisible();

  await device.goOnline();
  await expect
    .poll(() => listServerOutfits(member))
    .toMatchObject([{ pieceIds: [shirt.id, jeans.id, loafers.id], visibility: 'public' }]);
  const wearCounts = Object.fromEntries(
    (await listServerPieces(member)).map(({ name, wearCount }) => [name, wearCount]),
  );
  expect(wearCounts).toEqual({ Shirt: 1, Jeans: 1, Boots: 1, Loafers: 0 });
});

test('an outfit that lost a piece is completed from Piece Detail, then renamed and deleted', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  const shirt = await member.createPiece({ name: 'Shirt' });
  const jeans = await member.createPiece({ name: 'Jeans' });
  const skirt = await member.createPiece({ name: 'Skirt' });
  await member.createOutfit({ name: 'Friday', pieceIds: [shirt.id, jeans.id] });
  await member.request(endpoints.deletePiece, { params: { id: jeans.id } });
  await device.openApp(member, `/pieces/${shirt.id}`);
  await getButton(page, 'Friday, Needs another piece').click();
  await getButton(page, 'Add a piece').click();
  await page.getByRole('checkbox', { name: 'Skirt' }).click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Save outfit').click();
  await expect.poll(() => listServerOutfits(member)).toMatchObject([{ pieceIds: [shirt.id, skirt.id] }]);

  // The app goes back asynchronously, which would abort a page load that starts first.
  await expect(page).toHaveURL(/\/outfits\/[\w-]+$/);
  await page.goto('/stylist');
  await getButton(page, 'Outfits').click();
  await expect(getButton(page, 'Friday, 2 pieces, private')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Options for Friday').click();
  await pressSheetButton(page, 'Rename');
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Name' }).fill(' ');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Saturday');
  await pressSheetButton(page, 'Save');
  await expect.poll(() => listServerOutfits(member)).toMatchObject([{ name: 'Saturday' }]);

  await getButton(page, 'Options for Saturday').click();
  await pressSheetButton(page, 'Delete outfit');
  await getButton(page, 'Delete').click();
  await expect.poll(() => listServerOutfits(member)).toEqual([]);
  expect(await listServerPieces(member)).toHaveLength(2);
});
