import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { PlatformServices } from './platform/platformServices';

/** Starts the app. The splash screen stays until the stored session has been restored. */
export function registerApp(apiUrl: string, platformServices: PlatformServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App platformServices={platformServices} apiUrl={apiUrl} />);
}
