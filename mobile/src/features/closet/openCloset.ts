import { router } from 'expo-router';
import type { PieceFilters } from './pieceFilters';
import type { PieceSort } from './pieceSorts';
import type { ClosetQuery } from './useClosetQuery';

/** Navigates to My Closet and replaces its filters and sort. */
export function openCloset(filters: PieceFilters, sort: PieceSort = 'newest'): void {
  const query: ClosetQuery = { filters, sort, requestId: Date.now() };
  router.dismissTo({ pathname: '/', params: { query: JSON.stringify(query) } });
}
