import { useQueryClient, type InfiniteData, type Query, type QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A refetch requests every loaded page and can shift the rows under the scroll position. */
const MULTI_PAGE_STALE_TIME_MS = 5 * 60_000;

function shouldRefetch({ state }: Query): boolean {
  const pageCount = (state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 1;
  return pageCount === 1 || Date.now() - state.dataUpdatedAt > MULTI_PAGE_STALE_TIME_MS;
}

/** Refetches the active queries under `queryKey`, which must have a stable identity, whenever the screen gains focus. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      // The timer lets the screen paint before the requests start.
      const timer = setTimeout(() => {
        void queryClient.refetchQueries(
          { queryKey, type: 'active', predicate: shouldRefetch },
          { cancelRefetch: false },
        );
      }, 0);
      return () => clearTimeout(timer);
    }, [queryClient, queryKey]),
  );
}
