import type { ReactNode } from 'react';
import { useClosetLoadState } from '../src/sync/useCloset';
import { QueryStatus } from './ui/QueryStatus';

interface ClosetLoadStateProps {
  recordType?: 'piece' | 'outfit';
  skeleton: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the records of `recordType` are cached, and their loading, offline or error state before. */
export function ClosetLoadState({ recordType = 'piece', skeleton, children }: ClosetLoadStateProps) {
  const { isLoading, error, refresh } = useClosetLoadState(recordType);
  return isLoading || error ? <QueryStatus error={error} onRetry={refresh} skeleton={skeleton} /> : children;
}
