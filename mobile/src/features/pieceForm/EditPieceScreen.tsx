import { useState } from 'react';
import { usePiece } from '../../sync/useCloset';
import { MissingPieceScreen } from '../closet/MissingPieceScreen';
import { PieceForm } from './PieceForm';

export function EditPieceScreen({ pieceId }: { pieceId: string }) {
  const piece = usePiece(pieceId);
  // The form keeps its typed values when another device deletes the piece; Save then reports the deletion.
  const [lastKnownPiece, setLastKnownPiece] = useState(piece);
  if (piece && piece !== lastKnownPiece) setLastKnownPiece(piece);
  return lastKnownPiece ? <PieceForm key={lastKnownPiece.id} piece={lastKnownPiece} /> : <MissingPieceScreen />;
}
