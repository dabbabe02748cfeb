import { MAX_OUTFIT_PIECE_COUNT } from '@hemlore/contract';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Photo } from '../../../components/ui/Photo';
import { PressableScale } from '../../../components/ui/PressableScale';
import { layout } from '../../styles/layout';
import { BORDER_WIDTH, PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface OutfitSlotsProps {
  pieces: readonly ClosetPiece[];
  onRemove: (pieceId: string) => void;
}

/** The selected pieces, followed by an empty slot for each piece that can still be added. */
export function OutfitSlots({ pieces, onRemove }: OutfitSlotsProps) {
  const styles = useStyles();
  const slots = Array.from({ length: MAX_OUTFIT_PIECE_COUNT }, (_, index) => pieces[index]);
  return (
    <View style={styles.slots}>
      {slots.map((piece, index) => (
        <View key={piece?.id ?? index} style={styles.slot}>
          {piece ? (
            <PressableScale
              aria-label={`Remove ${piece.name}`}
              style={styles.filledSlot}
              onPress={() => onRemove(piece.id)}
            >
              <Photo url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={StyleSheet.absoluteFill} />
              <View style={styles.removalMark}>
                <Icon name="close" size={14} />
              </View>
            </PressableScale>
          ) : (
            <View style={styles.emptySlot} />
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  slots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  slot: { flex: 1, maxWidth: 60, aspectRatio: PHOTO_ASPECT_RATIO },
  filledSlot: { flex: 1, alignItems: 'flex-end', borderRadius: radii.md, overflow: 'hidden' },
  emptySlot: {
    flex: 1,
    borderRadius: radii.md,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: colours.outline,
  },
  removalMark: {
    ...layout.centre,
    width: spacing.xl,
    height: spacing.xl,
    margin: BORDER_WIDTH,
    borderRadius: radii.md,
    backgroundColor: colours.surface,
  },
}));
