import type { MemberListItem } from '@hemlore/contract';
import { PagedList } from '../../../components/PagedList';
import { renderMemberRow } from '../social/MemberRow';
import { getNoResultsState } from './searchScopes';
import { useScrollReset } from './useScrollReset';
import { useSearchResults } from './useSearchResults';

export function PeopleResults({ query }: { query: string }) {
  const results = useSearchResults({ scope: 'people', q: query });
  return (
    <PagedList
      ref={useScrollReset<MemberListItem>(query)}
      query={results}
      renderItem={renderMemberRow}
      empty={getNoResultsState(query)}
    />
  );
}
