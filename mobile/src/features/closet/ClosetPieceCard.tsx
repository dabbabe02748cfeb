import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { PieceCard } from '../../../components/PieceCard';
import { CATEGORY_LABELS, joinDetails, LIFECYCLE_STATUS_LABELS } from '../../format/labels';
import { formatCount } from '../../format/numbers';
import type { ClosetPiece } from '../../sync/closetTypes';

type CardProps = ComponentProps<typeof PieceCard>;

interface ClosetPieceCardProps extends Pick<CardProps, 'onPress' | 'onLongPress' | 'isSelected'> {
  piece: ClosetPiece;
}

function getBadgeProps(piece: ClosetPiece): Pick<CardProps, 'badgeLabel' | 'badgeIcon' | 'badgeColour'> {
  if (piece.syncState === 'failed') return { badgeLabel: 'Failed', badgeIcon: 'alert-circle', badgeColour: 'error' };
  if (piece.syncState === 'pending') return { badgeLabel: 'Pending', badgeIcon: 'cloud-upload-outline' };
  if (piece.isHidden) return { badgeLabel: 'Hidden', badgeIcon: 'eye-off-outline', badgeColour: 'warning' };
  return piece.lifecycleStatus === 'active' ? {} : { badgeLabel: LIFECYCLE_STATUS_LABELS[piece.lifecycleStatus] };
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
      {...getBadgeProps(piece)}
      {...cardProps}
    />
  );
}
