import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '../api/apiError';
import { queryKeys } from './queryKeys';

/** Excludes the query that returned 404, whose refetch would repeat the effect indefinitely. */
const hasSucceeded = ({ state }: Query) => state.status === 'success';

/** When `error` shows that a record was hidden, deleted or made private, refreshes the cached lists that may hold it. */
export function useRefreshOnNotFound(error: unknown): void {
  const queryClient = useQueryClient();
  const isNotFound = hasErrorCode(error, 'not_found');
  useEffect(() => {
    if (isNotFound) void queryClient.invalidateQueries({ queryKey: queryKeys.community, predicate: hasSucceeded });
  }, [isNotFound, queryClient]);
}
