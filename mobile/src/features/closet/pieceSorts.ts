import { compareNewestFirst, compareText } from '../../collections/comparators';
import type { ClosetPiece } from '../../sync/closetTypes';

export const PIECE_SORTS = ['newest', 'mostWorn', 'leastWorn', 'lastWorn'] as const;
export type PieceSort = (typeof PIECE_SORTS)[number];

type PieceComparator = (left: ClosetPiece, right: ClosetPiece) => number;

const COMPARATORS: Record<PieceSort, PieceComparator> = {
  newest: compareNewestFirst,
  mostWorn: (left, right) => right.wearCount - left.wearCount,
  leastWorn: (left, right) => left.wearCount - right.wearCount,
  lastWorn: (left, right) => compareText(right.lastWornAt ?? '', left.lastWornAt ?? ''),
};

/** Ties resolve by fields that never change, so neither an edit nor the input order moves a piece. */
export function sortPieces(pieces: readonly ClosetPiece[], sort: PieceSort): ClosetPiece[] {
  const comparePieces = COMPARATORS[sort];
  return [...pieces].sort((left, right) => comparePieces(left, right) || compareNewestFirst(left, right));
}
