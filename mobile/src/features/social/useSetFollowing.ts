import { endpoints, type MemberSummary } from '@hemlore/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../../components/ui/ToastProvider';
import { getErrorMessage } from '../../api/errorMessages';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { setCachedFollowState } from './followCache';

const MUTATION_KEY = ['follow'];

interface FollowChange {
  member: MemberSummary;
  isFollowing: boolean;
}

/** Returns a function that follows or unfollows optimistically. Requests run in the order of the calls. */
export function useSetFollowing(): (change: FollowChange) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { mutate } = useMutation<unknown, Error, FollowChange>({
    mutationKey: MUTATION_KEY,
    scope: { id: 'follow' },
    mutationFn: ({ member, isFollowing }) =>
      isFollowing
        ? api.request(endpoints.followMember, { body: { followeeId: member.id } })
        : api.request(endpoints.unfollowMember, { params: { followeeId: member.id } }),
    onMutate: ({ member, isFollowing }) => setCachedFollowState(queryClient, member.id, isFollowing),
    onSuccess: (_response, { member, isFollowing }) => {
      if (isFollowing) return;
      const action = { label: 'Undo', onPress: () => mutate({ member, isFollowing: true }) };
      showToast({ message: `Unfollowed @${member.handle}`, tone: 'info', action });
    },
    onError: (error, { member, isFollowing }) => {
      setCachedFollowState(queryClient, member.id, !isFollowing);
      void queryClient.invalidateQueries({ queryKey: queryKeys.community });
      showToast({ message: getErrorMessage(error), tone: 'error' });
    },
    onSettled: () => {
      // A refetch would overwrite the optimistic state of a change that is still pending.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
      // Discover is not refetched: a new ranking would move the card that the user just pressed.
      for (const queryKey of [queryKeys.feed, queryKeys.profiles, queryKeys.account]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });

  return mutate;
}
