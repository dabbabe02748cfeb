export { RecoveryScreen as ErrorBoundary } from '../src/features/recovery/RecoveryScreen';
export { RootNavigator as default } from '../src/navigation/RootNavigator';

/** Puts the tabs under a deep-linked screen, so that the system back action stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };
