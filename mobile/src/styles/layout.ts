import { StyleSheet } from 'react-native';
import { GUTTER, MAX_CONTENT_WIDTH, spacing } from './tokens';

export const layout = StyleSheet.create({
  // Without `minWidth`, text in a browser stays as wide as its longest word.
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** A chip's touch target extends 2 dp above and below it, so the visible gap is 8 dp on both axes. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  stack: { gap: spacing.md },
  actionStack: { width: '100%', maxWidth: 300, gap: spacing.md },
  /** For controls. In a browser, a tap on selectable text leaves a caret, which is located again on every frame. */
  unselectable: { userSelect: 'none' },
  gutter: { paddingHorizontal: GUTTER },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: GUTTER },
});
