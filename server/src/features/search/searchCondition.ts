import { tokenizeQuery, truncateToken } from '@hemlore/contract';
import type { ParameterList } from '../../database/parameters.ts';

/** Sorts before every other rank, which is a negated count. */
export const EXACT_MATCH_RANK = -(2 ** 31 - 1);

/** Builds the SQL condition under which the `search_prefixes` column of `alias` matches `query`. */
export function buildSearchCondition(alias: string, query: string, parameters: ParameterList): string {
  const conditions = tokenizeQuery(query).map(
    (tokens) => `${alias}.search_prefixes @> ${parameters.add(tokens.map(truncateToken), 'text[]')}`,
  );
  return conditions.length === 0 ? 'false' : `(${conditions.join(' OR ')})`;
}
