import { Redirect } from 'expo-router';
import { CommunityRecordStatusScreen } from '../../../components/CommunityRecordStatusScreen';
import { useAccount } from '../../auth/useAccount';
import { useArchiveEntry } from './archiveQueries';
import { EntryForm } from './EntryForm';

export function EditEntryScreen({ entryId }: { entryId: string }) {
  const account = useAccount();
  const { data: entry, error, refetch } = useArchiveEntry(entryId);
  if (!entry) return <CommunityRecordStatusScreen recordType="entry" error={error} onRetry={refetch} />;
  return entry.contributorId === account.id ? <EntryForm entry={entry} /> : <Redirect href={`/entries/${entryId}`} />;
}
