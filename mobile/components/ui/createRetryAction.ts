import type { ButtonAction } from './Button';

export function createRetryAction(onRetry: () => unknown): ButtonAction {
  return { label: 'Try again', icon: 'refresh', onPress: onRetry };
}
