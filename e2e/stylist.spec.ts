import { endpoints } from '@hemlore/contract';
import { TEST_TIME_ZONE } from '../server/test/support/timeZone.ts';
import { listServerOutfits } from './support/closet.ts';
import { expect, expectNoAxeViolations, test } from './support/index.ts';

/** Makes enough outfits in any season; in summer the stylist leaves out the blazer. */
const CLOSET = [
  { name: 'Green silk dress', category: 'dress', colours: ['green'] },
  { name: 'White blouse', category: 'top', colours: ['white'] },
  { name: 'Black silk blouse', category: 'top', colours: ['black'] },
  { name: 'Navy satin shirt', category: 'top', colours: ['navy'] },
  { name: 'Grey tailored trousers', category: 'bottom', colours: ['grey'] },
  { name: 'Gold pleated skirt', category: 'bottom', colours: ['gold'] },
  { name: 'Black heels', category: 'shoes', colours: ['black'] },
  { name: 'Pink pool slides', category: 'shoes', colours: ['pink'] },
  { name: 'Black blazer', category: 'outerwear', colours: ['black'] },
];

async function createClosetOwner(createMember) {
  const member = await createMember({ timeZone: 'America/Lima' });
  return { member, pieces: await member.createPieces(CLOSET.length, (index) => CLOSET[index]) };
}

async function readOutfits(page) {
  const buttonLabels = await page
    .getByRole('article')
    .evaluateAll((cards) =>
      cards.map((card) => [...card.querySelectorAll('[role=button]')].map((button) => button.ariaLabel)),
    );
  return buttonLabels.map((labels) => labels.slice(0, -2).sort());
}

test('acceptance check 6: stylist minimum', async ({ page, device, createMember }) => {
  const member = await createMember();
  await member.createPiece();
  await device.openApp(member, '/stylist');
  await page.getByRole('button', { name: 'Style me' }).click();
  await expect(page.getByText('Add at least two pieces first.')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Add a piece' }).click();
  await page.waitForURL('/pieces/new');
  await page.goBack();
  await expect(page.getByText('Add at least two pieces first.')).toHaveCount(0);

  await device.goOffline();
  await page.getByRole('button', { name: 'Style me' }).click();
  await expect(page.getByRole('alert').getByText("You're offline.")).toBeVisible();
});

test('acceptance check 7: stylist output', async ({ page, device, createMember }) => {
  const { member } = await createClosetOwner(createMember);
  await device.openApp(member, '/stylist');
  await page.getByRole('textbox', { name: 'Or describe it' }).fill('wedding guest');
  await page.getByRole('button', { name: 'Style me' }).click();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expectNoAxeViolations(page);
  expect(await member.request(endpoints.getAccount, {})).toMatchObject({ timeZone: TEST_TIME_ZONE });
  const firstOutfits = await readOutfits(page);

  await page.getByRole('button', { name: 'Regenerate' }).click();
  await expect(page.getByText('18 of 20 requests left today')).toBeVisible();
  const outfits = [...firstOutfits, ...(await readOutfits(page))];
  expect(new Set(outfits.map(String)).size).toBe(6);
  for (const names of outfits) {
    const categories = names.map((name) => CLOSET.find((piece) => piece.name === name).category);
    expect(
      categories
        .filter((category) => ['top', 'bottom', 'dress'].includes(category))
        .sort()
        .join(),
    ).toMatch(/^(dress|bottom,top)$/);
    expect(names).toContain('Black heels');
  }
});

test('a member styles one piece, swaps another, saves the outfit and reaches the daily limit', async ({
  page,
  device,
  createMember,
}) => {
  const { member, pieces } = await createClosetOwner(createMember);
  const findPieceId = (name) => pieces.find((piece) => piece.name === name).id;
  await device.openApp(member, `/pieces/${findPieceId('Gold pleated skirt')}`);
  await page.getByRole('button', { name: 'Style this' }).click();
  await page.getByRole('radio', { name: 'Party' }).click();
  await page.getByRole('checkbox', { name: 'Bold' }).click();
  await page.getByRole('button', { name: 'Style me' }).click();
  await expect(page.getByRole('article').getByRole('button', { name: 'Gold pleated skirt' })).toHaveCount(3);

  const card = page.getByRole('article').first();
  await card.getByRole('button', { name: 'Swap a piece' }).click();
  await page.getByRole('dialog', { name: 'Swap which piece?' }).getByRole('button', { name: 'Black heels' }).click();
  await page.getByRole('dialog', { name: 'Swap it for' }).getByRole('button', { name: 'Pink pool slides' }).click();
  await card.getByRole('button', { name: 'Save outfit' }).click();
  await expect(card.getByRole('button', { name: 'Saved' })).toBeVisible();
  await expect
    .poll(() => listServerOutfits(member))
    .toMatchObject([
      {
        occasion: 'Party',
        mood: 'Bold',
        visibility: 'private',
        pieceIds: expect.arrayContaining(['Gold pleated skirt', 'Pink pool slides'].map(findPieceId)),
      },
    ]);

  await Promise.all(
    Array.from({ length: 19 }, () =>
      member.request(endpoints.suggestOutfits, { body: { occasion: 'Work', source: 'closet' } }),
    ),
  );
  await page.getByRole('button', { name: 'Regenerate' }).click();
  await expect(page.getByText('Daily styling limit reached, try tomorrow.')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(3);
});
