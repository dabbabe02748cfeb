import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieceTile } from '../../../components/PieceTile';
import { ChipRow } from '../../../components/ui/ChipRow';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { formatRelativeDay } from '../../format/dates';
import { spacing } from '../../styles/tokens';
import { usePieces } from '../../sync/useCloset';
import { useToday } from '../../time/useClock';
import { usePieceEdits } from '../closet/usePieceEdits';
import { suggestRotationPieces } from './rotationRules';

export function RotationSuggestions() {
  const { pieces } = usePieces();
  const { setInRotation } = usePieceEdits();
  const today = useToday();
  const suggestions = useMemo(() => suggestRotationPieces(pieces, today), [pieces, today]);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeading title="Not worn lately" />
      <ChipRow>
        {suggestions.map((piece) => (
          <PieceTile
            key={piece.id}
            piece={piece}
            label={`Add ${piece.name} to rotation`}
            caption={piece.lastWornAt ? formatRelativeDay(piece.lastWornAt, today) : 'Never worn'}
            actionIcon="add"
            style={styles.tile}
            onPress={() => setInRotation([piece], true)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, marginTop: spacing.lg }, tile: { width: 104 } });
