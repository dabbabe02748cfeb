import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import type { PieceFilters } from './pieceFilters';
import type { PieceSort } from './pieceSorts';
import type { ClosetQuery } from './useClosetQuery';

/** Returns a function that navigates to My Closet and replaces its filters and sort. */
export function useOpenCloset() {
  const router = useRouter();
  return useCallback(
    (filters: PieceFilters, sort: PieceSort = 'newest') => {
      const query: ClosetQuery = { filters, sort, requestId: Date.now() };
      router.dismissTo({ pathname: '/', params: { query: JSON.stringify(query) } });
    },
    [router],
  );
}
