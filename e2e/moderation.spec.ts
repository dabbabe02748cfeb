import type { Page } from '@playwright/test';
import { expect, expectNoAxeViolations, getButton, getTab, test } from './support/index.ts';

async function openReportSheet(page: Page, actionLabel: string) {
  await getButton(page, 'More options').click();
  await getButton(page, actionLabel).click();
}

async function submitReport(page: Page, reasonLabel: string) {
  await page.getByRole('radio', { name: reasonLabel }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance check 10: moderation', async ({ page, device, createDevice, createMember }) => {
  const contributor = await createMember();
  const createEntry = (name: string) => contributor.contributeEntry({ name, brand: 'Quillon', category: 'bag' });
  await createEntry('Genuine satchel');
  await createEntry('Counterfeit satchel');
  const moderatorDevice = await createDevice();
  const moderatorPage = moderatorDevice.page;
  const satchelCards = getButton(page, /^(Genuine|Counterfeit) satchel/);
  const reportCard = moderatorPage.getByRole('article').filter({ hasText: 'Counterfeit satchel' });

  await test.step('a member reports the entry, and a missing reason keeps their note', async () => {
    await device.openApp(await createMember(), '/search?scope=archive&q=quillon');
    await getButton(page, /^Counterfeit satchel/).click();
    await openReportSheet(page, 'Report entry');
    await page.getByRole('textbox', { name: 'Note (optional)' }).fill('The stitching is wrong.');
    await getButton(page, 'Send report').click();
    await expect(page.getByText('Choose a reason.')).toBeVisible();
    await expectNoAxeViolations(page);
    await submitReport(page, 'Wrong info');
  });

  await test.step('a moderator hides it', async () => {
    await moderatorDevice.openApp(await createMember({ isModerator: true }), '/settings');
    await getButton(moderatorPage, /^Moderation/).click();
    await expect(reportCard).toContainText(/Wrong info.*The stitching is wrong\./);
    await expectNoAxeViolations(moderatorPage);
    await getButton(reportCard, 'Hide').click();
    await expect(reportCard).toHaveCount(0);
  });

  await test.step('opening it from results that predate the hiding removes it from them', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, /^Counterfeit satchel/).click();
    await expect(page.getByText('This entry isn’t available')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(satchelCards).toHaveText([/Genuine satchel/]);
  });

  await test.step('it is gone from Archive and Search for other members', async () => {
    await page.goto('/archive');
    await expect(satchelCards).toHaveText([/Genuine satchel/]);
    await page.goto('/search?scope=archive');
    await page.getByRole('searchbox').fill('quillon');
    await expect(satchelCards).toHaveText([/Genuine satchel/]);
  });

  await test.step('the hidden list names the moderator and restores the entry', async () => {
    await getTab(moderatorPage, 'Hidden').click();
    await expect(reportCard).toContainText('Hidden by @');
    await getButton(reportCard, 'Restore').click();
    await expect(reportCard).toHaveCount(0);
    await page.getByRole('searchbox').fill('quillon counterfeit');
    await expect(getButton(page, /^Counterfeit satchel/)).toBeVisible();
  });
});

test('a piece report is dismissed, and a hidden profile tells its owner', async ({
  page,
  device,
  createDevice,
  createMember,
}) => {
  const owner = await createMember({ displayName: 'Bargain Bot' });
  const piece = await owner.createPiece({ name: 'Slogan tee', visibility: 'public' });

  await device.openApp(await createMember(), `/members/${owner.user.handle}/pieces/${piece.id}`);
  await openReportSheet(page, 'Report piece');
  await submitReport(page, 'Offensive');
  await openReportSheet(page, 'Report profile');
  await submitReport(page, 'Spam');

  const moderatorDevice = await createDevice();
  const ownerCards = moderatorDevice.page.getByRole('article').filter({ hasText: `@${owner.user.handle}` });
  await moderatorDevice.openApp(await createMember({ isModerator: true }), '/moderation');
  await getButton(ownerCards.filter({ hasText: 'Slogan tee' }), 'Dismiss').click();
  await expect(ownerCards).toHaveText([/Bargain Bot.*Spam/]);
  await getButton(ownerCards, 'Hide').click();
  await expect(ownerCards).toHaveCount(0);

  await page.goto(`/members/${owner.user.handle}`);
  await expect(page.getByText('This profile isn’t available')).toBeVisible();
  const ownerDevice = await createDevice();
  await ownerDevice.openApp(owner, '/profile');
  await expect(ownerDevice.page.getByText('A moderator has hidden your profile.')).toBeVisible();
  await expect(getButton(ownerDevice.page, /^Slogan tee/)).toBeVisible();
});
