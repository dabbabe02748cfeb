import { StyleSheet, View } from 'react-native';
import { GRID_GAP, PHOTO_ASPECT_RATIO, spacing } from '../src/styles/tokens';
import { gridStyles, useGridColumnCount } from './gridLayout';
import { Skeleton } from './ui/Skeleton';
import { Surface } from './ui/Surface';

const ROW_COUNT = 2;

export function GridSkeleton() {
  const columnCount = useGridColumnCount();
  return (
    <View role="progressbar" aria-label="Loading" accessible style={styles.grid}>
      {Array.from({ length: ROW_COUNT * columnCount }, (_, cellIndex) => (
        <View key={cellIndex} style={[gridStyles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          <Surface style={styles.card}>
            <Skeleton aspectRatio={PHOTO_ASPECT_RATIO} radius={0} />
            <View style={styles.caption}>
              <Skeleton width="75%" height={12} />
              <Skeleton width="50%" height={8} />
            </View>
          </Surface>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GRID_GAP / 2 },
  card: { padding: 0, overflow: 'hidden' },
  caption: { gap: spacing.sm, padding: 10 },
});
