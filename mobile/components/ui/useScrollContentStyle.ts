import type { StyleProp, ViewStyle } from 'react-native';
import { useBottomInset } from '../../src/navigation/useBottomInset';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/tokens';

/** Returns the `contentContainerStyle` of a scrolling screen. A footer applies the bottom inset itself. */
export function useScrollContentStyle(hasFooter: boolean): StyleProp<ViewStyle> {
  const bottomInset = useBottomInset();
  return [layout.column, { flexGrow: 1, gap: spacing.lg, paddingBottom: hasFooter ? spacing.xxl : bottomInset }];
}
