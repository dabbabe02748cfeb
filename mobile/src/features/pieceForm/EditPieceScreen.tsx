import { useState } from 'react';
import { ClosetRecordStatusScreen } from '../../../components/ClosetRecordStatusScreen';
import { usePiece } from '../../sync/useCloset';
import { PieceForm } from './PieceForm';

export function EditPieceScreen({ pieceId }: { pieceId: string }) {
  const piece = usePiece(pieceId);
  // The form keeps its typed values when another device deletes the piece; Save then reports the deletion.
  const [lastKnownPiece, setLastKnownPiece] = useState(piece);
  if (piece && piece !== lastKnownPiece) setLastKnownPiece(piece);
  return lastKnownPiece ? (
    <PieceForm key={lastKnownPiece.id} piece={lastKnownPiece} />
  ) : (
    <ClosetRecordStatusScreen recordType="piece" />
  );
}
