import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useDurationMs } from '../../src/styles/motion';
import { BORDER_WIDTH, DISABLED_OPACITY } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { createSpaceKeyProps } from './createSpaceKeyProps';
import type { IconName } from './Icon';
import { RowContent, rowStyle } from './RowContent';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 30;
const THUMB_SIZE = 22;

interface ToggleProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => unknown;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
}

export function Toggle({ label, value, onValueChange, description, icon, disabled }: ToggleProps) {
  const styles = useStyles();
  const transitionDuration = useDurationMs('selection');
  const controlProps = { role: 'switch', disabled, onPress: () => onValueChange(!value) } as const;
  return (
    <Pressable
      {...controlProps}
      {...createSpaceKeyProps(controlProps)}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      style={[rowStyle, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <RowContent title={label} subtitle={description} icon={icon}>
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View
              style={{
                transform: [
                  { translateX: value ? TRACK_WIDTH - TRACK_HEIGHT : 0 },
                  { scale: pressed ? 1.15 : value ? 1 : 0.8 },
                ],
                transitionProperty: 'transform',
                transitionDuration,
              }}
            >
              <View style={[styles.thumb, value && styles.checkedThumb]} />
            </Animated.View>
          </View>
        </RowContent>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  track: {
    alignItems: 'flex-start',
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2 - BORDER_WIDTH,
    borderRadius: TRACK_HEIGHT / 2,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.outline,
    backgroundColor: colours.surfaceRecessed,
  },
  checkedTrack: { borderColor: colours.accent, backgroundColor: colours.accent },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2, backgroundColor: colours.textSubtle },
  checkedThumb: { backgroundColor: colours.onAccent },
  disabled: { opacity: DISABLED_OPACITY },
}));
