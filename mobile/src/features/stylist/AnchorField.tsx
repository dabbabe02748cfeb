import { selectStylistSource } from '@hemlore/contract';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { PiecePickerSheet } from '../../../components/PiecePickerSheet';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Photo } from '../../../components/ui/Photo';
import { Surface } from '../../../components/ui/Surface';
import { BORDER_WIDTH, PHOTO_ASPECT_RATIO, spacing } from '../../styles/tokens';
import type { ClosetPiece } from '../../sync/closetTypes';
import { usePieces } from '../../sync/useCloset';
import { createThemedStyles } from '../../theme/createThemedStyles';

const PREVIEW_COUNT = 3;

interface AnchorFieldProps {
  anchor: ClosetPiece | undefined;
  onChange: (pieceId: string | undefined) => void;
}

export function AnchorField({ anchor, onChange }: AnchorFieldProps) {
  const styles = useStyles();
  const { pieces } = usePieces();
  const activePieces = useMemo(() => selectStylistSource(pieces, { source: 'closet' }), [pieces]);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  if (activePieces.length === 0) return null;

  return (
    <Surface variant="recessed" style={styles.surface}>
      <ListRow
        title={anchor?.name ?? 'Start from a piece'}
        subtitle={anchor ? 'In every outfit' : 'Optional: build outfits around it'}
        onPress={() => setIsPickerVisible(true)}
        leading={
          <View style={styles.previews}>
            {(anchor ? [anchor] : activePieces.slice(0, PREVIEW_COUNT)).map((piece) => (
              <Photo key={piece.id} url={piece.thumbnailUrl} thumbhash={piece.thumbhash} style={styles.preview} />
            ))}
          </View>
        }
        trailing={
          anchor ? (
            <IconButton
              icon="close"
              variant="plain"
              label={`Remove ${anchor.name}`}
              onPress={() => onChange(undefined)}
            />
          ) : undefined
        }
      />
      <PiecePickerSheet
        isSingleChoice
        title="Start from a piece"
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        pieces={activePieces}
        onConfirm={([pieceId]) => onChange(pieceId)}
      />
    </Surface>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  surface: { paddingVertical: spacing.xs },
  previews: { flexDirection: 'row', paddingLeft: spacing.lg },
  preview: {
    width: 42,
    aspectRatio: PHOTO_ASPECT_RATIO,
    marginLeft: -spacing.lg,
    borderRadius: radii.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colours.surface,
  },
}));
