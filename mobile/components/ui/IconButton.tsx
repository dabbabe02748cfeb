import { layout } from '../../src/styles/layout';
import type { ForegroundColour } from '../../src/styles/themes';
import { DISABLED_OPACITY, MIN_TOUCH_TARGET } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: 'recessed' | 'primary' | 'plain' | 'badge';
  colour?: ForegroundColour;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'recessed', colour, disabled }: IconButtonProps) {
  const styles = useStyles();
  const iconColour = colour ?? (variant === 'primary' ? 'onAccent' : 'textPrimary');
  const hasBackground = variant === 'recessed' || variant === 'primary';
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[layout.centre, styles.target, hasBackground && styles[variant], disabled && styles.disabled]}
    >
      {variant === 'badge' ? (
        <Badge icon={icon} colour={iconColour} style={styles.badge} />
      ) : (
        <Icon name={icon} size={22} colour={iconColour} />
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colours, surfaces }) => ({
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  recessed: { ...surfaces.recessed, borderRadius: MIN_TOUCH_TARGET / 2 },
  primary: { backgroundColor: colours.accent, borderRadius: MIN_TOUCH_TARGET / 2 },
  badge: { alignSelf: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
}));
