import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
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
