import { rankCorrections, tokenizeQuery } from '@hemlore/contract';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRows } from '../../database/queries.ts';

const MAX_CANDIDATE_COUNT = 20;
const MAX_CORRECTION_COUNT = 3;

/** `candidates` is NULL for a token that is a prefix of a known word. */
const LIST_CANDIDATES_STATEMENT = prepareStatement(`
  SELECT token, CASE WHEN NOT EXISTS (
    SELECT FROM archive_counts WHERE facet = 'word' AND value BETWEEN token AND token || U&'\\+10FFFF'
  ) THEN ARRAY(
    SELECT value FROM (
      (SELECT value, entry_count FROM archive_counts WHERE facet = 'word' AND value % token
       ORDER BY similarity(value, token) DESC LIMIT ${MAX_CANDIDATE_COUNT})
      UNION
      -- A transposition changes four trigrams, which leaves a short word below the similarity threshold.
      SELECT value, entry_count FROM archive_counts WHERE facet = 'word' AND value = ANY(ARRAY(
        SELECT overlay(token PLACING reverse(substr(token, start_index, 2)) FROM start_index)
        FROM generate_series(1, length(token) - 1) start_index))
    ) candidate ORDER BY entry_count DESC, value
  ) END AS candidates
  FROM unnest((SELECT $1::text[])) token`);

/** Lists rewrites of `query` whose unknown tokens are replaced by words of listed entries, most likely first. */
export async function listQueryCorrections(database: Database, query: string): Promise<string[]> {
  const [tokens = []] = tokenizeQuery(query);
  const rows = await queryRows<{ token: string; candidates: string[] | null }>(database, LIST_CANDIDATES_STATEMENT, [
    tokens,
  ]);
  if (rows.every(({ candidates }) => candidates === null)) return [];

  return rows
    .map(({ token, candidates }) =>
      candidates ? rankCorrections(token, candidates).slice(0, MAX_CORRECTION_COUNT) : [token],
    )
    .reduce((corrections, words) =>
      corrections.flatMap((correction) => words.map((word) => `${correction} ${word}`)).slice(0, MAX_CORRECTION_COUNT),
    );
}
