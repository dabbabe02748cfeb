import type { PiecePreview } from '@hemlore/contract';
import { View } from 'react-native';
import { Badge } from '../../../components/ui/Badge';
import { Photo } from '../../../components/ui/Photo';
import { PressableScale } from '../../../components/ui/PressableScale';
import { formatCount, formatNumber } from '../../format/numbers';
import { openProfile, openPublicPiece } from '../../navigation/openScreens';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface PiecePreviewRowProps {
  ownerHandle: string;
  pieces: PiecePreview[];
  /** The number of pieces that `pieces` is a sample of. */
  totalCount: number;
  columnCount: number;
}

export function PiecePreviewRow({ ownerHandle, pieces, totalCount, columnCount }: PiecePreviewRowProps) {
  const styles = useStyles();
  const remainingCount = totalCount - pieces.length;
  const cells = Array.from({ length: columnCount }, (_, columnIndex) => pieces[columnIndex]);

  return (
    <View style={layout.row}>
      {cells.map((piece, columnIndex) => (
        <View key={columnIndex} style={layout.fill}>
          {piece && (
            <PressableScale aria-label={piece.name} onPress={() => openPublicPiece(ownerHandle, piece.id)}>
              <Photo url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={styles.photo} />
            </PressableScale>
          )}
        </View>
      ))}
      {remainingCount > 0 && (
        <PressableScale
          aria-label={`See ${formatCount(remainingCount, 'more piece')} from @${ownerHandle}`}
          style={styles.remainingCount}
          onPress={() => openProfile(ownerHandle)}
        >
          <Badge label={`+${formatNumber(remainingCount)}`} />
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radii.md },
  remainingCount: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.sm,
    justifyContent: 'flex-end',
  },
}));
