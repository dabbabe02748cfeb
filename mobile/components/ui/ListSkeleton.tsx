import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../../src/styles/tokens';
import { useTheme } from '../../src/theme/useTheme';
import { Skeleton } from './Skeleton';

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  const { radii } = useTheme();
  return (
    <View role="progressbar" aria-label="Loading" accessible>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width={rowIndex % 2 === 0 ? '55%' : '40%'} height={14} />
            <Skeleton width="30%" height={10} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
