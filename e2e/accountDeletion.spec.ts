import { endpoints } from '@hemlore/contract';
import { expect, expectNoAxeViolations, test } from './support/index.ts';

test('deleting an account asks first, wipes the device and leaves its entries to a former member', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  const { photoKey } = await member.createPiece({ name: 'Heirloom coat' });
  const entry = await member.contributeEntry({ name: 'Legacy stole', photoKey });
  const readDeviceStorage = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  const dialog = page.getByRole('dialog', { name: `Delete @${member.user.handle}?` });

  await device.openApp(member, '/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('main').getByText('1 piece')).toBeVisible();
  await expect.poll(readDeviceStorage).toContain('Heirloom coat');
  await expectNoAxeViolations(page);

  await deleteButton.click();
  await dialog.getByRole('button', { name: 'Keep my account' }).click();
  await expect(dialog).toBeHidden();
  await device.goOffline();
  await deleteButton.click();
  await dialog.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('alert')).toContainText("You're offline.");
  await member.request(endpoints.getAccount);

  await device.goOnline();
  await deleteButton.click();
  await dialog.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(member.request(endpoints.getAccount)).rejects.toThrow('401');
  const { id, email } = member.user;
  await expect.poll(readDeviceStorage).not.toMatch(new RegExp([id, email, 'Heirloom coat'].join('|')));

  await expect(page).toHaveURL('/sign-in');
  await device.openApp(await createMember(), `/entries/${entry.id}`);
  await expect(page.getByText(/former member/i).first()).toBeVisible();
});

test('a deletion whose response is lost is reported and wipes the device on reconnect', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  await device.openApp(member, '/settings/delete-account');
  await page.route(/\/account\?shouldDeleteEntries/, async (route) => {
    await route.fetch();
    await device.goOffline();
    await route.abort('connectionreset');
  });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('alert')).toContainText('We couldn’t confirm the deletion.');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
  await device.goOnline();

  await expect(page.getByText('Your account has been deleted.')).toBeInViewport();
  await expect(page.getByText(/sign-in has expired/)).toBeHidden();
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(member.user.id);
});

test('an account can be deleted together with its archive entries', async ({ page, device, createMember }) => {
  const [member, visitor] = await Promise.all([createMember(), createMember()]);
  const { id } = await member.contributeEntry({ name: 'Legacy stole' });

  await device.openApp(member, '/settings/delete-account');
  await page.getByRole('switch', { name: 'Also delete my archive entries' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(visitor.request(endpoints.getArchiveEntry, { params: { id } })).rejects.toThrow('404');
});
