import { endpoints } from '@hemlore/contract';
import { listServerPieces } from './support/closet.ts';
import { expect, expectNoAxeViolations, test } from './support/index.ts';

const LIGHT_BACKGROUND = 'rgb(255, 255, 255)';
const DARK_BACKGROUND = 'rgb(10, 11, 17)';

test('acceptance check 11: themes', async ({ page, device, createMember }) => {
  await device.openApp(await createMember(), '/settings');
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await expect(page.getByRole('main')).toHaveCSS('background-color', LIGHT_BACKGROUND);

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'My Closet' })).toHaveCSS('color', 'rgb(255, 255, 255)');
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);

  await expect(page).toHaveURL('/');
  await device.goOffline();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_BACKGROUND);
});

test('the default visibility changes existing pieces only after "apply to all" is confirmed', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember({ defaultVisibility: 'public' });
  const publicPieces = await member.createPieces(2, { visibility: 'public' });
  await member.createPiece({ visibility: 'private' });
  await member.createOutfit({ pieceIds: publicPieces.map(({ id }) => id), visibility: 'public' });
  const visibilityRow = page.getByRole('button', { name: /^Default visibility/ });
  const confirmation = page.getByRole('dialog', { name: 'Make 2 pieces private?' });

  async function countPublicPieces() {
    return (await listServerPieces(member)).filter(({ visibility }) => visibility === 'public').length;
  }

  async function requestApplyToAll() {
    await visibilityRow.click();
    await page.getByRole('switch', { name: 'Apply to all' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
  }

  await device.openApp(member, '/settings');
  await visibilityRow.click();
  await page.getByRole('radio', { name: 'Private' }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(visibilityRow).toContainText('New pieces are private');

  await requestApplyToAll();
  await expect(confirmation).toContainText('1 outfit will become private too.');
  await confirmation.getByRole('button', { name: 'Cancel' }).click();
  expect(await countPublicPieces()).toBe(2);

  await requestApplyToAll();
  await confirmation.getByRole('button', { name: 'Make private' }).click();
  await expect.poll(countPublicPieces).toBe(0);
});

test('a member edits their profile and currency, then signs out', async ({ page, device, createMember }) => {
  const member = await createMember();
  const bioField = page.getByRole('textbox', { name: 'Bio' });
  await device.openApp(member, '/settings');

  await page.getByRole('button', { name: /Edit profile/ }).click();
  await bioField.fill('x'.repeat(161));
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Use at most 160 characters.');

  await bioField.fill('Anything pleated.');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Tomi O.');
  await device.goOffline();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText(["You're offline."]);
  await device.goOnline();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Tomi O., Edit profile' })).toBeVisible();

  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('searchbox').fill('yen');
  await page.getByRole('radio', { name: 'Japanese Yen' }).click();
  await expect
    .poll(() => member.request(endpoints.getAccount, {}))
    .toMatchObject({ displayName: 'Tomi O.', bio: 'Anything pleated.', currency: 'JPY' });

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('an unknown link offers a way back to the closet', async ({ page, device, createMember }) => {
  await device.openApp(await createMember(), '/no/such/page');
  await page.getByRole('button', { name: 'Back to Hemlore' }).click();
  await expect(page.getByRole('heading', { name: 'My Closet' })).toBeVisible();
});
