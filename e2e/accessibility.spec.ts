import { readdirSync } from 'node:fs';
import path from 'node:path';
import { endpoints, MAX_BRAND_LENGTH, MAX_DISPLAY_NAME_LENGTH, MAX_PIECE_NAME_LENGTH } from '@hemlore/contract';
import type { Page } from '@playwright/test';
import { choosePhotos, expect, expectNoAxeViolations, getButton, test, type Member } from './support/index.ts';

const ROUTE_NAMES = readdirSync(path.join(import.meta.dirname, '../mobile/app'), { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => filePath.replaceAll(path.sep, '/').replace(/\.tsx$/, ''));

const PIECE_NAME = 'Opera coat '.padEnd(MAX_PIECE_NAME_LENGTH, 'w');
const BRAND = 'Zephyrine '.padEnd(MAX_BRAND_LENGTH, 'w');
const DISPLAY_NAME = 'Wilhelmina '.padEnd(MAX_DISPLAY_NAME_LENGTH, 'w');
const DESIGNER = 'Ysolde';
const ENTRY_NAME = 'Runway mantle';
const OUTFIT_NAME = 'First night';

test.use({ viewport: { width: 320, height: 640 } });

async function publishContent(member: Member) {
  const pieces = await member.createPieces(2, (index) => ({
    name: PIECE_NAME,
    brand: BRAND,
    category: index === 0 ? 'top' : 'bottom',
    colours: ['navy'],
    inRotation: true,
    visibility: 'public',
  }));
  const pieceIds = pieces.map(({ id }) => id);
  const outfit = await member.createOutfit({ name: OUTFIT_NAME, pieceIds, visibility: 'public' });
  const entry = await member.contributeEntry({ name: ENTRY_NAME, brand: BRAND, designer: DESIGNER });
  return { pieceId: pieceIds[0], outfitId: outfit.id, entryId: entry.id };
}

/** Navigates through the History API, which is several times faster than loading the bundle again. */
function openRoute(page: Page, url: string) {
  return page.evaluate((nextUrl) => {
    history.pushState(null, '', nextUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
}

/** Lists the text that extends past the viewport's right edge, except inside horizontal scroll views. */
function listOverflowingText(page: Page) {
  return page.getByRole('main').evaluate((screen) => {
    const isScrollable = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || isScrollable(element.parentElement));
    return [...screen.querySelectorAll('[dir=auto]')]
      .filter((element) => element.getBoundingClientRect().right > innerWidth && !isScrollable(element))
      .map((element) => element.textContent);
  });
}

test('every route passes axe and fits a 320-wide phone with the longest names', async ({
  page,
  device,
  createMember,
  readSignInCode,
}) => {
  const checkedRouteNames: string[] = [];
  function checkRoute(routeName: string, expectedText: string) {
    checkedRouteNames.push(routeName);
    return test.step(routeName, async () => {
      await expect(page.getByRole('main')).toContainText(expectedText);
      await expectNoAxeViolations(page);
      expect.soft(await listOverflowingText(page), `overflowing text in ${routeName}`).toEqual([]);
    });
  }

  const member = await createMember({ displayName: DISPLAY_NAME, isModerator: true });
  const followee = await createMember({ displayName: DISPLAY_NAME });
  const blockedMember = await createMember({ displayName: DISPLAY_NAME });
  const [ownIds, followeeIds] = await Promise.all([publishContent(member), publishContent(followee)]);
  const followeeUrl = `/members/${followee.user.handle}`;
  await member.request(endpoints.followMember, { body: { followeeId: followee.user.id } });
  await followee.request(endpoints.followMember, { body: { followeeId: member.user.id } });
  await member.request(endpoints.blockMember, { params: { userId: blockedMember.user.id } });
  await member.request(endpoints.addWishlistItem, { params: { archiveEntryId: followeeIds.entryId } });
  await blockedMember.request(endpoints.createReport, {
    body: { targetType: 'entry', targetId: followeeIds.entryId, reason: 'spam' },
  });
  await expect.poll(() => member.request(endpoints.getAiStatus, {})).toMatchObject({ pendingPhotoCount: 0 });

  const email = `new_${member.user.handle}@example.com`;
  await page.goto('/');
  await checkRoute('(auth)/sign-in', 'Google');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await readSignInCode(email));
  await checkRoute('(auth)/profile-setup', 'Open my closet');

  await device.openApp(member, '/pieces/bulk-add');
  await choosePhotos(page, getButton(page, 'Choose from library'));
  await checkRoute('pieces/bulk-add/index', '1 draft');
  await getButton(page, /^Edit draft 1/).click();
  await checkRoute('pieces/bulk-add/edit', 'Colours');

  // Consecutive rows expect different text, so that the previous screen cannot satisfy the assertion.
  const routes = [
    ['(tabs)/index', '/', '2 pieces'],
    ['pieces/[id]/index', `/pieces/${ownIds.pieceId}`, 'Mark worn today'],
    ['pieces/[id]/edit', `/pieces/${ownIds.pieceId}/edit`, 'Change photo'],
    ['pieces/new', '/pieces/new', 'Add piece'],
    ['rotation', '/rotation', PIECE_NAME],
    ['insights', '/insights', 'Colour palette'],
    ['outfits/index', '/outfits', OUTFIT_NAME],
    ['outfits/[id]/index', `/outfits/${ownIds.outfitId}`, PIECE_NAME],
    ['outfits/[id]/edit', `/outfits/${ownIds.outfitId}/edit`, 'Change pieces'],
    ['outfits/new', '/outfits/new', PIECE_NAME],
    ['(tabs)/stylist', '/stylist', 'requests left today'],
    ['match', `/match?pieceId=${ownIds.pieceId}`, '% match'],
    ['entries/new', '/entries/new', 'Contribute entry'],
    ['(tabs)/archive', '/archive', ENTRY_NAME],
    ['entries/[id]/index', `/entries/${followeeIds.entryId}`, 'Saved to Wishlist'],
    ['entries/[id]/edit', `/entries/${ownIds.entryId}/edit`, 'Change photo'],
    ['brands/[name]', `/brands/${encodeURIComponent(BRAND)}`, ENTRY_NAME],
    ['(tabs)/social', '/social', OUTFIT_NAME],
    ['designers/[name]', `/designers/${DESIGNER}`, ENTRY_NAME],
    ['(tabs)/profile', '/profile', PIECE_NAME],
    ['wishlist', '/wishlist', ENTRY_NAME],
    ['members/[handle]/followers', `${followeeUrl}/followers`, `@${member.user.handle}`],
    ['members/[handle]/index', followeeUrl, PIECE_NAME],
    ['members/[handle]/following', `${followeeUrl}/following`, `@${member.user.handle}`],
    ['members/[handle]/pieces/[id]', `${followeeUrl}/pieces/${followeeIds.pieceId}`, PIECE_NAME],
    ['members/[handle]/outfits/[id]', `${followeeUrl}/outfits/${followeeIds.outfitId}`, OUTFIT_NAME],
    ['search', '/search?scope=archive&q=mantle', ENTRY_NAME],
    ['moderation', '/moderation', 'Dismiss'],
    ['settings/index', '/settings', 'Default visibility'],
    ['settings/profile', '/settings/profile', 'Display name'],
    ['settings/blocked', '/settings/blocked', 'Unblock'],
    ['settings/delete-account', '/settings/delete-account', 'Delete my account'],
    ['legal/rules', '/legal/rules', 'Be kind'],
    ['legal/privacy', '/legal/privacy', 'What we keep'],
    ['+not-found', '/unknown', 'We can’t find that page'],
  ] as const;
  for (const [routeName, url, expectedText] of routes) {
    await openRoute(page, url);
    await checkRoute(routeName, expectedText);
  }

  expect(checkedRouteNames.sort()).toEqual(ROUTE_NAMES.sort());
});
