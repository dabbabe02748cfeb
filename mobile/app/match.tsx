import { useLocalSearchParams } from 'expo-router';
import { MatchScreen } from '../src/features/match/MatchScreen';

export default function MatchRoute() {
  const { pieceId } = useLocalSearchParams<{ pieceId?: string }>();
  return <MatchScreen key={pieceId} initialPieceId={pieceId} />;
}
