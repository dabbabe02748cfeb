import { useLocalSearchParams } from 'expo-router';
import { PublicPieceScreen } from '../../../../src/features/profile/PublicPieceScreen';

export default function PublicPieceRoute() {
  const { handle, id } = useLocalSearchParams<{ handle: string; id: string }>();
  return <PublicPieceScreen handle={handle} pieceId={id} />;
}
