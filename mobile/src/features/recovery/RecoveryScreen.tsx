import { useRouter, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { StatusView } from '../../../components/ui/StatusView';
import { usePlatformServices } from '../../platform/usePlatformServices';

/** The fallback of an error boundary. It reports `error` to the crash reporter. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps) {
  const router = useRouter();
  const { crashReporter } = usePlatformServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <ScrollScreen leading={router.canGoBack() ? 'back' : 'none'}>
      <StatusView
        icon="cut-outline"
        title="We’ve hit a snag"
        message="This screen stopped working. Everything you’ve saved is safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
      />
    </ScrollScreen>
  );
}
