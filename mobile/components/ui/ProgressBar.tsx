import { View } from 'react-native';
import { spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';

interface ProgressBarProps {
  value: number;
  max: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ value, max, label }: ProgressBarProps) {
  const styles = useStyles();
  const fraction = max > 0 ? Math.min(value / max, 1) : 0;
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  track: { height: spacing.sm, borderRadius: radii.sm, overflow: 'hidden', backgroundColor: colours.outline },
  indicator: { height: '100%', borderRadius: radii.sm, backgroundColor: colours.accent },
}));
