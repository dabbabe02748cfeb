import type { PublicPiece } from '@hemlore/contract';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LABELS, joinDetails } from '../src/format/labels';
import { spacing } from '../src/styles/tokens';
import { Typography } from './ui/Typography';

interface PieceTitleProps {
  piece: Pick<PublicPiece, 'name' | 'brand' | 'category'>;
  subtitle?: string;
}

export function PieceTitle({ piece, subtitle }: PieceTitleProps) {
  return (
    <View style={styles.title}>
      <Typography variant="overline" colour="accent">
        {joinDetails(piece.brand, CATEGORY_LABELS[piece.category])}
      </Typography>
      <Typography role="heading" variant="title">
        {piece.name}
      </Typography>
      {subtitle ? <Typography colour="textSubtle">{subtitle}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({ title: { gap: spacing.xs } });
