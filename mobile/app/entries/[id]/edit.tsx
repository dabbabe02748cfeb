import { useLocalSearchParams } from 'expo-router';
import { EditEntryScreen } from '../../../src/features/archive/EditEntryScreen';

export default function EditEntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEntryScreen entryId={id} />;
}
