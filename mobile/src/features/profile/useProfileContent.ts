import {
  endpoints,
  type ArchiveEntry,
  type Page,
  type ProfilePieceFilters,
  type PublicOutfit,
  type PublicPiece,
} from '@hemlore/contract';
import { useApi } from '../../api/useApi';
import { queryKeys } from '../../query/queryKeys';
import { usePagedQuery } from '../../query/usePagedQuery';

export type ProfileTab = 'pieces' | 'outfits' | 'entries';
export type ProfileItem = PublicPiece | PublicOutfit | ArchiveEntry;

/** One query serves all three tabs, so that the list and its header stay mounted when `tab` changes. */
export function useProfileContent(handle: string, tab: ProfileTab, filters: ProfilePieceFilters) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...queryKeys.profile(handle), tab, tab === 'pieces' ? filters : null],
    fetchPage: ({ cursor, signal }): Promise<Page<ProfileItem>> => {
      const input = { params: { handle }, query: { cursor } };
      if (tab === 'outfits') return api.request(endpoints.listProfileOutfits, input, { signal });
      if (tab === 'entries') return api.request(endpoints.listProfileEntries, input, { signal });
      return api.request(endpoints.listProfilePieces, { ...input, query: { cursor, ...filters } }, { signal });
    },
  });
}
