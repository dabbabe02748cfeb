import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../src/styles/layout';
import { HAS_NATIVE_ANIMATION_DRIVER, useDurationMs } from '../../src/styles/motion';
import { GUTTER, HEADER_HEIGHT, MIN_TOUCH_TARGET, spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Typography } from './Typography';

const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' } as const;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress: () => unknown };
}

/** Appears below the screen header. Only its action receives touches, so it never blocks the content under it. */
export function Toast({ message, tone = 'success', action }: ToastOptions) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const duration = useDurationMs('fade');
  const [translateY] = useState(() => new Animated.Value(-spacing.lg));

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration, useNativeDriver: HAS_NATIVE_ANIMATION_DRIVER }).start();
  }, [translateY, duration]);

  return (
    <View style={[styles.container, { top: top + HEADER_HEIGHT }]}>
      <Animated.View
        pointerEvents="box-none"
        style={[styles.toast, tone === 'error' && styles.error, { transform: [{ translateY }] }]}
      >
        <View style={[layout.row, styles.message]}>
          <Icon name={TONE_ICONS[tone]} colour="onAccent" />
          <Typography role="alert" variant="secondary" colour="onAccent" style={layout.shrink}>
            {message}
          </Typography>
        </View>
        {action && (
          <PressableScale onPress={() => action.onPress()} style={[layout.centre, styles.action]}>
            <Typography variant="secondaryStrong" colour="onAccent" style={styles.actionLabel}>
              {action.label}
            </Typography>
          </PressableScale>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii, surfaces }) => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...surfaces.floating,
    flexDirection: 'row',
    flexShrink: 1,
    maxWidth: 420,
    borderRadius: radii.lg,
    backgroundColor: colours.textPrimary,
  },
  error: { backgroundColor: colours.error },
  message: { flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: 14, pointerEvents: 'none' },
  action: { minWidth: MIN_TOUCH_TARGET, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
