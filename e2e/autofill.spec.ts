import { AUTOFILL_TIMEOUT_MS } from '@hemlore/contract';
import type { Page } from '@playwright/test';
import { ModelUnavailableError } from '../server/src/ai/visionProvider.ts';
import { choosePhoto, getPieceCards, listServerPieces } from './support/closet.ts';
import { choosePhotos, expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

const getNameField = (page: Page) => page.getByRole('textbox', { name: 'Name', exact: true });
const getSuggestionMarks = (page: Page) => page.getByRole('img', { name: /suggested/i });

test('acceptance check 3: autofill', async ({ page, device, createMember }) => {
  const member = await createMember();
  const uploadUrls: string[] = [];
  page.on('request', (request) => request.url().endsWith('/media') && uploadUrls.push(request.url()));
  await device.openApp(member, '/pieces/new');
  await choosePhoto(page);
  await getButton(page, 'Autofill').click();

  await expect(getNameField(page)).toHaveValue('Black blazer');
  await expect(page.getByRole('radio', { name: 'Outerwear' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Black' })).toBeChecked();
  await expect(getSuggestionMarks(page)).toHaveCount(5);
  await expectNoAxeViolations(page);

  await getNameField(page).fill('Dinner jacket');
  await getButton(page, 'Remove tag formal').click();
  await expect(getSuggestionMarks(page)).toHaveCount(3);
  await Promise.all([page.waitForResponse('**/ai/autofill'), getButton(page, 'Autofill').click()]);
  await expect(page.getByText('Suggestions added.')).toBeVisible();
  expect(await listServerPieces(member)).toEqual([]);

  await getButton(page, 'Save').click();
  await expect
    .poll(() => listServerPieces(member))
    .toMatchObject([{ name: 'Dinner jacket', category: 'outerwear', colours: ['black'], tags: ['blazer'] }]);
  expect(uploadUrls).toHaveLength(1);
});

test('acceptance check 4: autofill failure or timeout, which keeps typed values and lets the piece be saved', async ({
  page,
  device,
  createMember,
  overrideAiProvider,
}) => {
  overrideAiProvider({ suggestPieceDetails: () => Promise.reject(new ModelUnavailableError('injected failure')) });
  const failureNote = page.getByText('Autofill unavailable, fill in manually.');
  await page.clock.install();
  await device.openApp(await createMember(), '/pieces/new');
  await choosePhoto(page);
  await getButton(page, 'Autofill').click();

  await expect(failureNote).toBeVisible();
  await expect(getNameField(page)).toHaveValue('');
  await expect(page.getByRole('radiogroup', { name: 'Category' }).getByRole('radio', { checked: false })).toHaveCount(
    8,
  );
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);

  await getNameField(page).fill('Linen shirt');
  await page.route('**/ai/autofill', () => undefined);
  await Promise.all([page.waitForRequest('**/ai/autofill'), getButton(page, 'Autofill').click()]);
  await expect(failureNote).toBeHidden();
  await page.clock.fastForward(AUTOFILL_TIMEOUT_MS);
  await expect(failureNote).toBeVisible();
  await page.getByRole('radio', { name: 'Top', exact: true }).click();
  await getButton(page, 'Save').click();
  await expect(getPieceCards(page, 'Linen shirt')).toBeVisible();
});

test('in Contribute Entry, a late reply is discarded after a photo change and keeps text typed meanwhile', async ({
  page,
  device,
  server,
  createMember,
  overrideAiProvider,
}) => {
  const { suggestPieceDetails } = server.dependencies.aiProvider;
  const pendingReplies: (() => void)[] = [];
  overrideAiProvider({
    async suggestPieceDetails(request) {
      const tags = [`photo ${pendingReplies.length + 1}`];
      await new Promise<void>((resolve) => pendingReplies.push(resolve));
      return { ...(await suggestPieceDetails(request)), tags };
    },
  });
  await device.openApp(await createMember(), '/entries/new');
  await choosePhoto(page);
  await getButton(page, 'Autofill').click();
  await expect.poll(() => pendingReplies).toHaveLength(1);

  const abortedRequest = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/ai/autofill'));
  await getButton(page, 'Change photo').click();
  await choosePhotos(page, page.getByRole('dialog').getByRole('button', { name: 'Choose from library' }));
  await abortedRequest;
  pendingReplies[0]!();
  await getButton(page, 'Autofill').click();
  await expect.poll(() => pendingReplies).toHaveLength(2);
  await expect(getNameField(page)).toHaveValue('');

  await getNameField(page).fill('Opera coat');
  pendingReplies[1]!();
  await expect(getButton(page, /^Remove tag/)).toHaveAccessibleName('Remove tag photo 2');
  await expect(getNameField(page)).toHaveValue('Opera coat');

  await device.goOffline();
  await getButton(page, 'Autofill').click();
  await expect(page.getByRole('group', { name: 'Photo' }).getByText("You're offline.")).toBeVisible();
});
