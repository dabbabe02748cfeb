import { useLocalSearchParams } from 'expo-router';
import { PublicOutfitScreen } from '../../../../src/features/profile/PublicOutfitScreen';

export default function PublicOutfitRoute() {
  const { handle, id } = useLocalSearchParams<{ handle: string; id: string }>();
  return <PublicOutfitScreen handle={handle} outfitId={id} />;
}
