import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { StatusView } from '../../../components/ui/StatusView';
import { usePlatformServices } from '../../platform/usePlatformServices';

interface RecoveryScreenProps extends ErrorBoundaryProps {
  hasBackButton?: boolean;
}

/** The fallback of an error boundary. It reports `error` to the crash reporter. */
export function RecoveryScreen({ error, retry, hasBackButton }: RecoveryScreenProps) {
  const { crashReporter } = usePlatformServices();

  useEffect(() => {
    hideSplashScreen();
    crashReporter.recordError(error);
  }, [crashReporter, error]);

  return (
    <ScrollScreen leading={hasBackButton ? 'back' : 'none'}>
      <StatusView
        icon="cut-outline"
        title="We’ve hit a snag"
        message="This screen stopped working. Everything you’ve saved is safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
      />
    </ScrollScreen>
  );
}
