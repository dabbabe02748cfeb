import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../../src/styles/layout';
import type { ForegroundColour } from '../../src/styles/themes';
import { DISABLED_OPACITY, FIELD_HEIGHT, MIN_TOUCH_TARGET, spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Spinner } from './Spinner';
import { Typography } from './Typography';
import { useAsyncAction } from './useAsyncAction';

const SMALL_HEIGHT = 38;

const LABEL_COLOURS = {
  primary: 'onAccent',
  tonal: 'accent',
  recessed: 'textPrimary',
  danger: 'onAccent',
  text: 'accent',
} satisfies Record<string, ForegroundColour>;

export interface ButtonAction {
  label: string;
  /** When it returns a promise, the button is busy until the promise settles and shows a rejection as a toast. */
  onPress: () => unknown;
  icon?: IconName;
}

export interface ButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLOURS;
  size?: 'small' | 'medium' | 'large';
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  disabled = false,
  style,
  'aria-label': accessibleName = label,
}: ButtonProps) {
  const styles = useStyles();
  const { runAction, isRunning } = useAsyncAction(onPress);
  const hasSpinner = isBusy || isRunning;
  const isSmall = size === 'small';
  const colour = LABEL_COLOURS[variant];

  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={hasSpinner}
      disabled={disabled || hasSpinner}
      hitSlop={isSmall ? (MIN_TOUCH_TARGET - SMALL_HEIGHT) / 2 : undefined}
      onPress={() => runAction()}
      style={[styles.button, styles[size], styles[variant], disabled && styles.disabled, style]}
    >
      <View style={[styles.content, hasSpinner && styles.transparent]}>
        {icon && <Icon name={icon} size={isSmall ? 16 : 20} colour={colour} />}
        <Typography
          variant={isSmall ? 'secondaryStrong' : 'strong'}
          colour={colour}
          align="center"
          style={layout.shrink}
        >
          {label}
        </Typography>
      </View>
      {hasSpinner && <Spinner colour={colour} style={StyleSheet.absoluteFill} />}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colours, radii, surfaces }) => ({
  button: { justifyContent: 'center', borderRadius: radii.lg, paddingVertical: spacing.xs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: 14, borderRadius: radii.md },
  medium: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 14 },
  large: { minHeight: FIELD_HEIGHT, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colours.accent },
  tonal: { backgroundColor: colours.accentContainer },
  recessed: { ...surfaces.recessed, paddingHorizontal: spacing.md },
  danger: { backgroundColor: colours.error },
  text: { paddingHorizontal: spacing.sm },
  disabled: { opacity: DISABLED_OPACITY },
  transparent: { opacity: 0 },
}));
