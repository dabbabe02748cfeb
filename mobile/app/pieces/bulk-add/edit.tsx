import { useLocalSearchParams } from 'expo-router';
import { EditDraftsScreen } from '../../../src/features/bulkAdd/EditDraftsScreen';

export default function EditDraftsRoute() {
  const { draftIds } = useLocalSearchParams<{ draftIds?: string }>();
  return <EditDraftsScreen draftIds={draftIds?.split(',')} />;
}
