import type { ArchiveEntry } from '@hemlore/contract';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { queryKeys } from '../../query/queryKeys';

/** Opens the entry's screen, which shows `entry` at once and refetches it. */
export function useOpenEntry(entry: ArchiveEntry): () => void {
  const queryClient = useQueryClient();
  return () => {
    queryClient.setQueryData(queryKeys.archiveEntry(entry.id), entry, { updatedAt: 0 });
    router.push(`/entries/${entry.id}`);
  };
}
