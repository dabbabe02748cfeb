import type { DimensionValue } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../src/styles/tokens';
import { useTheme } from '../../src/theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
}

export function Skeleton({ width, aspectRatio, height = aspectRatio ? undefined : 16, radius }: SkeletonProps) {
  const { colours, radii } = useTheme();
  const isMotionReduced = useReducedMotion();
  const shape = { width, height, aspectRatio, borderRadius: radius ?? radii.sm, backgroundColor: colours.outline };
  return <Animated.View aria-hidden style={[shape, isMotionReduced ? styles.static : styles.pulsing]} />;
}

const styles = css.create({
  static: { opacity: 0.6 },
  pulsing: {
    animationName: { from: { opacity: 0.35 }, to: { opacity: 0.75 } },
    animationDuration: durationsMs.pulse,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
