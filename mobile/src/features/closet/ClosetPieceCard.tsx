import { Platform } from 'react-native';
import { PieceCard, type PieceCardProps } from '../../../components/PieceCard';
import { STATUS_BADGES } from '../../../components/statusBadges';
import type { BadgeProps } from '../../../components/ui/Badge';
import { CATEGORY_LABELS, joinDetails } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import type { ClosetPiece } from '../../sync/closetTypes';

interface ClosetPieceCardProps extends Pick<PieceCardProps, 'onPress' | 'onLongPress' | 'isSelected'> {
  piece: ClosetPiece;
}

function getStatusBadge({ syncState, isHidden, lifecycleStatus }: ClosetPiece): BadgeProps | undefined {
  if (syncState !== 'synced') return STATUS_BADGES[syncState];
  if (isHidden) return STATUS_BADGES.hidden;
  return lifecycleStatus === 'active' ? undefined : STATUS_BADGES[lifecycleStatus];
}

export function ClosetPieceCard({ piece, ...cardProps }: ClosetPieceCardProps) {
  const wearSummary = piece.wearCount === 0 ? 'unworn' : formatCount(piece.wearCount, 'wear');
  // A browser replaces the card's element when its role changes during a long press, so the press never ends.
  const roleKey = Platform.OS === 'web' && cardProps.isSelected !== undefined ? 'checkbox' : 'button';
  return (
    <PieceCard
      key={roleKey}
      id={piece.id}
      title={piece.name}
      subtitle={joinDetails(piece.brand ?? CATEGORY_LABELS[piece.category], wearSummary)}
      photoUrl={piece.thumbnailUrl}
      thumbhash={piece.thumbhash}
      isPrivate={piece.visibility === 'private'}
      isInRotation={piece.inRotation}
      badge={getStatusBadge(piece)}
      {...cardProps}
    />
  );
}
