import type { Page } from '@hemlore/contract';
import { keepPreviousData, useInfiniteQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

interface PagedQueryOptions<PageData> {
  queryKey: QueryKey;
  fetchPage(request: { cursor: string | undefined; signal: AbortSignal }): Promise<PageData>;
  enabled?: boolean;
  /** Shows the items of the previous `queryKey` while the next loads. */
  keepPreviousItems?: boolean;
  staleTime?: number;
}

export interface PagedQuery<Item, PageData = Page<Item>> {
  items: Item[];
  firstPage: PageData | undefined;
  isLoading: boolean;
  error: Error | null;
  /** True while `items` belong to the previous `queryKey`. */
  isPlaceholder: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): void;
  refresh(): Promise<unknown>;
}

/** Reads a keyset-paged list as one array. */
export function usePagedQuery<PageData extends Page<unknown>>({
  fetchPage,
  keepPreviousItems,
  ...queryOptions
}: PagedQueryOptions<PageData>): PagedQuery<PageData['items'][number], PageData> {
  const query = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: PageData) => page.nextCursor,
    placeholderData: keepPreviousItems ? keepPreviousData : undefined,
  });
  const queryClient = useQueryClient();
  const { data, hasNextPage, fetchNextPage, refetch } = query;

  async function requestNextPage() {
    if (!hasNextPage) return;
    // Reading `query.isRefetching` would re-render the list twice for every background refetch.
    const state = queryClient.getQueryState(queryOptions.queryKey);
    const isRefetching = state?.fetchStatus === 'fetching' && !state.fetchMeta?.fetchMore;
    // During a refetch the first call only joins that refetch, and a list does not report its end a second time.
    if (isRefetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
    firstPage: data?.pages[0],
    isLoading: query.isLoading,
    error: query.error,
    isPlaceholder: query.isPlaceholderData,
    hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: requestNextPage,
    refresh: () => refetch(),
  };
}
