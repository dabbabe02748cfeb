import { router } from 'expo-router';
import { Button } from '../../../components/ui/Button';
import { formatCount } from '../../format/numbers';
import { useAppSelector } from '../../store/hooks';

export function BulkAddButton() {
  const draftCount = useAppSelector((state) => state.bulkAdd.drafts.length);
  return (
    <Button
      label={draftCount > 0 ? `Finish ${formatCount(draftCount, 'draft')}` : 'Start with many photos'}
      icon="images-outline"
      variant="text"
      onPress={() => router.push('/pieces/bulk-add')}
    />
  );
}
