import { endpoints } from '@hemlore/contract';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useApi } from '../../api/useApi';
import type { FollowDirection } from '../../navigation/openScreens';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';
import { renderMemberRow } from '../social/MemberRow';

const LIST_DEFINITIONS = {
  followers: {
    endpoint: endpoints.listFollowers,
    title: 'Followers',
    emptyTitle: 'No followers yet',
    getEmptyMessage: (handle: string) => `People who follow @${handle} appear here.`,
  },
  following: {
    endpoint: endpoints.listFollowing,
    title: 'Following',
    emptyTitle: 'Not following anyone yet',
    getEmptyMessage: (handle: string) => `People that @${handle} follows appear here.`,
  },
};

export function FollowListScreen({ handle, direction }: { handle: string; direction: FollowDirection }) {
  const api = useApi();
  const { endpoint, title, emptyTitle, getEmptyMessage } = LIST_DEFINITIONS[direction];
  const query = usePagedQuery({
    queryKey: [...queryKeys.profile(handle), direction],
    fetchPage: ({ cursor, signal }) => api.request(endpoint, { params: { handle }, query: { cursor } }, { signal }),
    staleTime: 0,
  });

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={`@${handle}`} />
      <PagedList
        query={query}
        renderItem={renderMemberRow}
        empty={{ icon: 'people-outline', title: emptyTitle, message: getEmptyMessage(handle) }}
      />
    </Screen>
  );
}
