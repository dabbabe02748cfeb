import type { Page } from '@hemlore/contract';
import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/apiError';
import { queryKeys } from '../../query/queryKeys';
import { useRefreshOnNotFound } from '../../query/useRefreshOnNotFound';
import { useProfile } from './useProfile';

/** Reads a member's piece or outfit together with its owner, starting from the profile's cached list. */
export function usePublicItem<Item extends { id: string; ownerId: string }>(
  handle: string,
  tab: 'pieces' | 'outfits',
  itemId: string,
  fetchItem: (signal: AbortSignal) => Promise<Item>,
) {
  const queryClient = useQueryClient();
  const { data: profile } = useProfile(handle);
  const { data, error, refetch } = useQuery({
    queryKey: [...queryKeys.profile(handle), 'item', tab, itemId],
    queryFn: ({ signal }) => fetchItem(signal),
    staleTime: 0,
  });
  useRefreshOnNotFound(error);

  const findCachedItem = () =>
    queryClient
      .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [...queryKeys.profile(handle), tab] })
      .flatMap(([, list]) => list?.pages ?? [])
      .flatMap((page) => page.items)
      .find(({ id }) => id === itemId);
  const item = hasErrorCode(error, 'not_found') ? undefined : (data ?? findCachedItem());

  // `handle` comes from the route, so a link can pair an item with a member who does not own it.
  return { item, owner: profile?.id === item?.ownerId ? profile : undefined, error, retry: () => refetch() };
}
