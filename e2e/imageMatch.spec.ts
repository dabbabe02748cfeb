import { endpoints } from '@hemlore/contract';
import { choosePhoto, pressSheetButton } from './support/closet.ts';
import { expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

test('Find match lists similar archive pieces, which can be saved to the wishlist', async ({
  page,
  device,
  createMember,
}) => {
  const [member, contributor] = [await createMember(), await createMember()];
  await contributor.contributeEntry({ name: 'Opera coat', brand: 'Valdrin', designer: 'Ilse Maro' });
  await expect.poll(() => contributor.request(endpoints.getAiStatus, {})).toMatchObject({ pendingPhotoCount: 0 });
  await member.createPiece({ name: 'Tailored trousers', category: 'bottom' });
  const piece = await member.createPiece({ name: 'Wool coat', category: 'outerwear' });

  await device.openApp(member, `/pieces/${piece.id}`);
  await getButton(page, 'Find match').click();
  await expect(getButton(page, 'Opera coat, Valdrin · Ilse Maro, Goes with 1 of yours, 100% match')).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, /wishlist/i).click();
  await expect
    .poll(async () => (await member.request(endpoints.listWishlistItems, { query: {} })).items)
    .toHaveLength(1);
});

test('matching a new photo recovers from a failure and a loading model, and reports being offline', async ({
  page,
  device,
  server,
  createMember,
  overrideAiProvider,
}) => {
  const { getModelStatus } = server.dependencies.aiProvider;
  const member = await createMember();
  await member.createPiece({ name: 'Wool coat' });
  overrideAiProvider({ getModelStatus: () => ({ state: 'unavailable' }) });
  await device.openApp(member, '/archive');
  await getButton(page, 'Image match').click();
  await Promise.all([page.waitForResponse('**/ai/status'), choosePhoto(page)]);

  overrideAiProvider({ getModelStatus: () => ({ state: 'loading', progress: 0.4 }) });
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('progressbar', { name: 'Start-up progress' })).toHaveAttribute('aria-valuenow', '40');
  overrideAiProvider({ getModelStatus });
  await expect(page.getByText('No close matches yet — the archive grows every day.')).toBeVisible();

  await device.goOffline();
  await getButton(page, 'Change piece or photo').click();
  await pressSheetButton(page, 'Choose from my closet');
  await pressSheetButton(page, 'Wool coat');
  await expect(page.getByRole('heading', { name: "You're offline." })).toBeVisible();
});
