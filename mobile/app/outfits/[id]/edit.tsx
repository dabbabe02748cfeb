import { useLocalSearchParams } from 'expo-router';
import { EditOutfitScreen } from '../../../src/features/outfits/EditOutfitScreen';

export default function EditOutfitRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditOutfitScreen outfitId={id} />;
}
