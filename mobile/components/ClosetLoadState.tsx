import type { ReactNode } from 'react';
import { usePieces } from '../src/sync/useCloset';
import { QueryStatus } from './ui/QueryStatus';

/** Renders `children` once the closet is cached, and its loading, offline or error state before that. */
export function ClosetLoadState({ skeleton, children }: { skeleton: ReactNode; children: ReactNode }) {
  const { isLoading, error, refresh } = usePieces();
  return isLoading || error ? <QueryStatus error={error} onRetry={refresh} skeleton={skeleton} /> : children;
}
