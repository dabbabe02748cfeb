import type { Page } from '@playwright/test';
import { getPieceCards, listServerPieces, pressSheetButton } from './support/closet.ts';
import { expect, expectNoAxeViolations, getButton, test, type Member } from './support/index.ts';

const DRAG_STEP_COUNT = 12;

test.use({ hasTouch: true });

async function listRotationNames(member: Member) {
  return (await listServerPieces(member))
    .filter((piece) => piece.inRotation)
    .sort((left, right) => left.rotationOrder! - right.rotationOrder!)
    .map((piece) => piece.name);
}

/** Advances one step per animation frame, because the list updates its drop index once per frame. */
async function dragRow(page: Page, pointerType: 'mouse' | 'touch', fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const start = (await handles.nth(fromIndex).boundingBox())!;
  const end = (await handles.nth(toIndex).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const x = start.x + start.width / 2;
    const y = start.y + start.height / 2 + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
    if (pointerType === 'mouse') await (step === 0 ? page.mouse.down() : page.mouse.move(x, y));
    else
      await session.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints: [{ x, y }],
      });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
  }
  if (pointerType === 'mouse') await page.mouse.up();
  else await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a rotation is built with the picker and reordered through the row menu', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember();
  await member.createPiece({ name: 'Tee', category: 'top' });
  await member.createPiece({ name: 'Shirt', category: 'top', tags: ['linen'] });
  await member.createPiece({ name: 'Jeans', category: 'bottom' });
  await member.createPiece({ name: 'Boots', category: 'shoes' });
  await member.createPiece({ name: 'Parka', lifecycleStatus: 'stored' });
  const expectOrder = async (names: string[]) => {
    await expect(getPieceCards(page)).toContainText(names);
    await expect.poll(() => listRotationNames(member)).toEqual(names);
  };
  const runRowAction = async (pieceName: string, action: string) => {
    await getButton(page, `Move or remove ${pieceName}`).click();
    await pressSheetButton(page, action);
  };
  await device.openApp(member);
  await getButton(page, /^Rotation,/).click();

  await getButton(page, 'Choose pieces').click();
  await expect(page.getByRole('checkbox')).toHaveCount(4);
  await page.getByRole('checkbox', { name: 'Tee' }).click();
  await page.getByRole('checkbox', { name: 'Jeans' }).click();
  await page.getByRole('searchbox').fill('linen');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Shirt' }).click();
  await pressSheetButton(page, 'Add (3)');
  await expect(page.getByText('2 tops · 1 bottom · no shoes')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Add Boots to rotation').click();
  await expectOrder(['Tee', 'Jeans', 'Shirt', 'Boots']);

  await runRowAction('Boots', 'Move to top');
  await runRowAction('Shirt', 'Move up');
  await runRowAction('Tee', 'Move down');
  await expectOrder(['Boots', 'Shirt', 'Tee', 'Jeans']);

  await runRowAction('Shirt', 'Remove from rotation');
  await expect(page.getByText('“Shirt” removed from your rotation.')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expectOrder(['Boots', 'Shirt', 'Tee', 'Jeans']);
});

test('rows of a scrolled rotation are dragged by mouse and by touch', async ({ page, device, createMember }) => {
  const member = await createMember();
  const expectedNames = (await member.createPieces(14, { inRotation: true })).map(({ name }) => name);
  await device.openApp(member, '/rotation');
  await getPieceCards(page, 'Piece 14').scrollIntoViewIfNeeded();

  for (const [pointerType, fromIndex, toIndex] of [
    ['mouse', 8, 10],
    ['touch', 11, 8],
  ] as const) {
    await dragRow(page, pointerType, fromIndex, toIndex);
    expectedNames.splice(toIndex, 0, ...expectedNames.splice(fromIndex, 1));
    await expect(getPieceCards(page)).toContainText(expectedNames);
    await expect.poll(() => listRotationNames(member)).toEqual(expectedNames);
  }
});

test('acceptance check 12: rotation cap', async ({ page, device, createMember }) => {
  const member = await createMember();
  await member.createPieces(60, { inRotation: true });
  const { id } = await member.createPiece({ name: 'Scarf' });
  const error = page.getByRole('alert').filter({ hasText: 'Your rotation is full. Remove a piece to add another.' });
  await device.openApp(member, '/rotation');

  await getButton(page, 'Add pieces').click();
  await page.getByRole('checkbox', { name: 'Scarf' }).click();
  await expect(error).toBeVisible();
  await expect(getButton(page, 'Add')).toBeDisabled();
  await pressSheetButton(page, 'Close');
  await expect(page.getByText('60 of 60 pieces')).toBeVisible();

  await page.goto(`/pieces/${id}`);
  await page.getByRole('switch', { name: 'In rotation' }).click();
  await expect(error).toBeVisible();
  await expect(page.getByRole('switch', { name: 'In rotation' })).not.toBeChecked();
  expect(await listRotationNames(member)).toHaveLength(60);
});
