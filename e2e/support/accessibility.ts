import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function findSeriousViolations(page: Page): Promise<string[]> {
  // An empty statement replaces axe's 1 MB source in a page that has already evaluated it.
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`));
}

/** Fails on serious and critical violations. It polls, because contrast is lower while an element fades in. */
export async function expectNoAxeViolations(page: Page): Promise<void> {
  await expect.poll(() => findSeriousViolations(page), { timeout: 30_000 }).toEqual([]);
}
