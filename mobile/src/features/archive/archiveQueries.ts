import { endpoints, type ArchiveFilters, type ArchiveQuery, type MakerKind } from '@hemlore/contract';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';
import { MAKER_KIND_DETAILS } from './makers';

export function useArchiveEntries(query: ArchiveFilters & Partial<Pick<ArchiveQuery, 'sort' | 'limit'>>) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.archiveEntries(query),
    fetchPage: ({ cursor, signal }) =>
      api.request(endpoints.listArchiveEntries, { query: { ...query, cursor } }, { signal }),
    keepPreviousItems: true,
  });
}

export function useArchiveEntry(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.archiveEntry(id),
    queryFn: ({ signal }) => api.request(endpoints.getArchiveEntry, { params: { id } }, { signal }),
  });
}

export function useArchiveFacets() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.archiveFacets, queryFn: () => api.request(endpoints.getArchiveFacets) });
}

export function useMakers(kind: MakerKind, query: { q?: string; fromLetter?: string; limit?: number }) {
  const api = useApi();
  return usePagedQuery({
    queryKey: queryKeys.makers(kind, query),
    fetchPage: ({ cursor, signal }) =>
      api.request(MAKER_KIND_DETAILS[kind].listEndpoint, { query: { ...query, cursor } }, { signal }),
    enabled: query.q !== '',
    keepPreviousItems: true,
  });
}

export function useMaker(kind: MakerKind, name: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.maker(kind, name),
    queryFn: ({ signal }) => api.request(MAKER_KIND_DETAILS[kind].detailEndpoint, { params: { name } }, { signal }),
  });
}
