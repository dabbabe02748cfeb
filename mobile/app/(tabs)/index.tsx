import { useLocalSearchParams } from 'expo-router';
import { ClosetScreen } from '../../src/features/closet/ClosetScreen';

export default function ClosetRoute() {
  const { query } = useLocalSearchParams<{ query?: string }>();
  return <ClosetScreen queryParameter={query} />;
}
