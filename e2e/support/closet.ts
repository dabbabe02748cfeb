import { endpoints } from '@hemlore/contract';
import { expect, type Page } from '@playwright/test';
import type { Member } from '../../dev/api/member.ts';
import { getButton } from './locators.ts';
import { choosePhotos } from './photos.ts';

/** The cards of My Closet's grid, or the one card named `name`. */
export function getPieceCards(page: Page, name = '.+') {
  return page.getByRole('button', { name: new RegExp(`^${name}, .+ · (unworn|\\d+ wears?)`) });
}

/** Returns the names on the cards in visual order, which recycled cells do not keep in the DOM. */
export function listCardNames(page: Page): Promise<string[]> {
  return getPieceCards(page).evaluateAll((cards) =>
    cards
      .map((card) => ({ name: card.ariaLabel!.split(', ')[0]!, box: card.getBoundingClientRect() }))
      .sort((left, right) => left.box.y - right.box.y || left.box.x - right.box.x)
      .map(({ name }) => name),
  );
}

/** Presses a button of the open sheet and waits until the sheet has closed. */
export async function pressSheetButton(page: Page, name: string | RegExp) {
  const button = page.getByRole('dialog').getByRole('button', { name });
  await button.click();
  await expect(button).toBeHidden();
}

/** Selects the photo of a garment form that has none yet. */
export function choosePhoto(page: Page, file?: Parameters<typeof choosePhotos>[2]) {
  return choosePhotos(page, getButton(page, 'Choose from library'), file);
}

export async function fillRequiredFields(page: Page, name: string, category = 'Top') {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await page.getByRole('radio', { name: category, exact: true }).click();
}

export async function listServerPieces(member: Member) {
  return (await member.request(endpoints.listPieceChanges, { query: {} })).items;
}

export async function listServerOutfits(member: Member) {
  return (await member.request(endpoints.listOutfitChanges, { query: {} })).items;
}
