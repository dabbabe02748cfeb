import { useLocalSearchParams } from 'expo-router';
import { OutfitBuilder } from '../../src/features/outfits/OutfitBuilder';

export default function NewOutfitRoute() {
  const { pieceId } = useLocalSearchParams<{ pieceId?: string }>();
  return <OutfitBuilder initialPieceId={pieceId} />;
}
