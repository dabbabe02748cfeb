import type { MemberListItem, Page } from '@hemlore/contract';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../query/queryKeys';

function isMemberListItem(data: unknown): data is MemberListItem {
  return typeof data === 'object' && data !== null && 'isFollowing' in data;
}

function isPagedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Sets a member's follow state in every cached profile and list that contains the member. */
export function setCachedFollowState(queryClient: QueryClient, memberId: string, isFollowing: boolean): void {
  const isOutdated = (item: unknown): item is MemberListItem =>
    isMemberListItem(item) && item.id === memberId && item.isFollowing !== isFollowing;
  const updateItem = (item: unknown) =>
    isOutdated(item) ? { ...item, isFollowing, followerCount: item.followerCount + (isFollowing ? 1 : -1) } : item;

  // Returning `undefined` skips a query; returning its data would mark it as fresh.
  queryClient.setQueriesData({ queryKey: queryKeys.community }, (data: unknown) => {
    if (isOutdated(data)) return updateItem(data);
    if (!isPagedData(data) || !data.pages.some((page) => page.items.some(isOutdated))) return undefined;
    return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })) };
  });
}
