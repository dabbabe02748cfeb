import { useLocalSearchParams } from 'expo-router';
import { MakerScreen } from '../../src/features/archive/MakerScreen';

export default function DesignerRoute() {
  const { name } = useLocalSearchParams<{ name: string }>();
  return <MakerScreen kind="designer" name={name} />;
}
