import type { GarmentFields } from '@hemlore/contract';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS, joinDetails } from '../src/format/labels';
import { spacing } from '../src/styles/tokens';
import { Typography } from './ui/Typography';

export function PieceTitle({ piece }: { piece: GarmentFields }) {
  const provenance = joinDetails(piece.designer, piece.yearOrSeason);
  return (
    <View style={styles.title}>
      <Typography variant="overline" colour="accent">
        {joinDetails(piece.brand, CATEGORY_LABELS[piece.category])}
      </Typography>
      <Typography role="heading" variant="title">
        {piece.name}
      </Typography>
      {provenance !== '' && <Typography colour="textSubtle">{provenance}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({ title: { gap: spacing.xs } });
