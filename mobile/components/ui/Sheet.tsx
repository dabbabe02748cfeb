import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../src/styles/layout';
import { durationsMs, GUTTER, MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Dialog, type DialogControlProps } from './Dialog';
import { IconButton } from './IconButton';
import { Typography } from './Typography';
import { useDialogSize } from './useDialogSize';

const MAX_HEIGHT_FRACTION = 0.88;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export type SheetVisibilityProps = Pick<DialogControlProps, 'isVisible' | 'onClose'>;

export interface SheetProps extends DialogControlProps {
  title: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** When false, the sheet takes its maximum height and `children` supply their own scrolling and gutter. */
  isScrollable?: boolean;
  hasCloseButton?: boolean;
}

function SheetPanel({ onClose, title, children, footer, isScrollable = true, hasCloseButton = true }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useDialogSize().height * MAX_HEIGHT_FRACTION;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed) onClose();
      // The offset also resets after a dismissal, because `onClose` may keep the sheet open.
      dragOffset.set(withDelay(isDismissed ? durationsMs.sheet : 0, withTiming(0)));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <Animated.View
        style={[
          styles.panel,
          isScrollable ? { maxHeight } : { height: maxHeight },
          { paddingBottom: insets.bottom },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.dragHandle} />
            <View style={[layout.row, styles.header]}>
              <Typography role="heading" aria-level={2} variant="heading" numberOfLines={3} style={layout.fill}>
                {title}
              </Typography>
              {hasCloseButton && <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />}
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet(props: SheetProps) {
  const { isVisible, onOpened, onClose, onClosed, title } = props;
  return (
    <Dialog
      isVisible={isVisible}
      onOpened={onOpened}
      onClose={onClose}
      onClosed={onClosed}
      label={title}
      animation="slide"
      backdropOpacity={0.55}
    >
      <SheetPanel {...props} />
    </Dialog>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colours.surface,
  },
  dragHandle: {
    alignSelf: 'center',
    width: spacing.huge,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colours.outline,
  },
  header: {
    minHeight: MIN_TOUCH_TARGET + spacing.sm,
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
