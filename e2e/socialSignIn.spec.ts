import type { Page } from '@playwright/test';
import { expect, expectNoAxeViolations, test } from './support/index.ts';

async function openProviderPage(page: Page, providerLabel: string) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: `Continue with ${providerLabel}` }).click(),
  ]);
  await expect(popup.getByRole('heading', { name: `Sign in with ${providerLabel}` })).toBeVisible();
  return popup;
}

async function approveSignIn(popup: Page, email: string, name = '') {
  await popup.getByLabel('Name').fill(name);
  await popup.getByLabel('E-mail').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click();
}

test('Apple sign-in can be cancelled, then creates an account and opens Profile Setup', async ({ page }) => {
  await page.goto('/');
  const cancelledPopup = await openProviderPage(page, 'Apple');
  await Promise.all([
    cancelledPopup.waitForEvent('close'),
    cancelledPopup.getByRole('button', { name: 'Cancel' }).click(),
  ]);
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectNoAxeViolations(page);

  await approveSignIn(await openProviderPage(page, 'Apple'), 'zoe@example.com', 'Zoë Ito');
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Zoë Ito');
});

test('Google sign-in reports a failure, then opens the account with the same address', async ({
  page,
  createMember,
}) => {
  const member = await createMember();
  await member.createPiece({ name: 'Linked blazer' });
  await page.goto('/');

  const failingPopup = await openProviderPage(page, 'Google');
  await failingPopup.evaluate(() => history.replaceState(null, '', location.href.replace('nonce=', 'nonce=wrong')));
  await approveSignIn(failingPopup, member.user.email);
  await expect(page.getByRole('alert')).toContainText('Google couldn’t sign you in.');

  await approveSignIn(await openProviderPage(page, 'Google'), member.user.email);
  await expect(page.getByRole('button', { name: /Linked blazer/ })).toBeVisible();
});
