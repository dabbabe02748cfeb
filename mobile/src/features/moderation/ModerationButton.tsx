import { endpoints, type ModerationAction } from '@hemlore/contract';
import { Button } from '../../../components/ui/Button';
import { useToast } from '../../../components/ui/ToastProvider';
import { useApi } from '../../api/useApi';
import { useRefreshCommunity } from '../../query/useRefreshCommunity';
import { layout } from '../../styles/layout';

const ACTION_DEFINITIONS = {
  hide: {
    endpoint: endpoints.hideReportTarget,
    buttonProps: { label: 'Hide', icon: 'eye-off-outline', variant: 'danger' },
    successMessage: 'Hidden from other members.',
  },
  dismiss: {
    endpoint: endpoints.dismissReports,
    buttonProps: { label: 'Dismiss', icon: 'checkmark', variant: 'recessed' },
    successMessage: 'Dismissed.',
  },
  restore: {
    endpoint: endpoints.restoreReportTarget,
    buttonProps: { label: 'Restore', icon: 'eye-outline', variant: 'tonal' },
    successMessage: 'Restored.',
  },
} as const;

export function ModerationButton({ reportId, action }: { reportId: string; action: ModerationAction }) {
  const api = useApi();
  const showToast = useToast();
  const refreshCommunity = useRefreshCommunity();
  const { endpoint, buttonProps, successMessage } = ACTION_DEFINITIONS[action];

  async function applyAction() {
    // A refusal can mean that another moderator acted first, so the queue refreshes on failure too.
    await api.request(endpoint, { params: { id: reportId } }).finally(refreshCommunity);
    showToast({ message: successMessage });
  }

  return <Button {...buttonProps} style={layout.fill} onPress={applyAction} />;
}
