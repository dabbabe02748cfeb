import type { ClosetPiece } from '../../sync/closetTypes';

/** The reasons that other members cannot see a piece, in order of precedence. They mirror `pieces.is_public`. */
export const VISIBILITY_RESTRICTIONS = [
  { reason: 'hidden', appliesTo: ({ isHidden }: ClosetPiece) => isHidden },
  { reason: 'retired', appliesTo: ({ lifecycleStatus }: ClosetPiece) => lifecycleStatus === 'retired' },
  { reason: 'private', appliesTo: ({ visibility }: ClosetPiece) => visibility === 'private' },
] as const;

export function isPiecePublic(piece: ClosetPiece): boolean {
  return !VISIBILITY_RESTRICTIONS.some(({ appliesTo }) => appliesTo(piece));
}
