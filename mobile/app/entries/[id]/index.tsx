import { useLocalSearchParams } from 'expo-router';
import { EntryDetailScreen } from '../../../src/features/archive/EntryDetailScreen';

export default function EntryDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EntryDetailScreen entryId={id} />;
}
