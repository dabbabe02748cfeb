import { ERROR_MESSAGES } from '../../src/api/errorMessages';
import { createRetryAction } from './createRetryAction';
import { Notice } from './Notice';
import { StatusView } from './StatusView';

export function OfflineStatus({ onRetry }: { onRetry?: () => unknown }) {
  return (
    <StatusView
      icon="cloud-offline-outline"
      title={ERROR_MESSAGES.offline}
      message="This will be ready as soon as you reconnect."
      action={onRetry && createRetryAction(onRetry)}
    />
  );
}

/** Accompanies content that is still available offline. */
export function OfflineNotice() {
  return <Notice icon="cloud-offline-outline" message={ERROR_MESSAGES.offline} />;
}
