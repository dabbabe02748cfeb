import { getEntryCard } from './support/archive.ts';
import { expect, getButton, getTab, test } from './support/index.ts';
import { expectAdjacentRows } from './support/layout.ts';

function getSectionTab(page, name) {
  return page
    .getByRole('tablist')
    .filter({ hasNot: getTab(page, 'Stylist') })
    .getByRole('tab', { name });
}

async function openSection(page, name) {
  const tab = getSectionTab(page, name);
  await tab.press('Space');
  await expect(tab).toHaveAttribute('aria-selected', 'true');
  await expect(tab).toBeFocused();
}

test('the archive’s sections keep the keyboard focus, and a long index jumps to a letter', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  for (let index = 0; index < 31; index++) await member.contributeEntry({ brand: `Maison ${index}` });
  await member.contributeEntry({ name: 'Harbour smock', brand: 'Xantho', designer: 'Abel Abbot' });
  await device.openApp(member, '/archive');
  await expect(getEntryCard(page, 'Harbour smock')).toBeVisible();

  for (const name of ['Brands', 'Latest', 'Brands']) await openSection(page, name);
  await expectAdjacentRows(getButton(page, /^Maison \d+,/));
  await getButton(page, 'Start at X').click();
  await expect(getButton(page, /^Xantho,/)).toBeVisible();
  await expect(getButton(page, /^Maison 0,/)).toBeHidden();

  await openSection(page, 'Designers');
  await expect(getButton(page, /^Abel Abbot,/)).toBeVisible();
  await expect(getButton(page, /^Xantho,/)).toBeHidden();
});

test('opening the brand index repeats a prefetch that failed or is stale', async ({ page, device, createMember }) => {
  const member = await createMember();
  await member.contributeEntry({ name: 'Harbour smock', brand: 'Tern' });
  await page.clock.install();
  await page.route(/\/brands(\?|$)/, (route) => route.abort());
  const prefetchFailure = page.waitForEvent('requestfailed', (request) => request.url().includes('/brands'));
  await device.openApp(member, '/archive');
  await prefetchFailure;
  await expect(getEntryCard(page, 'Harbour smock')).toBeVisible();
  await page.unrouteAll();

  await openSection(page, 'Brands');
  await expect(getButton(page, /^Tern,/)).toBeVisible();

  await openSection(page, 'Latest');
  await member.contributeEntry({ brand: 'Xantho' });
  await page.clock.fastForward('01:00');
  await openSection(page, 'Brands');
  await expect(getButton(page, /^Xantho,/)).toBeVisible();
});

test('a profile’s sections share the scroll offset but not their row heights', async ({
  page,
  device,
  createMember,
}) => {
  const [owner, visitor] = await Promise.all([createMember(), createMember()]);
  const pieces = await owner.createPieces(8, (index) => ({ name: `Piece ${index}`, visibility: 'public' }));
  const pieceIds = pieces.slice(0, 2).map(({ id }) => id);
  for (const index of pieces.keys()) {
    await owner.createOutfit({ name: `Outfit ${index}`, pieceIds, visibility: 'public' });
    await owner.contributeEntry({ name: `Entry ${index}` });
  }
  await device.openApp(visitor, `/members/${owner.user.handle}`);

  const rowNames = { Closet: /^Piece \d,/, Outfits: /^Outfit \d,/, Archive: /^Entry \d,/ };
  for (const name of ['Outfits', 'Archive', 'Outfits', 'Closet', 'Archive', 'Closet', 'Outfits']) {
    await test.step(name, async () => {
      await openSection(page, name);
      await expectAdjacentRows(getButton(page, rowNames[name]));
    });
  }

  const closetTab = getSectionTab(page, 'Closet');
  await closetTab.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  const expectedBox = await closetTab.boundingBox();
  for (const name of ['Closet', 'Archive', 'Outfits']) {
    await openSection(page, name);
    await expectAdjacentRows(getButton(page, rowNames[name]));
    expect(await closetTab.boundingBox(), name).toEqual(expectedBox);
  }
});
