import type { Category } from '@hemlore/contract';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../src/styles/layout';
import { PHOTO_ASPECT_RATIO, spacing } from '../src/styles/tokens';
import { createThemedStyles } from '../src/theme/createThemedStyles';
import { Icon } from './ui/Icon';
import { Photo } from './ui/Photo';
import { PressableScale } from './ui/PressableScale';

/** Earlier categories take the larger cells. */
const CATEGORY_ORDER: readonly Category[] = [
  'dress',
  'outerwear',
  'top',
  'bottom',
  'shoes',
  'bag',
  'accessory',
  'other',
];

/** The piece indexes of each column, by piece count. A column's width is inversely proportional to its cell count. */
const COLUMNS_BY_PIECE_COUNT: Record<number, number[][]> = {
  3: [[0], [1, 2]],
  4: [[0], [1], [2, 3]],
  5: [[0], [1, 3], [2, 4]],
  6: [
    [0, 3],
    [1, 4],
    [2, 5],
  ],
};
const TWO_CELL_COLUMNS = [[0], [1]];

/** A photo is letterboxed when filling its cell would leave less than this fraction of it visible. */
const MIN_VISIBLE_FRACTION = 0.74;

export interface CollagePiece {
  id: string;
  name: string;
  category: Category;
  thumbnailUrl: string;
  thumbhash?: string;
}

interface OutfitCollageProps {
  pieces: readonly CollagePiece[];
  onPiecePress?: (pieceId: string) => void;
}

function CollageCell({ piece, onPiecePress }: { piece: CollagePiece } & Pick<OutfitCollageProps, 'onPiecePress'>) {
  const [isLetterboxed, setIsLetterboxed] = useState(false);
  const photo = (
    <Photo
      url={piece.thumbnailUrl}
      thumbhash={piece.thumbhash}
      alt={onPiecePress ? undefined : piece.name}
      contentFit={isLetterboxed ? 'contain' : 'cover'}
      onLoad={({ source }) => {
        const relativeWidth = source.width / source.height / PHOTO_ASPECT_RATIO;
        setIsLetterboxed(Math.min(relativeWidth, 1 / relativeWidth) < MIN_VISIBLE_FRACTION);
      }}
      style={layout.fill}
    />
  );
  if (!onPiecePress) return photo;
  return (
    <PressableScale aria-label={piece.name} onPress={() => onPiecePress(piece.id)} style={layout.fill}>
      {photo}
    </PressableScale>
  );
}

/** Tiles up to six pieces across the available width, in cells with the aspect ratio of a piece photo. */
export const OutfitCollage = memo(function OutfitCollage({ pieces, onPiecePress }: OutfitCollageProps) {
  const styles = useStyles();
  const sortedPieces = [...pieces].sort(
    (first, second) => CATEGORY_ORDER.indexOf(first.category) - CATEGORY_ORDER.indexOf(second.category),
  );
  const columns = COLUMNS_BY_PIECE_COUNT[pieces.length] ?? TWO_CELL_COLUMNS;
  const aspectRatio = columns.reduce((sum, column) => sum + PHOTO_ASPECT_RATIO / column.length, 0);

  function renderCell(pieceIndex: number) {
    const piece = sortedPieces[pieceIndex];
    if (piece) return <CollageCell key={piece.id} piece={piece} onPiecePress={onPiecePress} />;
    return (
      <View key={pieceIndex} style={[layout.centre, styles.emptyCell]}>
        <Icon name="shirt-outline" size={32} colour="textSubtle" />
      </View>
    );
  }

  return (
    <View style={[styles.collage, { aspectRatio }]}>
      {columns.map((column, columnIndex) => (
        <View key={columnIndex} style={{ flex: 1 / column.length, gap: spacing.xs }}>
          {column.map(renderCell)}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colours, radii }) => ({
  collage: { width: '100%', flexDirection: 'row', gap: spacing.xs, borderRadius: radii.md, overflow: 'hidden' },
  emptyCell: { flex: 1, backgroundColor: colours.surfaceRecessed },
}));
