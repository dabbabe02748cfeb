import type { Maker, MakerKind } from '@hemlore/contract';
import { useDebouncedQuery } from '../search/useDebouncedQuery';
import { useMakers } from './archiveQueries';

const MAX_SUGGESTION_COUNT = 8;

/** The archive's brands or designers that match `text`. Empty for blank text and when offline. */
export function useMakerSuggestions(kind: MakerKind, text: string): Maker[] {
  const query = useDebouncedQuery(text);
  const { items } = useMakers(kind, { q: query, limit: MAX_SUGGESTION_COUNT });
  return query === '' ? [] : items;
}
