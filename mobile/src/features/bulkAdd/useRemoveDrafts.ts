import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { useRunAction } from '../../../components/ui/useRunAction';
import { formatCount } from '../../format/numbers';
import { useDurableDispatch } from '../../store/hooks';
import { usePhotoStore } from '../../sync/usePhotoStore';
import { draftsRemoved } from './bulkAddSlice';
import type { PieceDraft } from './draftRules';

/** Returns a function that deletes drafts and their stored photos, after confirmation. */
export function useRemoveDrafts() {
  const confirm = useConfirm();
  const runAction = useRunAction();
  const dispatchDurably = useDurableDispatch();
  const { releasePhotos } = usePhotoStore();

  return async (drafts: readonly PieceDraft[]): Promise<void> => {
    const isConfirmed = await confirm({
      title: `Discard ${formatCount(drafts.length, 'draft')}?`,
      message: 'Photos that you took here will be lost. Photos from your library stay in your library.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(() => dispatchDurably(draftsRemoved(drafts.map(({ id }) => id))));
    await releasePhotos(drafts.map(({ photo }) => photo));
  };
}
