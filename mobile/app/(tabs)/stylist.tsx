import { useLocalSearchParams } from 'expo-router';
import { StylistScreen } from '../../src/features/stylist/StylistScreen';

export default function StylistRoute() {
  const { anchorPieceId } = useLocalSearchParams<{ anchorPieceId?: string }>();
  return <StylistScreen anchorPieceId={anchorPieceId} />;
}
