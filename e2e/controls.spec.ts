import { getPieceCards, listServerPieces } from './support/closet.ts';
import { expect, getButton, getTab, test } from './support/index.ts';

for (const [reducedMotion, property, pressedValue, releasedValue] of [
  ['no-preference', 'transform', 'matrix(0.96, 0, 0, 0.96, 0, 0)', 'none'],
  ['reduce', 'opacity', '0.7', '1'],
] as const) {
  test(`a press changes a button's ${property} when reduced motion is "${reducedMotion}"`, async ({
    page,
    device,
    createMember,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await device.openApp(await createMember());
    const closetTab = getTab(page, 'Closet');
    await closetTab.hover();
    await page.mouse.down();
    await expect(closetTab).toHaveCSS(property, pressedValue);
    await page.mouse.up();
    await expect(closetTab).toHaveCSS(property, releasedValue);
  });
}

test('the space bar presses checkboxes, radio buttons, switches and tabs', async ({ page, device, createMember }) => {
  const member = await createMember();
  await member.createPiece({ name: 'Coat', inRotation: true });
  await device.openApp(member);

  const rotationFilter = page.getByRole('checkbox', { name: 'In rotation' });
  await rotationFilter.press('Space');
  await expect(rotationFilter).toBeChecked();

  await getButton(page, 'Sort: Newest').press('Space');
  await page.getByRole('radio', { name: 'Most worn' }).press('Space', { delay: 300 });
  await expect(getButton(page, 'Sort: Most worn')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getPieceCards(page).click();
  await page.getByRole('switch', { name: 'Public' }).press('Space');
  await expect.poll(() => listServerPieces(member)).toMatchObject([{ visibility: 'public' }]);

  await getButton(page, 'Back').click();
  await getTab(page, 'Social').press('Space');
  await getTab(page, 'Discover').press('Space');
  await expect(getTab(page, 'Discover')).toHaveAttribute('aria-selected', 'true');
});
