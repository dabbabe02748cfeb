import { createMakerKey, LIFECYCLE_STATUSES } from '@hemlore/contract';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { countValues } from '../../collections/aggregates';
import type { ClosetPiece } from '../../sync/closetTypes';
import { subtractDays } from '../../time/localDate';

export const FILTER_GROUPS = [
  'category',
  'colour',
  'tag',
  'season',
  'rotation',
  'brand',
  'wear',
  'visibility',
  'status',
] as const;
export type FilterGroup = (typeof FILTER_GROUPS)[number];

/** The selected values of each group. They combine with OR inside a group and AND across groups. */
export type PieceFilters = Partial<Record<FilterGroup, string[]>>;

export type WearPeriod = 'last30Days' | 'last90Days' | 'over90Days' | 'never';

type ValueReader = (piece: ClosetPiece) => readonly string[];

const DEFAULT_STATUSES = LIFECYCLE_STATUSES.filter((status) => status !== 'retired');

export const getMakerKey = weakMapMemoize(createMakerKey);

/** A period includes `today`, so the last 30 days start 29 days ago. */
function createWearPeriodReader(today: string): ValueReader {
  const start30Days = subtractDays(today, 29);
  const start90Days = subtractDays(today, 89);
  return ({ lastWornAt }): WearPeriod[] => {
    if (lastWornAt === null) return ['never'];
    if (lastWornAt >= start30Days) return ['last30Days', 'last90Days'];
    return lastWornAt >= start90Days ? ['last90Days'] : ['over90Days'];
  };
}

function createValueReaders(today: string): Record<FilterGroup, ValueReader> {
  return {
    category: (piece) => [piece.category],
    colour: (piece) => piece.colours,
    tag: (piece) => piece.tags,
    season: (piece) => piece.season,
    rotation: (piece) => (piece.inRotation ? ['inRotation'] : []),
    brand: (piece) => (piece.brand ? [getMakerKey(piece.brand)] : []),
    wear: createWearPeriodReader(today),
    visibility: (piece) => [piece.visibility],
    status: (piece) => [piece.lifecycleStatus],
  };
}

export function listActiveGroups(filters: PieceFilters): FilterGroup[] {
  return FILTER_GROUPS.filter((group) => filters[group]?.length);
}

/** Keeps the order of `pieces`. Retired pieces match only when `filters.status` selects them. */
export function filterPieces(pieces: readonly ClosetPiece[], filters: PieceFilters, today: string): ClosetPiece[] {
  const readers = createValueReaders(today);
  const effectiveFilters = filters.status?.length ? filters : { ...filters, status: DEFAULT_STATUSES };
  const conditions = listActiveGroups(effectiveFilters).map((group) => {
    const selectedValues = new Set<string>(effectiveFilters[group]);
    return (piece: ClosetPiece) => readers[group](piece).some((value) => selectedValues.has(value));
  });
  return pieces.filter((piece) => conditions.every((condition) => condition(piece)));
}

/** All groups without a selection count the same pieces. */
const filterPiecesMemoized = lruMemoize(filterPieces);

/** For each value of `group`, counts the pieces that selecting only that value would show under the other groups. */
export function countFilterValues(
  pieces: readonly ClosetPiece[],
  filters: PieceFilters,
  group: FilterGroup,
  today: string,
): Map<string, number> {
  const countedPieces =
    group === 'status' || filters[group]?.length
      ? filterPieces(pieces, { ...filters, [group]: group === 'status' ? LIFECYCLE_STATUSES : [] }, today)
      : filterPiecesMemoized(pieces, filters, today);
  return countValues(countedPieces, createValueReaders(today)[group]);
}
