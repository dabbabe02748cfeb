import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../src/navigation/goBack';
import { layout } from '../../src/styles/layout';
import { HEADER_HEIGHT, spacing } from '../../src/styles/tokens';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  leading?: keyof typeof LEADING_BUTTONS | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
  /** Spans the window instead of the centred content column. */
  isWide?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions,
  isWide,
}: ScreenHeaderProps) {
  return (
    <View style={[isWide ? layout.gutter : layout.column, styles.header]}>
      {leading !== 'none' && <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress ?? goBack} />}
      <View style={layout.fill}>
        {title ? (
          <Typography role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Typography>
        ) : null}
        {subtitle ? (
          <Typography variant="caption" colour="textSubtle" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {actions ? <View style={layout.row}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: HEADER_HEIGHT,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
