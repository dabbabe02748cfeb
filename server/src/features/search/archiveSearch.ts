import type { MakerKind, SearchQuery, SearchResults } from '@hemlore/contract';
import type { Dependencies } from '../../dependencies.ts';
import { getNewestPage } from '../archive/listService.ts';
import { getMakerPage } from '../archive/makerService.ts';

const MAX_MAKER_MATCH_COUNT = 4;

const EMPTY_RESULTS: SearchResults<'archive'> = {
  scope: 'archive',
  items: [],
  nextCursor: null,
  correctedQuery: null,
  brands: [],
  designers: [],
};

export async function searchArchive(
  dependencies: Dependencies,
  viewerId: string,
  query: SearchQuery,
): Promise<SearchResults<'archive'>> {
  if (query.q === '') return EMPTY_RESULTS;
  const results = { ...EMPTY_RESULTS, ...(await getNewestPage(dependencies, viewerId, query)) };
  if (query.cursor || results.items.length === 0) return results;

  const makerQuery = { q: results.correctedQuery ?? query.q, limit: MAX_MAKER_MATCH_COUNT };
  const searchMakers = (kind: MakerKind) => getMakerPage(dependencies, viewerId, kind, makerQuery);
  const [brands, designers] = await Promise.all([searchMakers('brand'), searchMakers('designer')]);
  return { ...results, brands: brands.items, designers: designers.items };
}
