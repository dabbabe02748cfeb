import { useLocalSearchParams } from 'expo-router';
import { EditPieceScreen } from '../../../src/features/pieceForm/EditPieceScreen';

export default function EditPieceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPieceScreen pieceId={id} />;
}
