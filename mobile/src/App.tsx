import { ExpoRoot } from 'expo-router';
import { AppProviders, type AppProps } from './AppProviders';

const routeContext = require.context('../app');

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
