import { getPieceCards } from './support/closet.ts';
import { createTapCounter, expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

test('each chart opens as many pieces as it counts, in 2 taps and offline', async ({ page, device, createMember }) => {
  const member = await createMember();
  await member.createPiece({ name: 'Coat', category: 'outerwear', colours: ['black', 'white'], purchasePrice: 90 });
  await member.createPieces(2, { category: 'top', colours: ['black'] });
  await member.createPiece({ category: 'top', colours: ['black'], lifecycleStatus: 'retired' });
  const counter = await createTapCounter(page);
  await device.openApp(member);
  await getPieceCards(page, 'Coat').click();
  await device.goOffline();
  await getButton(page, 'Mark worn today').click();
  await getButton(page, 'Back').click();

  const expectedCountsByLabel = {
    'Black, 3 pieces': 3,
    'Tops, 2 pieces · 67%': 2,
    'Last 30 days, 1 of 3 pieces worn, 33%': 1,
    'See all: Never worn': 2,
  };
  for (const [label, expectedCount] of Object.entries(expectedCountsByLabel)) {
    await getButton(page, 'Insights').click();
    await getButton(page, label).click();
    await expect(getPieceCards(page)).toHaveCount(expectedCount);
  }
  expect(counter.tapCount).toBe(3 + 4 * 2);

  await getButton(page, 'Insights').click();
  await expect(getButton(page, 'Coat, 1 wear')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, /^Coat, .*90\.00 per wear$/).click();
  await expect(page.getByRole('heading', { name: 'Coat' })).toBeVisible();
});
