import { View } from 'react-native';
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

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'recessed',
  colour = variant === 'primary' ? 'onAccent' : 'textPrimary',
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={disabled && styles.disabled}
    >
      <View
        style={[layout.centre, styles.target, (variant === 'recessed' || variant === 'primary') && styles[variant]]}
      >
        {variant === 'badge' ? <Badge icon={icon} colour={colour} /> : <Icon name={icon} size={22} colour={colour} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colours, surfaces }) => ({
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, borderRadius: MIN_TOUCH_TARGET / 2 },
  recessed: surfaces.recessed,
  primary: { backgroundColor: colours.accent },
  disabled: { opacity: DISABLED_OPACITY },
}));
