import { expect, test } from '@jest/globals';
import {
  clearStaleRationale,
  createDefaultOutfitName,
  findVisibilityRestriction,
  listReplacementPieces,
  summarizeOutfitWears,
} from '../../src/features/outfits/outfitRules';
import type { ClosetOutfit } from '../../src/sync/closetTypes';
import { buildPiece, listIds } from './pieceArbitraries';

test('an outfit is worn on the dates that all of its pieces share', () => {
  const pieces = [buildPiece({ wearDates: ['2027-01-01', '2027-01-05'] }), buildPiece({ wearDates: ['2027-01-01'] })];
  expect(summarizeOutfitWears(pieces)).toMatchObject({ wearCount: 1, lastWornAt: '2027-01-01' });
  expect(summarizeOutfitWears(pieces.slice(1)).wearCount).toBe(0);
});

test.each([
  [{ visibility: 'private' }, 'private'],
  [{ lifecycleStatus: 'retired' }, 'retired'],
  [{ isHidden: true }, 'hidden'],
  [{ lifecycleStatus: 'lent' }, undefined],
] as const)('a piece with %j restricts a public outfit as %s', (fields, expectedReason) => {
  expect(findVisibilityRestriction([buildPiece({ visibility: 'public', ...fields })])?.reason).toBe(expectedReason);
});

test('replacements start with the same category and omit used and retired pieces', () => {
  const boots = buildPiece({ id: 'boots', category: 'shoes' });
  const pieces = [
    buildPiece({ id: 'shirt' }),
    boots,
    buildPiece({ id: 'heels', category: 'shoes' }),
    buildPiece({ id: 'clogs', category: 'shoes', lifecycleStatus: 'retired' }),
  ];
  expect(listIds(listReplacementPieces(pieces, ['boots'], boots))).toEqual(['heels', 'shirt']);
});

test('the rationale is cleared only when a piece leaves the outfit', () => {
  const outfit = { pieceIds: ['a', 'b'], rationale: 'Tonal.' } as ClosetOutfit;
  expect(clearStaleRationale(outfit, { pieceIds: ['a', 'c'] }).rationale).toBe('');
  expect(clearStaleRationale(outfit, { pieceIds: ['a', 'b', 'c'] })).not.toHaveProperty('rationale');
});

test('a default name is unused', () => {
  expect(createDefaultOutfitName([{ name: 'Outfit 2' }])).toBe('Outfit 3');
});
