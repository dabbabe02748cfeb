import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, tabBarMetrics } from '../styles/tokens';

/** Returns the bottom padding that keeps scrolling content clear of the home indicator and the floating tab bar. */
export function useBottomInset(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isInsideTabs ? tabBarMetrics.reservedHeight : spacing.xxl);
}
