import { getPieceCards } from './support/closet.ts';
import { expect, getButton, getTab, test } from './support/index.ts';

test('a tab is rendered before its first use, but stays hidden and sends no request until then', async ({
  page,
  device,
  server,
  createMember,
}) => {
  const member = await createMember();
  await member.createPiece({ name: 'Coat' });
  const requestedResources = new Set<string>();
  page.on('request', (request) => {
    if (request.url().startsWith(server.url)) requestedResources.add(new URL(request.url()).pathname.split('/')[1]!);
  });
  await device.openApp(member);
  await expect(getPieceCards(page)).toBeVisible();
  for (const text of ['Style me', 'Designers', 'Discover', 'View as others']) {
    await expect(page.getByText(text, { exact: true })).toBeAttached();
    await expect(page.getByText(text, { exact: true })).toBeHidden();
  }
  expect(['account', 'health', 'media', 'outfits', 'pieces']).toEqual(expect.arrayContaining([...requestedResources]));

  await getTab(page, 'Social').click();
  await expect(getTab(page, 'Discover')).toBeVisible();
  await expect.poll(() => [...requestedResources]).toContain('feed');
});

test('a relative date follows the clock while its screen stays open', async ({ page, device, createMember }) => {
  const member = await createMember();
  const { id } = await member.createPiece({ name: 'Coat' });
  await page.clock.install();
  await device.openApp(member, `/pieces/${id}`);
  await getButton(page, 'Mark worn today').click();
  await expect(page.getByRole('group', { name: 'Today Last worn' })).toBeVisible();

  await device.goOffline();
  await page.clock.fastForward('25:00:00');
  await expect(page.getByRole('group', { name: 'Yesterday Last worn' })).toBeVisible();
});
