import { readFile } from 'node:fs/promises';
import { expect, getButton, test } from './support/index.ts';

test('export explains why it failed offline, then downloads the ZIP with one tap', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  await member.createPiece();
  await device.openApp(member, '/settings');
  await expect(getButton(page, /^Export my closet/)).toBeVisible();
  await device.goOffline();
  await getButton(page, 'Export my closet, Available when you’re back online').click();
  await expect(page.getByRole('alert')).toHaveText("Your closet wasn’t exported. You're offline.");

  await device.goOnline();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Try again').click()]);
  expect(download.suggestedFilename()).toMatch(/^hemlore-closet-\d{4}-\d\d-\d\d\.zip$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*pieces\.csv/s);
  await expect(page.getByRole('alert')).toHaveCount(0);
});
