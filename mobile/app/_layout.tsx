import { RecoveryScreen } from '../src/features/recovery/RecoveryScreen';

export { RootNavigator as default } from '../src/navigation/RootNavigator';
export { RecoveryScreen as ErrorBoundary };

export const unstable_settings = {
  // Puts the tabs under a deep-linked screen, so that the system back action stays in the app.
  anchor: '(tabs)',
  // Confines a render error to its screen, so that the tab bar and the history remain usable.
  screenErrorBoundary: RecoveryScreen,
};
