import { RefreshControl } from 'react-native';
import { useRefresh } from '../../src/query/useRefresh';
import { useTheme } from '../../src/theme/useTheme';

/** Returns a themed pull-to-refresh control that spins until `onRefresh` settles, or `undefined` without `onRefresh`. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colours } = useTheme();
  const { isRefreshing, refresh } = useRefresh(async () => onRefresh?.());
  if (!onRefresh) return undefined;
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
