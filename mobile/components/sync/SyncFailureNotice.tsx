import { router } from 'expo-router';
import { goBack } from '../../src/navigation/goBack';
import { useAppSelector } from '../../src/store/hooks';
import { selectSyncFailures } from '../../src/sync/syncStatus';
import { SyncFailureCard } from './SyncFailureCard';

/** For the detail screen of a piece or outfit. Renders nothing unless the server refused a change to it. */
export function SyncFailureNotice({ recordId }: { recordId: string }) {
  const failure = useAppSelector((state) => selectSyncFailures(state).find((item) => item.recordId === recordId));
  if (!failure) return null;
  const title = failure.isNewRecord ? `This ${failure.recordType} didn’t sync` : 'A change didn’t sync';
  return (
    <SyncFailureCard failure={failure} title={title} onEdit={(route) => router.push(route)} onRecordRemoved={goBack} />
  );
}
