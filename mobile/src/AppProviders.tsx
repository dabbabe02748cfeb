import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../components/ui/ConfirmProvider';
import { ToastProvider } from '../components/ui/ToastProvider';
import type { PlatformServices } from './platform/platformServices';
import { layout } from './styles/layout';
import { DataProvider } from './sync/DataProvider';
import { ActiveThemeProvider } from './theme/ActiveThemeProvider';

export interface AppProps {
  platformServices: PlatformServices;
  apiUrl: string;
}

export function AppProviders({ platformServices, apiUrl, children }: PropsWithChildren<AppProps>) {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <DataProvider platformServices={platformServices} apiUrl={apiUrl}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ActiveThemeProvider>
              <ToastProvider onUnexpectedError={platformServices.crashReporter.recordError}>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ToastProvider>
            </ActiveThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </DataProvider>
    </GestureHandlerRootView>
  );
}
