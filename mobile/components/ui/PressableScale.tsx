import { useState } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { HAS_NATIVE_ANIMATION_DRIVER } from '../../src/styles/motion';
import { durationsMs, PRESSED_SCALE } from '../../src/styles/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.7;

interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable that shrinks while pressed, or dims when the system's reduce-motion setting is on. */
export function PressableScale({ style, onPressIn, onPressOut, ...pressableProps }: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(1));
  // Most pressables are never pressed, and each animated style costs animated nodes and a paint layer.
  const [hasBeenPressed, setHasBeenPressed] = useState(false);
  const feedbackStyle = isMotionReduced ? { opacity: animatedValue } : { transform: [{ scale: animatedValue }] };

  function animateValue(toValue: number, duration: number) {
    Animated.timing(animatedValue, { toValue, duration, useNativeDriver: HAS_NATIVE_ANIMATION_DRIVER }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={(event) => {
        setHasBeenPressed(true);
        animateValue(isMotionReduced ? PRESSED_OPACITY : PRESSED_SCALE, durationsMs.pressIn);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        animateValue(1, isMotionReduced ? 0 : durationsMs.pressOut);
        onPressOut?.(event);
      }}
      style={hasBeenPressed ? [feedbackStyle, style] : style}
    />
  );
}
