import { expect, type Locator } from '@playwright/test';

const MAX_ROW_GAP = 16;

/** Expects at least three of `rows`, with no empty space between them beyond a list's normal gap. */
export async function expectAdjacentRows(rows: Locator): Promise<void> {
  await expect(async () => {
    const boxes = await rows.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect()));
    boxes.sort((first, second) => first.top - second.top);
    const gaps = boxes.slice(1).map(({ top }, index) => top - (boxes[index]?.bottom ?? NaN));
    expect(gaps.length).toBeGreaterThan(1);
    expect(Math.max(...gaps)).toBeLessThanOrEqual(MAX_ROW_GAP);
  }).toPass({ timeout: 10_000 });
}
