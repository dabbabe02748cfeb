import { PieceForm } from '../../src/features/pieceForm/PieceForm';

export default function AddPieceRoute() {
  return <PieceForm />;
}
