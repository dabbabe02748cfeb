import { getEntryCard } from './support/archive.ts';
import { getPieceCards } from './support/closet.ts';
import { expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

test('acceptance check 9: contribute and search', async ({ page, device, createMember }) => {
  const member = await createMember();
  const piece = await member.createPiece({ name: 'Bar jacket', brand: 'Maison Thévenot', visibility: 'private' });
  await device.openApp(member, `/pieces/${piece.id}`);

  await getButton(page, /^Edit/).click();
  await page.getByRole('switch', { name: 'Contribute to archive' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^In the archive/)).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Archive' }).click();
  await getButton(page, /^Search: /).click();
  await page.getByRole('searchbox').fill('Maison Thévenot');
  await expect(getEntryCard(page, 'Bar jacket')).toBeVisible();
  await expect(getButton(page, 'Maison Thévenot, Brand · 1 piece')).toBeVisible();
});

test('search ignores a slow reply, corrects typos, remembers queries and finds the closet offline', async ({
  page,
  device,
  createMember,
}) => {
  const [member, contributor] = await Promise.all([createMember(), createMember({ displayName: 'Ulla Wexcombe' })]);
  await member.createPiece({ name: 'Own anorak', brand: 'Wexcombe' });
  await contributor.contributeEntry({ name: 'Storm anorak', brand: 'Wexcombe' });
  await contributor.contributeEntry({ name: 'Stale poncho', brand: 'Yarrowby' });
  const searchField = page.getByRole('searchbox');
  const offlineMessage = page.getByText("You're offline.").filter({ visible: true });
  const selectScope = (name) => page.getByRole('tab', { name, exact: true }).click();
  await device.openApp(member);
  await getButton(page, 'Search').click();
  await expect(searchField).toBeFocused();
  await selectScope('Archive');

  const delayedRoutes = [];
  await page.route(/\/search\?.*q=yarrowby/, (route) => delayedRoutes.push(route));
  await searchField.fill('yarrowby');
  await expect.poll(() => delayedRoutes.length).toBe(1);
  await searchField.fill('wexcmobe');
  await expect(page.getByText('Showing results for “wexcombe”')).toBeVisible();
  await delayedRoutes[0].continue();
  await expectNoAxeViolations(page);
  await expect(getEntryCard(page, 'Stale poncho')).toBeHidden();

  await searchField.fill('wexcombe');
  await getEntryCard(page, 'Storm anorak').click();
  await expect(page.getByRole('heading', { name: 'Storm anorak' })).toBeVisible();
  await getButton(page, 'Back').click();
  await selectScope('People');
  await expect(getButton(page, /^Ulla Wexcombe/)).toBeVisible();

  await device.goOffline();
  await page.reload();
  await getButton(page, 'wexcombe').click();
  await expect(getPieceCards(page, 'Own anorak')).toBeVisible();
  await expect(offlineMessage).toBeVisible();
  await selectScope('Archive');
  await expect(offlineMessage).toBeVisible();
  await getButton(page, 'Back').click();
  await selectScope('Archive');
  await expect(page.getByRole('heading', { name: "You're offline." })).toBeVisible();
});
