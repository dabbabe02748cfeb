import { endpoints, type ArchiveEntry } from '@hemlore/contract';
import { useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { IconButton } from '../../../components/ui/IconButton';
import { useErrorToast, useToast } from '../../../components/ui/ToastProvider';
import { hasErrorCode } from '../../api/apiError';
import { useApi } from '../../api/useApi';
import { goBack } from '../../navigation/goBack';
import { queryKeys } from '../../query/queryKeys';
import { useSyncCloset } from '../../sync/useCloset';

export function EntryOwnerActions({ entry }: { entry: ArchiveEntry }) {
  const api = useApi();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const syncCloset = useSyncCloset();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function deleteEntry() {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: `It leaves the archive and every Wishlist for good.${entry.sourcePieceId ? ' The piece stays in your closet.' : ''}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await api.request(endpoints.deleteArchiveEntry, { params: { id: entry.id } });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) return showErrorToast(error);
    }
    if (navigation.isFocused()) goBack();
    showToast({ message: 'Entry deleted.' });
    void queryClient.invalidateQueries({ queryKey: queryKeys.community });
    void syncCloset();
  }

  return (
    <>
      <IconButton icon="create-outline" label="Edit entry" onPress={() => router.push(`/entries/${entry.id}/edit`)} />
      <IconButton icon="trash-outline" label="Delete entry" onPress={deleteEntry} />
    </>
  );
}
