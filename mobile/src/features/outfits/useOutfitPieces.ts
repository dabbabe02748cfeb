import { useMemo } from 'react';
import type { ClosetPiece } from '../../sync/closetTypes';
import { useClosetSelector } from '../../sync/useCloset';

/** Resolves `pieceIds` in order, omitting pieces that are no longer in the closet. */
export function useOutfitPieces(pieceIds: readonly string[]): ClosetPiece[] {
  const piecesById = useClosetSelector((closet) => closet.pieces.byId);
  return useMemo(() => pieceIds.flatMap((id) => piecesById.get(id) ?? []), [pieceIds, piecesById]);
}
