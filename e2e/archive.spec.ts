import { endpoints } from '@hemlore/contract';
import { getEntryCard } from './support/archive.ts';
import { choosePhoto, fillRequiredFields, pressSheetButton } from './support/closet.ts';
import { expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

test('a visitor filters the archive, follows a brand’s timeline to its designer and keeps a wishlist', async ({
  page,
  device,
  createMember,
}) => {
  const [contributor, visitor] = await Promise.all([createMember(), createMember()]);
  const makers = { brand: 'Aalto & Æbel', designer: 'Ruth Quennell' };
  await contributor.contributeEntry({ ...makers, name: 'Sample cape', yearOrSeason: 'Sample' });
  await contributor.contributeEntry({ ...makers, name: 'Mercury cape', yearOrSeason: 'AW97', tags: ['bias cut'] });
  await contributor.contributeEntry({ brand: 'aalto aebel', name: 'Opera cape', yearOrSeason: 'c. 1912' });
  await device.openApp(visitor, '/archive');
  await expect(getEntryCard(page, 'Mercury cape')).toHaveText(
    new RegExp(`Aalto & Æbel.*Ruth Quennell.*bias cut.*@${contributor.user.handle}.*AW97`),
  );
  await expectNoAxeViolations(page);

  await getButton(page, 'Decade').click();
  await page.getByRole('checkbox', { name: '1910s, 1' }).click();
  await pressSheetButton(page, 'Done');
  await expect(getEntryCard(page, 'Mercury cape')).toBeHidden();
  await getButton(page, 'Save Opera cape to Wishlist').click();

  await page.getByRole('tab', { name: 'Brands' }).click();
  await getButton(page, 'Aalto & Æbel, 1912–1997 · 3 pieces').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Designers', '1912', '1997', 'Undated']);
  await expect(getButton(page, 'Remove Opera cape from Wishlist')).toBeVisible();
  await getButton(page, 'Ruth Quennell, 2 pieces').click();
  await expect(getButton(page, 'Aalto & Æbel, 2 pieces')).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, 'Mercury cape, Aalto & Æbel, AW97').click();
  await getButton(page, 'Save to Wishlist').click();
  await expect(page.getByText('Saved by 1 member')).toBeVisible();
  await expect(getButton(page, 'Edit entry')).toBeHidden();
  await expectNoAxeViolations(page);
  for (const heading of ['Ruth Quennell', 'Aalto & Æbel', 'Archive']) {
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  }

  await getButton(page, 'Wishlist').click();
  await getButton(page, 'Remove Mercury cape from Wishlist').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Remove Opera cape from Wishlist').click();
  await expect
    .poll(() => visitor.request(endpoints.listWishlistItems, { query: {} }))
    .toMatchObject({ items: [{ entry: { name: 'Mercury cape', saveCount: 1 } }] });

  await test.step('a removal that fails offline is reverted', async () => {
    await device.goOffline();
    await getButton(page, 'Remove Mercury cape from Wishlist').click();
    await expect(page.getByRole('alert')).toContainText("You're offline.");
    await expect(getEntryCard(page, 'Mercury cape')).toBeVisible();
    await expect(getEntryCard(page, 'Opera cape')).toBeHidden();
  });
});

test('a contributor publishes one entry despite a lost response, then edits and deletes it', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  await member.contributeEntry({ name: 'First look', brand: 'Vörsted Frères' });
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  await device.openApp(member, '/archive');

  await getButton(page, 'Contribute entry').click();
  await choosePhoto(page);
  await fillRequiredFields(page, 'Draft tunic');
  await getButton(page, 'Publish').click();
  await expect(page.getByText('The archive needs a brand.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Brand' }).fill('vorst');
  await getButton(page, /Vörsted Frères/).click();

  let postCount = 0;
  await page.route('**/archive', async (route) => {
    if (route.request().method() !== 'POST' || ++postCount > 1) return route.fallback();
    const error = { code: 'internal_error', message: 'response lost after commit' };
    await route.fulfill({ response: await route.fetch(), status: 500, json: { error } });
  });
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await nameField.fill('Linen tunic');
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'Linen tunic' })).toBeVisible();
  expect(await member.request(endpoints.getBrand, { params: { name: 'vorstedfreres' } })).toMatchObject({
    entryCount: 2,
  });

  await getButton(page, 'Edit entry').click();
  await nameField.fill('Flax tunic');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Flax tunic' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getEntryCard(page, 'Flax tunic').click();
  await getButton(page, 'Delete entry').click();
  await pressSheetButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Archive' })).toBeVisible();
  await expect(getEntryCard(page, 'Flax tunic')).toBeHidden();
  await expect(getEntryCard(page, 'First look')).toBeVisible();
});
