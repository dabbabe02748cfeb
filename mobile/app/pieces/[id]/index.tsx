import { useLocalSearchParams } from 'expo-router';
import { PieceDetailScreen } from '../../../src/features/pieceDetail/PieceDetailScreen';

export default function PieceDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PieceDetailScreen pieceId={id} />;
}
