import { endpoints } from '@hemlore/contract';
import { expect, expectNoAxeViolations, getButton, getTab, test } from './support/index.ts';

test('acceptance check 5: private stays hidden', async ({ page, device, createMember }) => {
  const owner = await createMember({ displayName: 'Ana Reyes' });
  await owner.createPiece({ name: 'Public coat', visibility: 'public', size: 'Size 38', notes: 'A gift from Sam' });
  const privatePiece = await owner.createPiece({ name: 'Private dress', visibility: 'private' });

  await device.openApp(await createMember(), `/members/${owner.user.handle}`);

  await expect(getButton(page, /^Public coat/)).toBeVisible();
  await expect(page.getByRole('group', { name: '1 Piece' })).toBeVisible();
  await expect(page.getByText('Private dress')).toHaveCount(0);
  await expectNoAxeViolations(page);

  await getButton(page, /^Public coat/).click();
  await expect(page.getByRole('heading', { name: 'Public coat' })).toBeVisible();
  await expect(page.getByText(/Size 38|A gift from Sam/)).toHaveCount(0);

  await page.goto(`/members/${owner.user.handle}/pieces/${privatePiece.id}`);
  await expect(page.getByText('This piece isn’t available')).toBeVisible();
});

test('following a suggested member fills the feed and leads to their closet', async ({
  page,
  device,
  createMember,
}) => {
  const owner = await createMember({ displayName: 'Ines Kovac', defaultVisibility: 'public' });
  const pieces = await owner.createPieces(12, (index) => ({ category: index === 0 ? 'shoes' : 'top' }));
  await owner.createOutfit({
    name: 'Market day',
    visibility: 'public',
    pieceIds: pieces.slice(0, 2).map(({ id }) => id),
  });
  for (const follower of await Promise.all([createMember(), createMember(), createMember()])) {
    await follower.request(endpoints.followMember, { body: { followeeId: owner.user.id } });
  }
  await device.openApp(await createMember({ displayName: 'Tomi Obi' }), '/social');

  await test.step('the empty feed suggests members, and a bulk upload is one card', async () => {
    await expect(page.getByText('Your feed starts here')).toBeVisible();
    await getButton(page, 'Follow Ines Kovac').click();
    await expect(page.getByRole('article')).toHaveText([/shared an outfit.*Market day/, /added 12 pieces.*\+9/]);
    await expectNoAxeViolations(page);
  });

  await test.step('an outfit opens read-only', async () => {
    await getButton(page, /^Market day/).click();
    await expect(getButton(page, 'Piece 1, Shoes')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('the public closet filters, and the follower list includes the user', async () => {
    await getButton(page, /^See 9 more pieces/).click();
    await getButton(page, 'Category').click();
    await page.getByRole('checkbox', { name: 'Shoes, 1' }).click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, /^Piece \d+/)).toHaveText([/^Piece 1Shoes/]);
    await getTab(page, 'Outfits').click();
    await expect(getButton(page, /^Market day/)).toBeVisible();
    await getButton(page, '4 Followers').click();
    await expect(getButton(page, /^Tomi Obi/)).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('unfollowing updates the count and the feed behind the profile', async () => {
    await getButton(page, 'Following Ines Kovac').click();
    await expect(getButton(page, '3 Followers')).toBeVisible();
    await page.goBack();
    await expect(page.getByText('Your feed starts here')).toBeVisible();
  });

  await test.step('offline, the tab says so and a follow is rolled back', async () => {
    await getTab(page, 'Discover').click();
    await expect(getButton(page, /^Ines Kovac.*3 followers/)).toBeVisible();
    await device.goOffline();
    await expect(page.getByText("You're offline.")).toBeVisible();
    await getButton(page, 'Follow Ines Kovac').click();
    await expect(page.getByRole('alert')).toContainText("You're offline.");
    await expect(getButton(page, 'Follow Ines Kovac')).toBeVisible();
    await expect(getButton(page, /^Ines Kovac.*3 followers/)).toBeVisible();
  });
});

test('blocking removes a member from the feed until Settings unblocks them', async ({ page, device, createMember }) => {
  const [member, other] = await Promise.all([createMember(), createMember({ displayName: 'Rex Hale' })]);
  await other.createPiece({ visibility: 'public' });
  await member.request(endpoints.followMember, { body: { followeeId: other.user.id } });
  const readProfileAsOther = () => other.request(endpoints.getProfile, { params: { handle: member.user.handle! } });
  await device.openApp(member, '/profile');
  await expect(getButton(page, '1 Following')).toBeVisible();

  await getTab(page, 'Social').click();
  await getButton(page, /^Rex Hale, added 1 piece/).click();
  await getButton(page, 'More options').click();
  await getButton(page, `Block @${other.user.handle}`).click();
  await getButton(page, 'Block').click();

  await expect(page.getByText('Your feed starts here')).toBeVisible();
  await expect(readProfileAsOther()).rejects.toThrow(/404/);
  await getTab(page, 'Profile').click();
  await expect(getButton(page, '0 Following')).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'Blocked people').click();
  await getButton(page, 'Unblock Rex Hale').click();
  await getButton(page, 'Unblock').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  expect(await readProfileAsOther()).toMatchObject({ followingCount: 0 });
});

test('the Profile tab and its preview follow a change in the closet', async ({ page, device, createMember }) => {
  const member = await createMember({ displayName: 'Lena Voss' });
  await member.createPiece({ name: 'Silk scarf' });
  await member.createPiece({ name: 'Old jumper' });
  await device.openApp(member, '/profile');

  await getButton(page, 'Open my closet').click();
  await getButton(page, /^Silk scarf/).click();
  await page.getByRole('switch', { name: /^Public/ }).click();
  await getButton(page, 'Back').click();
  await getTab(page, 'Profile').click();
  await expect(page.getByRole('group', { name: '1 Piece' })).toBeVisible();

  await getButton(page, 'Settings').click();
  await getButton(page, 'View my profile as others see it').click();
  await expect(getButton(page, 'Follow Lena Voss')).toBeDisabled();
  await expect(getButton(page, /^(Silk scarf|Old jumper)/)).toHaveText([/^Silk scarf/]);
});
