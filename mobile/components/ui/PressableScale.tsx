import { useState } from 'react';
import { Animated, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layout } from '../../src/styles/layout';
import { HAS_NATIVE_ANIMATION_DRIVER } from '../../src/styles/motion';
import { durationsMs, PRESSED_SCALE } from '../../src/styles/tokens';
import { createSpaceKeyProps } from './createSpaceKeyProps';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.7;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

function NativeDriverPressable({ style, ...pressableProps }: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(1));
  // Most pressables are never pressed, and each animated style costs native animation nodes.
  const [hasBeenPressed, setHasBeenPressed] = useState(false);
  const feedbackStyle = isMotionReduced ? { opacity: animatedValue } : { transform: [{ scale: animatedValue }] };

  function animateValue(toValue: number, duration: number) {
    Animated.timing(animatedValue, { toValue, duration, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => {
        setHasBeenPressed(true);
        animateValue(isMotionReduced ? PRESSED_OPACITY : PRESSED_SCALE, durationsMs.pressIn);
      }}
      onPressOut={() => animateValue(1, isMotionReduced ? 0 : durationsMs.pressOut)}
      style={hasBeenPressed ? [feedbackStyle, style] : style}
    />
  );
}

/** Without the native driver, `Animated` renders on every frame. A CSS transition runs off the main thread. */
function TransitionPressable({ style, ...pressableProps }: PressableScaleProps) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      {...createSpaceKeyProps(pressableProps)}
      style={({ pressed }) => [layout.unselectable, pressed ? pressedStyle : styles.released, style]}
    />
  );
}

/** A pressable that shrinks while pressed, or dims when the system's reduce-motion setting is on. */
export const PressableScale = HAS_NATIVE_ANIMATION_DRIVER ? NativeDriverPressable : TransitionPressable;

function createTransitionStyle(durationMs: number): object {
  return { transitionProperty: 'transform', transitionDuration: `${durationMs}ms` };
}

const styles = StyleSheet.create({
  released: createTransitionStyle(durationsMs.pressOut),
  scaled: { ...createTransitionStyle(durationsMs.pressIn), transform: [{ scale: PRESSED_SCALE }] },
  dimmed: { opacity: PRESSED_OPACITY },
});
