import { endpoints } from '@hemlore/contract';
import type { Page } from '@playwright/test';
import {
  choosePhoto,
  fillRequiredFields,
  getPieceCards,
  listServerPieces,
  pressSheetButton,
} from './support/closet.ts';
import { expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

async function submitNewPiece(page: Page, name: string) {
  await getButton(page, 'Add piece').click();
  await choosePhoto(page);
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await fillRequiredFields(page, name);
  await getButton(page, /^Save/).click();
}

async function expectLoadedPhoto(page: Page, name: string) {
  const hasLoadedFile = (images: HTMLImageElement[]) =>
    images.some((image) => image.src.startsWith('blob:') && image.naturalWidth > 0);
  await expect.poll(() => getPieceCards(page, name).locator('img').evaluateAll(hasLoadedFile)).toBe(true);
}

function listStoredKeys(page: Page) {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name!));
      const storeName = database.objectStoreNames[0];
      keys.push(...(await getResult(database.transaction(storeName).objectStore(storeName).getAllKeys())));
    }
    return keys;
  });
}

test('acceptance check 8: offline queue', async ({ page, device, createMember }) => {
  const member = await createMember();
  const coat = await member.createPiece({ name: 'Camel coat' });
  await device.openApp(member);
  await expect.poll(() => listStoredKeys(page)).toContainEqual(expect.stringContaining(coat.photoKey));

  await device.goOffline();
  await submitNewPiece(page, 'Silk shirt');
  await expect(getPieceCards(page, 'Silk shirt')).toContainText('Pending');
  await getPieceCards(page, 'Camel coat').click();
  await getButton(page, 'Mark worn today').click();
  await expect(getButton(page, /^Worn today/)).toBeVisible();

  await test.step('the closet, its photos and the queue survive an offline restart', async () => {
    await page.goto('/');
    await expect(page.getByText('Offline · 2 changes waiting')).toBeVisible();
    await expect(getPieceCards(page, 'Camel coat')).toHaveAccessibleName(/1 wear, Pending/);
    for (const name of ['Camel coat', 'Silk shirt']) await expectLoadedPhoto(page, name);
  });

  await test.step('reconnecting sends the queue and receives another phone’s edit', async () => {
    const body = { name: 'Wool coat', updatedAt: new Date().toISOString() };
    await member.request(endpoints.updatePiece, { params: { id: coat.id }, body });
    await device.goOnline();
    await expect(getPieceCards(page, 'Wool coat')).toBeVisible();
    await expect(page.getByText(/Pending|Offline/)).toHaveCount(0);
    expect(await listServerPieces(member)).toMatchObject([{ name: 'Silk shirt' }, { name: 'Wool coat', wearCount: 1 }]);
  });

  await test.step('returning to the foreground pulls changes', async () => {
    await member.createPiece({ name: 'Loafers' });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getPieceCards(page, 'Loafers')).toBeVisible();
  });
});

test('a failed piece says why and offers Retry, Edit and Discard', async ({ page, device, server, createMember }) => {
  const member = await createMember();
  await member.createPiece();
  await device.openApp(member);
  const uploadUrl = `${server.url}/media`;
  await page.route(uploadUrl, (route) =>
    route.fulfill({ status: 422, json: { error: { code: 'photo_corrupt', message: 'photo cannot be decoded' } } }),
  );
  for (const name of ['Retried', 'Edited', 'Discarded']) await submitNewPiece(page, name);
  await getButton(page, '3 changes didn’t sync. Review').click();
  await page.unroute(uploadUrl);

  const getFailureButton = (title: string, name: string) =>
    page.getByRole('group', { name: title }).getByRole('button', { name });
  await expect(page.getByRole('group', { name: 'Retried' })).toContainText('That photo is damaged');
  await expectNoAxeViolations(page);
  await getFailureButton('Retried', 'Retry').click();
  await getFailureButton('Edited', 'Edit').click();
  await fillRequiredFields(page, 'Edited again');
  await getButton(page, /^Save/).click();

  await getPieceCards(page, 'Discarded').click();
  await getFailureButton('This piece didn’t sync', 'Discard').click();
  await getButton(page, 'Discard piece').click();
  await expect(getPieceCards(page)).toHaveCount(3);
  await expect(page.getByText(/Pending|didn’t sync/)).toHaveCount(0);
  expect(await listServerPieces(member)).toMatchObject([{}, { name: 'Retried' }, { name: 'Edited again' }]);
});

test('a full device keeps the form, and signing out asks before it erases', async ({ page, device, createMember }) => {
  const member = await createMember();
  await member.createPiece();
  await device.openApp(member);
  await expect(getPieceCards(page)).toHaveCount(1);
  await device.goOffline();

  const restoreStorage = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await submitNewPiece(page, 'Silk shirt');
  await expect(page.getByText('This couldn’t be saved on your phone.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Silk shirt');
  await restoreStorage.evaluate((restore) => restore());
  await getButton(page, /^Save/).click();
  await expect(getPieceCards(page)).toHaveCount(2);

  await expect(page).toHaveURL('/');
  await page.goto('/settings');
  await getButton(page, /^Sign out/).click();
  await expect(page.getByRole('dialog')).toContainText('1 change is only on this phone');
  await pressSheetButton(page, 'Stay signed in');
  await getButton(page, /^Sign out/).click();
  await pressSheetButton(page, 'Sign out anyway');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
  expect(await listStoredKeys(page)).toEqual([]);
});
