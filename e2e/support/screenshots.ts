import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../scratch/screenshots');
const DOM_IDLE_MS = 600;
const MAX_WAIT_MS = 8000;

/** Writes `e2e/scratch/screenshots/<name>.png` once the DOM has stopped changing, so that photos have loaded. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.locator('#root [role]').first().waitFor({ state: 'attached' });
  await page.evaluate(
    ({ idleMs, maxWaitMs }) =>
      new Promise((resolve) => {
        let idleTimer = setTimeout(resolve, idleMs);
        setTimeout(resolve, maxWaitMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    { idleMs: DOM_IDLE_MS, maxWaitMs: MAX_WAIT_MS },
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
}
