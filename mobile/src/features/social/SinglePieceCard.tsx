import type { PiecePreview } from '@hemlore/contract';
import { View } from 'react-native';
import { Photo } from '../../../components/ui/Photo';
import { PressableScale } from '../../../components/ui/PressableScale';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { CATEGORY_LABELS } from '../../format/labels';
import { openPublicPiece } from '../../navigation/openScreens';
import { PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function SinglePieceCard({ ownerHandle, piece }: { ownerHandle: string; piece: PiecePreview }) {
  const styles = useStyles();
  return (
    <PressableScale aria-label={piece.name} onPress={() => openPublicPiece(ownerHandle, piece.id)}>
      <Surface style={styles.card}>
        <Photo url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={styles.photo} />
        <View style={styles.caption}>
          <Typography variant="overline" colour="accent">
            {CATEGORY_LABELS[piece.category]}
          </Typography>
          <Typography variant="heading" numberOfLines={4}>
            {piece.name}
          </Typography>
          {piece.brand && (
            <Typography variant="secondary" colour="textSubtle" numberOfLines={2}>
              {piece.brand}
            </Typography>
          )}
        </View>
      </Surface>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: { width: '44%', aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.md },
  caption: { flex: 1, gap: spacing.xs },
}));
