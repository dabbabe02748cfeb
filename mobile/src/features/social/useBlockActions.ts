import { endpoints, type MemberSummary } from '@hemlore/contract';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { useToast } from '../../../components/ui/ToastProvider';
import { useApi } from '../../api/useApi';
import { useRefreshCommunity } from '../../query/useRefreshCommunity';

/** Both actions ask first. They resolve to `false` when the user cancels, and reject when the request fails. */
export function useBlockActions() {
  const api = useApi();
  const confirm = useConfirm();
  const showToast = useToast();
  const refreshCommunity = useRefreshCommunity();

  async function setBlocked(member: MemberSummary, isBlocked: boolean): Promise<boolean> {
    await api.request(isBlocked ? endpoints.blockMember : endpoints.unblockMember, { params: { userId: member.id } });
    showToast({ message: `${isBlocked ? 'Blocked' : 'Unblocked'} @${member.handle}.` });
    void refreshCommunity();
    return true;
  }

  async function blockMember(member: MemberSummary): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Block @${member.handle}?`,
      message:
        'You’ll stop following each other, and neither of you will see the other’s profile, pieces or archive entries. They won’t be told.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    return isConfirmed && setBlocked(member, true);
  }

  async function unblockMember(member: MemberSummary): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Unblock @${member.handle}?`,
      message: 'They’ll be able to see your public closet and follow you again.',
      confirmLabel: 'Unblock',
    });
    return isConfirmed && setBlocked(member, false);
  }

  return { blockMember, unblockMember };
}
