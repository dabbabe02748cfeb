import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../src/styles/layout';
import { BORDER_WIDTH, spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';

/** A bar for the main action, at the bottom edge of a stack screen. */
export function ScreenFooter({ children, onLayout }: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom: bottom }]}>
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  footer: { borderTopWidth: BORDER_WIDTH, borderTopColor: colours.outline, backgroundColor: colours.surface },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
}));
