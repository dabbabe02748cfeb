import type { Page } from '@playwright/test';

/** Counts the pointer presses in `page`, across reloads. Call it before opening the app. */
export async function createTapCounter(page: Page): Promise<{ tapCount: number }> {
  const counter = { tapCount: 0 };
  await page.exposeFunction('recordTap', () => (counter.tapCount += 1));
  await page.addInitScript('addEventListener("pointerdown", () => recordTap(), true)');
  return counter;
}
