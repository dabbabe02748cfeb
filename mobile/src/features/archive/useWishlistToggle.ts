import { endpoints, type ArchiveEntry } from '@hemlore/contract';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useErrorToast, useToast } from '../../../components/ui/ToastProvider';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { updateCachedRecords } from '../../query/updateCachedRecords';

type WishlistChange = Pick<ArchiveEntry, 'id' | 'isSaved'>;

const getMutationKey = (entryId: string) => ['wishlist', entryId];

function updateCachedEntries(queryClient: QueryClient, { id, isSaved }: WishlistChange): void {
  updateCachedRecords(
    queryClient,
    (value): value is ArchiveEntry => 'saveCount' in value && 'id' in value && value.id === id,
    (entry) => ({ ...entry, isSaved, saveCount: entry.saveCount + Number(isSaved) - Number(entry.isSaved) }),
  );
}

/** Saves or removes `entry`. Every cached list shows the change at once, and reverts if the request fails. */
export function useWishlistToggle({ id, isSaved, saveCount }: ArchiveEntry) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const { mutate } = useMutation({
    mutationKey: getMutationKey(id),
    // Requests that share a scope run in order, so the last tap wins.
    scope: { id: 'wishlist' },
    mutationFn: (change: WishlistChange) =>
      api.request(change.isSaved ? endpoints.addWishlistItem : endpoints.removeWishlistItem, {
        params: { archiveEntryId: change.id },
      }),
    onMutate: (change) => updateCachedEntries(queryClient, change),
    onSuccess(_response, change) {
      // A read that overlapped the request, finished or not, may predate the change.
      const isSuperseded = queryClient.isMutating({ mutationKey: getMutationKey(change.id) }) > 1;
      if (!isSuperseded) updateCachedEntries(queryClient, change);
      void queryClient.invalidateQueries({ queryKey: queryKeys.community, fetchStatus: 'fetching' });
      if (change.isSaved) void queryClient.invalidateQueries({ queryKey: queryKeys.wishlist });
    },
    onError(error, change) {
      updateCachedEntries(queryClient, { ...change, isSaved: !change.isSaved });
      void queryClient.invalidateQueries({ queryKey: queryKeys.community });
      showErrorToast(error);
    },
  });

  function toggle() {
    mutate({ id, isSaved: !isSaved });
    if (isSaved) {
      showToast({
        message: 'Removed from your Wishlist.',
        action: { label: 'Undo', onPress: () => mutate({ id, isSaved }) },
      });
    }
  }

  return { isSaved, saveCount, toggle };
}
