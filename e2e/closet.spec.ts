import { endpoints } from '@hemlore/contract';
import type { Page } from '@playwright/test';
import { getPieceCards, listCardNames, listServerPieces, pressSheetButton } from './support/closet.ts';
import { expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

async function toggleFilterOptions(page: Page, group: string, optionNames: string[]) {
  await getButton(page, new RegExp(`^${group}(:|$)`)).click();
  for (const name of optionNames) await page.getByRole('checkbox', { name, exact: true }).click();
  await pressSheetButton(page, 'Done');
}

test('filters combine, count their options and clear, and sorts order the grid', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  const tee = await member.createPiece({ name: 'Tee', category: 'top', colours: ['black', 'white'], brand: 'A.P.C.' });
  await member.createPiece({
    name: 'Coat',
    category: 'outerwear',
    colours: ['black'],
    season: ['winter'],
    tags: ['wool'],
    inRotation: true,
  });
  await member.createPiece({ name: 'Skirt', category: 'bottom', visibility: 'public' });
  await member.createPiece({ name: 'Boots', category: 'shoes', colours: ['black'], lifecycleStatus: 'retired' });
  await member.request(endpoints.addWear, { params: { id: tee.id, date: '2024-05-01' } });
  const expectCards = (names: string[]) => expect.poll(() => listCardNames(page)).toEqual(names);
  await device.openApp(member);
  await expectCards(['Skirt', 'Coat', 'Tee']);
  await expectNoAxeViolations(page);

  await test.step('a black and white piece is found under both colours', async () => {
    await toggleFilterOptions(page, 'Colour', ['White, 1']);
    await expectCards(['Tee']);
    await toggleFilterOptions(page, 'Colour', ['White, 1', 'Black, 2']);
    await expectCards(['Coat', 'Tee']);
  });

  await page.getByRole('checkbox', { name: 'In rotation' }).click();
  await toggleFilterOptions(page, 'Tag', ['wool, 1']);
  await toggleFilterOptions(page, 'Season', ['Winter, 1']);
  await expectCards(['Coat']);
  await toggleFilterOptions(page, 'Category', ['Bottom, 0']);
  await expect(page.getByText('No pieces match')).toBeVisible();
  await getButton(page, 'Clear filters').click();

  for (const [group, optionName, pieceName] of [
    ['Brand', 'A.P.C., 1', 'Tee'],
    ['Visibility', 'Public, 1', 'Skirt'],
    ['Status', 'Retired, 1', 'Boots'],
  ] as const) {
    await toggleFilterOptions(page, group, [optionName]);
    await expectCards([pieceName]);
    await getButton(page, 'Clear all').click();
  }

  await getButton(page, 'Sort: Newest').click();
  await page.getByRole('radio', { name: 'Most worn' }).click();
  await expectCards(['Tee', 'Skirt', 'Coat']);

  await getPieceCards(page, 'Coat').click();
  await getButton(page, 'wool, show matching pieces').click();
  await expect(getButton(page, 'Tag: wool')).toBeInViewport();
  await expectCards(['Coat']);
});

test('editing the 75th of 150 equally old pieces keeps order, filter and scroll offset', async ({
  page,
  device,
  server,
  createMember,
}) => {
  const member = await createMember();
  const pieces = await member.createPieces(150, { category: 'top' });
  await server.pool.query(`UPDATE pieces SET created_at = '2026-01-01' WHERE owner_id = $1`, [member.user.id]);
  await member.createPiece({ category: 'bag' });
  const editedName = pieces.sort((left, right) => (left.id < right.id ? 1 : -1))[74]!.name;
  await device.openApp(member);
  await toggleFilterOptions(page, 'Category', ['Top, 150']);

  const card = getPieceCards(page, editedName);
  const cardBoxes = await Promise.all([0, 2].map((index) => getPieceCards(page, pieces[index]!.name).boundingBox()));
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, (cardBoxes[1]!.y - cardBoxes[0]!.y) * 37);
  await card.click({ trial: true });
  const expectedBox = await card.boundingBox();
  const expectedNames = pieces.slice(74, 78).map(({ name }) => (name === editedName ? 'Renamed' : name));

  await card.click();
  await getButton(page, 'Edit piece').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Renamed');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getPieceCards(page, 'Renamed')).toHaveAccessibleName(/unworn, private$/);
  expect(await getPieceCards(page, 'Renamed').boundingBox()).toEqual(expectedBox);
  expect((await listCardNames(page)).join()).toContain(expectedNames.join());
  await expect(getButton(page, 'Category: Top')).toBeAttached();
});

test('multi-select changes and deletes only the selected pieces', async ({ page, device, createMember }) => {
  const member = await createMember();
  await member.createPieces(3, { tags: ['old'] });
  const expectServerPieces = (expectedPieces: object[]) =>
    expect
      .poll(async () => (await listServerPieces(member)).sort((left, right) => left.name.localeCompare(right.name)))
      .toMatchObject(expectedPieces);
  const openAction = (name: string) => page.getByRole('toolbar').getByRole('button', { name }).click();
  await device.openApp(member);

  await getPieceCards(page, 'Piece 3').hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
  await page.mouse.up();
  await page.getByRole('checkbox', { name: /^Piece 2,/ }).click();
  await expectNoAxeViolations(page);

  await openAction('Tag');
  await page.getByRole('textbox', { name: 'Add tags' }).fill('#Work, Linen');
  await page.getByRole('checkbox', { name: 'old', exact: true }).click();
  await pressSheetButton(page, 'Apply');
  await openAction('Season');
  await page.getByRole('checkbox', { name: 'Summer' }).click();
  await pressSheetButton(page, 'Apply');
  await openAction('Visibility');
  await pressSheetButton(page, 'Make public');
  await openAction('Rotation');
  await pressSheetButton(page, 'Add to rotation');
  const edited = { tags: ['work', 'linen'], season: ['summer'], visibility: 'public', inRotation: true };
  const unchanged = { name: 'Piece 1', tags: ['old'], season: [], visibility: 'private', inRotation: false };
  await expectServerPieces([unchanged, edited, edited]);

  await openAction('Status');
  await pressSheetButton(page, /^Stored/);
  await expect(page.getByText('2 pieces marked as stored.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /in rotation$/ })).toHaveCount(0);
  const stored = { lifecycleStatus: 'stored', inRotation: false };
  await expectServerPieces([unchanged, stored, stored]);

  await openAction('Delete');
  await pressSheetButton(page, 'Delete');
  await expectServerPieces([unchanged]);
  await expect(page.getByRole('tab', { name: 'Closet' })).toBeVisible();

  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await expect(page.getByRole('checkbox', { name: /^Piece 1,/ })).toBeChecked();
});
