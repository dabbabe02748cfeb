import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/styles/tokens';
import { useTheme } from '../../src/theme/useTheme';

const FADE_HEIGHT = spacing.lg;

/** Keeps the status bar legible over a photo. `height` is the top safe area inset. */
export function TopFade({ height }: { height: number }) {
  const { background } = useTheme().colours;
  if (height === 0) return null;
  return (
    <LinearGradient
      colors={[`${background}CC`, `${background}99`, `${background}00`]}
      style={[styles.fade, { top: 0, height: height + FADE_HEIGHT }]}
    />
  );
}

/** Hides the content that scrolls behind the floating controls in the bottom `height` of a screen. */
export function BottomFade({ height }: { height: number }) {
  const { background, backgroundStops } = useTheme().colours;
  const colour = backgroundStops.at(-1) ?? background;
  const totalHeight = height + FADE_HEIGHT;
  return (
    <LinearGradient
      colors={[`${colour}00`, colour]}
      locations={[0, (2 * FADE_HEIGHT) / totalHeight]}
      style={[styles.fade, { bottom: 0, height: totalHeight }]}
    />
  );
}

const styles = StyleSheet.create({ fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } });
