import { endpoints, type ArchiveFilters, type SearchResults, type SearchScope } from '@hemlore/contract';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';

/** Each search has its own cache entry and is aborted when superseded, so a slow reply cannot replace a newer one. */
export function useSearchResults<Scope extends SearchScope>(query: ArchiveFilters & { scope: Scope; q: string }) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.search(query),
    fetchPage: ({ cursor, signal }) =>
      api.request(endpoints.search, { query: { ...query, cursor } }, { signal }) as Promise<SearchResults<Scope>>,
    keepPreviousItems: true,
    staleTime: 0,
  });
}
