import { expect, test } from '@jest/globals';
import { listMissingCategories, movePieceId, suggestRotationPieces } from '../../src/features/rotation/rotationRules';
import { buildPiece, listIds, TODAY } from './pieceArbitraries';

test('suggestions are active pieces without a recent wear, with those of another season last', () => {
  const pieces = [
    buildPiece({ id: 'coat', inRotation: true, season: ['winter'] }),
    buildPiece({ id: 'shorts', season: ['summer'] }),
    buildPiece({ id: 'recent', lastWornAt: '2026-12-09' }),
    buildPiece({ id: 'scarf', lastWornAt: '2026-12-08', season: ['autumn', 'winter'] }),
    buildPiece({ id: 'lent', lifecycleStatus: 'lent' }),
    buildPiece({ id: 'unworn' }),
  ];
  expect(listIds(suggestRotationPieces(pieces, TODAY))).toEqual(['unworn', 'scarf', 'shorts']);
});

test('a dress replaces a top and a bottom in the category balance', () => {
  expect(listMissingCategories([buildPiece({ category: 'top' })])).toEqual(['bottom', 'shoes']);
  expect(listMissingCategories([buildPiece({ category: 'dress' })])).toEqual(['shoes']);
});

test('moving a piece keeps the order of the others', () => {
  expect(movePieceId(['a', 'b', 'c'], 'a', 1)).toEqual(['b', 'a', 'c']);
  expect(movePieceId(['a', 'b', 'c'], 'c', 0)).toEqual(['c', 'a', 'b']);
});
