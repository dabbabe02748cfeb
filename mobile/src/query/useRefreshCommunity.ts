import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from './queryKeys';

/** Returns a function to call after a block or a moderation action changes what the user may see. */
export function useRefreshCommunity(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    // An inactive query would show its outdated content the next time that its screen opens.
    queryClient.removeQueries({ queryKey: queryKeys.community, type: 'inactive' });
    void queryClient.invalidateQueries({ queryKey: queryKeys.account });
    return queryClient.invalidateQueries({ queryKey: queryKeys.community });
  };
}
