import type { ReactNode } from 'react';
import { PieceThumbnail } from '../../../components/PieceThumbnail';
import { ListRow } from '../../../components/ui/ListRow';
import { CATEGORY_LABELS, joinDetails, LIFECYCLE_STATUS_LABELS } from '../../format/labels';
import type { ClosetPiece } from '../../sync/closetTypes';

interface OutfitPieceRowProps {
  piece: ClosetPiece;
  onPress: () => void;
  trailing?: ReactNode;
}

export function OutfitPieceRow({ piece, ...rowProps }: OutfitPieceRowProps) {
  const status = piece.lifecycleStatus !== 'active' && LIFECYCLE_STATUS_LABELS[piece.lifecycleStatus];
  return (
    <ListRow
      {...rowProps}
      leading={<PieceThumbnail piece={piece} />}
      title={piece.name}
      subtitle={joinDetails(CATEGORY_LABELS[piece.category], piece.brand, status)}
    />
  );
}
