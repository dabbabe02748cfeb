import { memo } from 'react';
import { View } from 'react-native';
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
}

export const Badge = memo(function Badge({
  label,
  icon,
  variant = 'surface',
  colour = variant === 'tonal' ? 'accent' : 'textPrimary',
}: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, styles[variant], label ? styles.labelled : null]}>
        {icon && <Icon name={icon} size={16} colour={colour} />}
        {label ? (
          <Typography
            variant="captionStrong"
            colour={colour}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={layout.shrink}
          >
            {label}
          </Typography>
        ) : null}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colours, radii }) => ({
  // The row container keeps the badge at its content width without overriding the parent's cross-axis alignment.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    borderRadius: radii.md,
  },
  labelled: { paddingHorizontal: spacing.sm },
  surface: { backgroundColor: colours.surface },
  tonal: { backgroundColor: colours.accentContainer },
}));
