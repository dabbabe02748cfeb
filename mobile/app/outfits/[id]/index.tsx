import { useLocalSearchParams } from 'expo-router';
import { OutfitDetailScreen } from '../../../src/features/outfits/OutfitDetailScreen';

export default function OutfitDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OutfitDetailScreen outfitId={id} />;
}
