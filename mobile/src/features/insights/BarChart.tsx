import { View } from 'react-native';
import { PieceThumbnail } from '../../../components/PieceThumbnail';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface Bar {
  id: string;
  label: string;
  value: number;
  valueLabel: string;
  /** Supplies the thumbnail. */
  piece: ClosetPiece | undefined;
  onPress: () => void;
}

/** Horizontal bars that start at zero and are scaled to the largest value. */
export function BarChart({ bars }: { bars: readonly Bar[] }) {
  const styles = useStyles();
  if (bars.length === 0) return null;
  const maxValue = Math.max(...bars.map(({ value }) => value)) || 1;
  return (
    <Surface style={styles.chart}>
      {bars.map(({ id, label, value, valueLabel, piece, onPress }) => (
        <PressableScale key={id} aria-label={`${label}, ${valueLabel}`} style={styles.row} onPress={onPress}>
          {piece && <PieceThumbnail piece={piece} />}
          <View style={styles.plot}>
            <View style={layout.row}>
              <Typography variant="secondaryStrong" numberOfLines={1} style={layout.fill}>
                {label}
              </Typography>
              <Typography variant="caption" colour="textSubtle">
                {valueLabel}
              </Typography>
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * value) / maxValue}%` }]} />
            </View>
          </View>
        </PressableScale>
      ))}
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  chart: { gap: spacing.sm },
  row: { ...layout.row, gap: spacing.md },
  plot: { flex: 1, gap: 6 },
  track: { borderRadius: radii.sm, backgroundColor: colours.surfaceRecessed },
  bar: { minWidth: spacing.xs, height: spacing.md, borderRadius: radii.sm, backgroundColor: colours.accent },
}));
