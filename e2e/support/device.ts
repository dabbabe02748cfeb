import type { Session } from '@hemlore/contract';
import { expect, type Page } from '@playwright/test';
import { BLANK_PAGE_PATH } from './webApp.ts';

const OFFLINE_STORAGE_KEY = 'e2e.isOffline';
const INITIAL_SESSION_STORAGE_KEY = 'hemlore.initialSession';

export type Device = Awaited<ReturnType<typeof setUpDevice>>;

/** Connects the browser context of `page` to the API, and records its console errors. It stands for one phone. */
export async function setUpDevice(page: Page, apiUrl: string) {
  const context = page.context();
  const apiUrlPattern = `${apiUrl}/**`;
  const errorMessages: string[] = [];
  // Chromium logs every failed request, including the refusals and offline states that tests provoke.
  const allowedErrorPatterns = [/^Failed to load resource/];

  context.on('console', (message) => {
    if (message.type() === 'error') errorMessages.push(message.text());
  });
  context.on('weberror', (webError) => errorMessages.push(webError.error().stack || webError.error().message));
  await context.addInitScript(
    ({ url, offlineKey }) => {
      Object.assign(globalThis, { hemloreApiUrl: url });
      Object.defineProperty(navigator, 'onLine', { get: () => localStorage.getItem(offlineKey) !== 'true' });
    },
    { url: apiUrl, offlineKey: OFFLINE_STORAGE_KEY },
  );

  async function setStorageItem(key: string, value: string) {
    if (page.url() === 'about:blank') await page.goto(BLANK_PAGE_PATH);
    await page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }

  /** Blocks only the API, because a page cannot reload under `context.setOffline`. */
  async function setOffline(isOffline: boolean) {
    if (isOffline) await context.route(apiUrlPattern, (route) => route.abort('internetdisconnected'));
    else await context.unroute(apiUrlPattern);
    await setStorageItem(OFFLINE_STORAGE_KEY, String(isOffline));
    await page.evaluate(() => {
      dispatchEvent(new Event(navigator.onLine ? 'online' : 'offline'));
      (navigator as { connection?: EventTarget }).connection?.dispatchEvent(new Event('change'));
    });
  }

  return {
    page,
    async openApp({ session }: { session: Session }, path = '/') {
      await setStorageItem(INITIAL_SESSION_STORAGE_KEY, JSON.stringify(session));
      await page.goto(path);
    },
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
    allowConsoleError(pattern: RegExp) {
      allowedErrorPatterns.push(pattern);
    },
    expectNoConsoleErrors() {
      const isUnexpected = (message: string) => !allowedErrorPatterns.some((pattern) => pattern.test(message));
      expect(errorMessages.filter(isUnexpected), 'console errors and uncaught exceptions').toEqual([]);
    },
  };
}
