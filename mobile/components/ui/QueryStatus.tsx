import type { ReactNode } from 'react';
import { hasErrorCode } from '../../src/api/apiError';
import { getErrorMessage } from '../../src/api/errorMessages';
import { useIsOnline } from '../../src/sync/useIsOnline';
import { createRetryAction } from './createRetryAction';
import { OfflineStatus } from './OfflineStatus';
import { StatusView, type StatusViewProps } from './StatusView';

export const DEFAULT_NOT_FOUND: StatusViewProps = {
  icon: 'eye-off-outline',
  title: 'This isn’t available',
  message: 'It may have been removed or made private.',
};

interface QueryStatusProps {
  error: unknown;
  onRetry: () => unknown;
  skeleton: ReactNode;
  notFound?: StatusViewProps;
}

/** Renders the state of a query that has no data: not found, offline, failed or loading. */
export function QueryStatus({ error, onRetry, skeleton, notFound = DEFAULT_NOT_FOUND }: QueryStatusProps) {
  const isOnline = useIsOnline();
  if (hasErrorCode(error, 'not_found')) return <StatusView {...notFound} />;
  if (!isOnline || hasErrorCode(error, 'offline')) return <OfflineStatus onRetry={onRetry} />;
  if (!error) return skeleton;
  return (
    <StatusView
      icon="alert-circle-outline"
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={createRetryAction(onRetry)}
    />
  );
}
