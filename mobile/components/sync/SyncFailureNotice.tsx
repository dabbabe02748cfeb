import { useRouter } from 'expo-router';
import { useGoBack } from '../../src/navigation/useGoBack';
import { useAppSelector } from '../../src/store/hooks';
import { selectSyncFailures } from '../../src/sync/syncStatus';
import { SyncFailureCard } from './SyncFailureCard';

/** For the detail screen of a piece or outfit. Renders nothing unless the server refused a change to it. */
export function SyncFailureNotice({ recordId }: { recordId: string }) {
  const failure = useAppSelector((state) => selectSyncFailures(state).find((item) => item.recordId === recordId));
  const router = useRouter();
  const goBack = useGoBack();
  if (!failure) return null;
  const title = failure.isNewRecord ? `This ${failure.recordType} didn’t sync` : 'A change didn’t sync';
  return (
    <SyncFailureCard failure={failure} title={title} onEdit={(route) => router.push(route)} onRecordRemoved={goBack} />
  );
}
