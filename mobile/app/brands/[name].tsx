import { useLocalSearchParams } from 'expo-router';
import { MakerScreen } from '../../src/features/archive/MakerScreen';

export default function BrandRoute() {
  const { name } = useLocalSearchParams<{ name: string }>();
  return <MakerScreen kind="brand" name={name} />;
}
