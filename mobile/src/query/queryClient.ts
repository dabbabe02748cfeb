import { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../api/apiError';
import { queryKeys } from './queryKeys';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Requests are never paused: offline they fail at once, so that screens can say so.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < 1 && hasErrorCode(error, 'internal_error', 'service_unavailable'),
      },
      mutations: { networkMode: 'always' },
    },
  });
  // The closet never expires, and `applyDelta` already keeps the identity of unchanged records.
  queryClient.setQueryDefaults(queryKeys.closet, { gcTime: Infinity, structuralSharing: false });
  return queryClient;
}
