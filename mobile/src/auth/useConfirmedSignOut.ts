import { useConfirm } from '../../components/ui/ConfirmProvider';
import { formatCount } from '../format/numbers';
import { selectUnsentChangeCount } from '../sync/syncStatus';
import { useDataClient } from '../sync/useDataClient';

/** Returns a function that signs out, after asking if that would lose changes. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { store, session } = useDataClient();
  const confirm = useConfirm();

  return async () => {
    const changeCount = selectUnsentChangeCount(store.getState());
    const isConfirmed =
      changeCount === 0 ||
      (await confirm({
        title: 'Sign out and lose changes?',
        message: `${formatCount(changeCount, 'change is', 'changes are')} only on this phone and will be lost if you sign out now.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) await session.signOut();
  };
}
