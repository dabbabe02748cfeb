import { View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../src/styles/layout';
import type { ForegroundColour } from '../../src/styles/themes';
import { spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const BADGE_SIZE = 28;

export interface BadgeProps {
  label?: string | null;
  icon?: IconName;
  colour?: ForegroundColour;
  variant?: 'surface' | 'tonal';
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, variant = 'surface', colour, style }: BadgeProps) {
  const styles = useStyles();
  const contentColour = colour ?? (variant === 'tonal' ? 'accent' : 'textPrimary');
  return (
    <View style={[styles.badge, styles[variant], label ? styles.labelled : null, style]}>
      {icon && <Icon name={icon} size={16} colour={contentColour} />}
      {label ? (
        <Typography
          variant="captionStrong"
          colour={contentColour}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={layout.shrink}
        >
          {label}
        </Typography>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: BADGE_SIZE,
    maxWidth: '100%',
    minHeight: BADGE_SIZE,
    borderRadius: radii.md,
  },
  labelled: { paddingHorizontal: spacing.sm },
  surface: { backgroundColor: colours.surface },
  tonal: { backgroundColor: colours.accentContainer },
}));
