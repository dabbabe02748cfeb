import { endpoints, type MemberListItem, type MemberSummary } from '@hemlore/contract';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useErrorToast, useToast } from '../../../components/ui/ToastProvider';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { updateCachedRecords } from '../../query/updateCachedRecords';

const MUTATION_KEY = ['follow'];

interface FollowChange {
  member: MemberSummary;
  isFollowing: boolean;
}

/** Updates every cached profile and list item of `member`. A record that already has the state is unchanged. */
function applyFollowChange(queryClient: QueryClient, { member, isFollowing }: FollowChange): void {
  updateCachedRecords(
    queryClient,
    (value: Partial<MemberListItem>): value is MemberListItem =>
      value.id === member.id && value.isFollowing === !isFollowing,
    (item) => ({ ...item, isFollowing, followerCount: item.followerCount + (isFollowing ? 1 : -1) }),
  );
}

function countPendingChanges(queryClient: QueryClient, memberId: string): number {
  return queryClient.isMutating({
    mutationKey: MUTATION_KEY,
    predicate: ({ state }) => (state.variables as FollowChange).member.id === memberId,
  });
}

/** Returns a function that follows or unfollows optimistically. Requests run in the order of the calls. */
export function useSetFollowing(): (change: FollowChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const { mutate } = useMutation<unknown, Error, FollowChange>({
    mutationKey: MUTATION_KEY,
    scope: { id: 'follow' },
    mutationFn: ({ member, isFollowing }) =>
      isFollowing
        ? api.request(endpoints.followMember, { body: { followeeId: member.id } })
        : api.request(endpoints.unfollowMember, { params: { followeeId: member.id } }),
    onMutate: (change) => applyFollowChange(queryClient, change),
    onSuccess: (_response, { member, isFollowing }) => {
      if (countPendingChanges(queryClient, member.id) > 1) return;
      // A refetch that started before the commit can have overwritten the optimistic state.
      applyFollowChange(queryClient, { member, isFollowing });
      if (isFollowing) return;
      const action = { label: 'Undo', onPress: () => mutate({ member, isFollowing: true }) };
      showToast({ message: `Unfollowed @${member.handle}.`, tone: 'info', action });
    },
    onError: (error, { member, isFollowing }) => {
      applyFollowChange(queryClient, { member, isFollowing: !isFollowing });
      void queryClient.invalidateQueries({ queryKey: queryKeys.community });
      showErrorToast(error);
    },
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
      // An idle Discover list is not refetched, because a new ranking would move the card that the user just pressed.
      void queryClient.invalidateQueries({ queryKey: queryKeys.community, fetchStatus: 'fetching' });
      for (const queryKey of [queryKeys.feed, queryKeys.profiles, queryKeys.account]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });

  return mutate;
}
