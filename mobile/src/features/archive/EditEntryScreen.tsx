import { Redirect } from 'expo-router';
import { useAccount } from '../../auth/useAccount';
import { useArchiveEntry } from './archiveQueries';
import { EntryForm } from './EntryForm';
import { EntryStatusScreen } from './EntryStatusScreen';

export function EditEntryScreen({ entryId }: { entryId: string }) {
  const account = useAccount();
  const { data: entry, error, refetch } = useArchiveEntry(entryId);
  if (!entry) return <EntryStatusScreen error={error} onRetry={refetch} />;
  return entry.contributorId === account.id ? <EntryForm entry={entry} /> : <Redirect href={`/entries/${entryId}`} />;
}
