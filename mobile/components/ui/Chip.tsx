import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET, spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

const CHIP_HEIGHT = 40;

interface ChipProps {
  label: string;
  /** Without it, the chip is a static tag. */
  onPress?: () => unknown;
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
  /** Set when the parent fixes the width, so that the label and the tick may use all of it. */
  hasFixedWidth?: boolean;
  'aria-label'?: string;
}

export const Chip = memo(function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  role = 'button',
  disabled,
  hasFixedWidth,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const styles = useStyles();
  const colour = isSelected ? 'onAccent' : 'textPrimary';
  const leadingIcon = isSelected ? 'checkmark' : icon;
  const content = (
    <View style={[styles.chip, hasFixedWidth && styles.fixedWidth, isSelected && styles.selected]}>
      {leadingIcon && <Icon name={leadingIcon} size={16} colour={colour} />}
      <Typography variant="label" colour={colour} numberOfLines={1} style={layout.shrink}>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={16} colour={colour} />}
    </View>
  );
  if (!onPress) return <View style={styles.target}>{content}</View>;

  const stateProps =
    role === 'button'
      ? { 'aria-pressed': isSelected, accessibilityState: { selected: isSelected } }
      : { 'aria-checked': isSelected ?? false };
  return (
    <PressableScale
      role={role}
      aria-label={accessibleName}
      {...stateProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      {content}
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colours, radii, surfaces }) => ({
  target: { maxWidth: '100%', paddingVertical: (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2 },
  chip: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  fixedWidth: { paddingHorizontal: 0 },
  selected: { backgroundColor: colours.accent, borderColor: colours.accent },
  disabled: { opacity: DISABLED_OPACITY },
}));
