import { useQueryClient } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { createRetryAction } from '../../../components/ui/createRetryAction';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { StatusView } from '../../../components/ui/StatusView';
import { usePlatformServices } from '../../platform/usePlatformServices';
import { queryKeys } from '../../query/queryKeys';

/** The fallback of an error boundary. It reports `error` to the crash reporter. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const queryClient = useQueryClient();
  const { crashReporter } = usePlatformServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  function retryRender() {
    // A cached response that caused the error would cause it again.
    queryClient.removeQueries({ queryKey: queryKeys.community, type: 'inactive' });
    return retry();
  }

  return (
    <ScrollScreen leading={router.canGoBack() ? 'back' : 'none'}>
      <StatusView
        icon="cut-outline"
        title="We’ve hit a snag"
        message="This screen stopped working. Everything you’ve saved is safe."
        action={createRetryAction(retryRender)}
      />
    </ScrollScreen>
  );
}
