import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useToday } from '../../time/useClock';
import { useWearToggle } from './useWearToggle';

export function PieceActions({ piece }: { piece: ClosetPiece }) {
  const today = useToday();
  const toggleWear = useWearToggle(piece);
  const isWornToday = piece.wearDates.includes(today);
  return (
    <View style={styles.row}>
      <Button
        label={isWornToday ? 'Worn today' : 'Mark worn today'}
        aria-label={isWornToday ? 'Worn today, press to unmark' : undefined}
        icon={isWornToday ? 'checkmark-done' : 'checkmark-circle'}
        variant={isWornToday ? 'tonal' : 'primary'}
        style={styles.wearButton}
        onPress={() => toggleWear(today)}
      />
      <Button
        label="Find match"
        icon="scan-outline"
        variant="recessed"
        style={styles.button}
        onPress={() => router.push(`/match?pieceId=${piece.id}`)}
      />
      {piece.lifecycleStatus === 'active' && (
        <Button
          label="Style this"
          icon="sparkles-outline"
          variant="recessed"
          style={styles.button}
          onPress={() => router.dismissTo(`/stylist?anchorPieceId=${piece.id}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  wearButton: { width: '100%' },
  button: { flexGrow: 1, flexBasis: 136 },
});
