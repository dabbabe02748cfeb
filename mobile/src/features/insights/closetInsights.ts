import { CATEGORIES, COLOURS } from '@hemlore/contract';
import { sumValues } from '../../collections/aggregates';
import type { ClosetPiece } from '../../sync/closetTypes';
import { countFilterValues, filterPieces, type FilterGroup } from '../closet/pieceFilters';
import { sortPieces } from '../closet/pieceSorts';
import { getCostPerWear } from '../closet/wears';

const RANKING_LENGTH = 5;
/** One object, so that `countFilterValues` filters once for all groups. */
const NO_FILTERS = {};

/** Rounds to a whole percentage, but shows 0% only for none and 100% only for all. */
export function formatShare(count: number, totalCount: number): string {
  if (count === 0) return '0%';
  const percentage = Math.round((100 * count) / totalCount);
  return percentage === 0 ? '<1%' : `${count < totalCount ? Math.min(percentage, 99) : 100}%`;
}

/** Counts with My Closet's own filters, so that each figure equals the number of pieces that its chart opens. */
function rankValues<Value extends string>(
  pieces: readonly ClosetPiece[],
  group: FilterGroup,
  values: readonly Value[],
  today: string,
) {
  const counts = countFilterValues(pieces, NO_FILTERS, group, today);
  return values
    .map((value) => ({ value, count: counts.get(value) ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);
}

/** The figures of the first screenful, none of which needs a sort. */
export function computeInsights(closetPieces: readonly ClosetPiece[], today: string) {
  const pieces = filterPieces(closetPieces, NO_FILTERS, today);
  const prices = pieces.map(({ purchasePrice }) => purchasePrice).filter((price) => price !== null);
  return {
    pieceCount: pieces.length,
    wearCount: sumValues(pieces.map(({ wearCount }) => wearCount)),
    totalPrice: prices.length > 0 ? sumValues(prices) : null,
    countsByWearPeriod: countFilterValues(closetPieces, NO_FILTERS, 'wear', today),
    colours: rankValues(closetPieces, 'colour', COLOURS, today),
  };
}
export type ClosetInsights = ReturnType<typeof computeInsights>;

export function computeRankings(closetPieces: readonly ClosetPiece[], today: string) {
  const pieces = sortPieces(filterPieces(closetPieces, NO_FILTERS, today), 'mostWorn');
  return {
    pieceCount: pieces.length,
    categories: rankValues(closetPieces, 'category', CATEGORIES, today).map((entry) => ({
      ...entry,
      mostWornPiece: pieces.find(({ category }) => category === entry.value),
    })),
    mostWornPieces: pieces.slice(0, RANKING_LENGTH).filter(({ wearCount }) => wearCount > 0),
    /** Oldest first. */
    neverWornPieces: filterPieces(pieces, { wear: ['never'] }, today).reverse(),
    lowestCostsPerWear: pieces
      .flatMap((piece) => {
        const costPerWear = getCostPerWear(piece);
        return costPerWear === null ? [] : { piece, costPerWear };
      })
      .sort((left, right) => left.costPerWear - right.costPerWear)
      .slice(0, RANKING_LENGTH),
  };
}
export type ClosetRankings = ReturnType<typeof computeRankings>;
