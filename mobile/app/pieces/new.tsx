import { PhotoPurposeContext } from '../../src/features/photoPicker/PhotoPurposeContext';
import { PieceForm } from '../../src/features/pieceForm/PieceForm';

export default function AddPieceRoute() {
  return (
    <PhotoPurposeContext value="newPiece">
      <PieceForm />
    </PhotoPurposeContext>
  );
}
