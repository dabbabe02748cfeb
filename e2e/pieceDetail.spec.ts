import { getPieceCards, listServerPieces, pressSheetButton } from './support/closet.ts';
import { expect, expectNoAxeViolations, getButton, test } from './support/index.ts';

test('Piece Detail logs wears, toggles fields, shows the photo and deletes', async ({
  page,
  device,
  server,
  createMember,
}) => {
  const member = await createMember({ currency: 'GBP' });
  const { id } = await member.createPiece({ name: 'Biker jacket', purchasePrice: 180 });
  await server.pool.query('UPDATE pieces SET is_hidden = true WHERE id = $1', [id]);
  const expectStat = (name: string) => expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  await device.openApp(member);
  await getPieceCards(page).click();
  await expect(page.getByText(/A moderator has hidden this piece/)).toBeVisible();

  await getButton(page, 'View photo full screen').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: 'Biker jacket' })).toBeVisible();
  await pressSheetButton(page, 'Close');

  await getButton(page, 'Mark worn today').click();
  await getButton(page, 'Undo').click();
  await expectStat('0 Wears');
  await getButton(page, 'Mark worn today').click();
  await expectStat('Today Last worn');

  await getButton(page, 'Add a day').click();
  await expect(getButton(page, 'Next month')).toBeDisabled();
  await getButton(page, 'Previous month').click();
  await page.getByRole('checkbox', { name: /day 14 / }).click();
  await page.getByRole('checkbox', { name: /day 15 / }).click();
  await pressSheetButton(page, 'Done');
  await expectStat('£60.00 Per wear');
  await getButton(page, /^Remove wear on 14 /)
    .last()
    .click();
  await expectStat('£90.00 Per wear');

  await page.getByRole('switch', { name: 'In rotation' }).click();
  await page.getByRole('switch', { name: 'Public' }).click();
  await expect
    .poll(() => listServerPieces(member))
    .toMatchObject([
      { inRotation: true, visibility: 'public', wearDates: [expect.stringMatching(/-15$/), expect.any(String)] },
    ]);
  await expectNoAxeViolations(page);

  await getButton(page, 'Delete piece').click();
  await pressSheetButton(page, 'Cancel');
  await getButton(page, 'Delete piece').click();
  await pressSheetButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Add your first piece' })).toBeVisible();
  await expect.poll(() => listServerPieces(member)).toEqual([]);
});
