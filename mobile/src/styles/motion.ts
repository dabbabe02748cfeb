import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from './tokens';

export const HAS_NATIVE_ANIMATION_DRIVER = Platform.OS !== 'web';

/** Returns the duration of `animationName` in milliseconds, or 0 when the system's reduce-motion setting is on. */
export function useDurationMs(animationName: keyof typeof durationsMs): number {
  return useReducedMotion() ? 0 : durationsMs[animationName];
}
