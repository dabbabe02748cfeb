import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../src/theme/useTheme';

/** Returns a themed pull-to-refresh control that spins until `onRefresh` settles, or `undefined` without `onRefresh`. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colours } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refresh = () => {
    setIsRefreshing(true);
    return Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colours.accent}
      colors={[colours.accent]}
      progressBackgroundColor={colours.surface}
    />
  );
}
