import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { sumValues } from '../../src/collections/aggregates';
import { filterPieces, type PieceFilters } from '../../src/features/closet/pieceFilters';
import { computeInsights, computeRankings, formatShare } from '../../src/features/insights/closetInsights';
import { buildPiece, closetArbitrary, TODAY } from './pieceArbitraries';

test('every count equals the size of the grid that its chart opens', () => {
  fc.assert(
    fc.property(closetArbitrary, (pieces) => {
      const insights = computeInsights(pieces, TODAY);
      const rankings = computeRankings(pieces, TODAY);
      const countMatches = (filters: PieceFilters) => filterPieces(pieces, filters, TODAY).length;
      for (const { value, count } of insights.colours) expect(count).toBe(countMatches({ colour: [value] }));
      for (const { value, count } of rankings.categories) expect(count).toBe(countMatches({ category: [value] }));
      for (const [value, count] of insights.countsByWearPeriod) expect(count).toBe(countMatches({ wear: [value] }));
      expect(rankings.neverWornPieces).toHaveLength(countMatches({ wear: ['never'] }));
      expect(sumValues(rankings.categories.map(({ count }) => count))).toBe(countMatches({}));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('cost per wear ranks priced, worn pieces from the lowest', () => {
  const pieces = [
    buildPiece({ purchasePrice: 90, wearCount: 3 }),
    buildPiece({ purchasePrice: 10, wearCount: 2 }),
    buildPiece({ purchasePrice: 1 }),
    buildPiece({ wearCount: 9 }),
  ];
  expect(computeRankings(pieces, TODAY).lowestCostsPerWear.map(({ costPerWear }) => costPerWear)).toEqual([5, 30]);
});

test('a share never rounds to none or all', () => {
  expect([0, 1, 300, 599, 600].map((count) => formatShare(count, 600))).toEqual(['0%', '<1%', '50%', '99%', '100%']);
});
