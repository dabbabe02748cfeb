import type { ReactNode } from 'react';
import { hasErrorCode } from '../../src/api/apiError';
import { ListSkeleton } from './ListSkeleton';
import { QueryStatus } from './QueryStatus';
import type { StatusViewProps } from './StatusView';

const DEFAULT_SKELETON = <ListSkeleton />;

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  notFound?: StatusViewProps;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its status when it has none. A 404 hides cached data, because access was revoked. */
export function QueryView<Data>({ query, skeleton = DEFAULT_SKELETON, notFound, children }: QueryViewProps<Data>) {
  const { data, error } = query;
  if (data === undefined || hasErrorCode(error, 'not_found')) {
    return <QueryStatus error={error} onRetry={() => query.refetch()} skeleton={skeleton} notFound={notFound} />;
  }
  return children(data);
}
