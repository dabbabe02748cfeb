import { tokenizeQuery } from '@hemlore/contract';
import { hideSelectivity } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRows } from '../../database/queries.ts';
import { formatCursorTimestamp } from '../../http/cursor.ts';
import { pieceStore, type PieceRow } from '../pieces/repository.ts';

// A closet is small enough to scan, so `search_text` (a space before each token) has no index.
const SEARCH_PIECES_STATEMENT = prepareStatement(`
  SELECT ${pieceStore.selectList}, ${formatCursorTimestamp('r.created_at')} AS "cursorTime" FROM pieces r
  WHERE owner_id = $1 AND ${hideSelectivity('search_text LIKE ALL ($2) OR search_text LIKE ALL ($3)')}
    AND (created_at, id) < ($4, $5)
  ORDER BY created_at DESC, id DESC LIMIT (SELECT $6::integer)`);

/** Lists up to `limit + 1` of the owner's pieces that match `query`, newest first. */
export function listMatchingPieces(
  database: Database,
  ownerId: string,
  query: string,
  limit: number,
  beforeTime = 'infinity',
  beforeId = ownerId,
): Promise<(PieceRow & { cursorTime: string })[]> {
  const [joinedPatterns, splitPatterns] = tokenizeQuery(query).map((tokens) => tokens.map((token) => `% ${token}%`));
  const values = [ownerId, joinedPatterns, splitPatterns, beforeTime, beforeId, limit + 1];
  return queryRows(database, SEARCH_PIECES_STATEMENT, values);
}

const LIST_WORDS_STATEMENT = prepareStatement(`
  SELECT word FROM (SELECT unnest(string_to_array(search_text, ' ')) AS word FROM pieces WHERE owner_id = $1) words
  GROUP BY word ORDER BY count(*) DESC, word`);

export async function listClosetWords(database: Database, ownerId: string): Promise<string[]> {
  const rows = await queryRows<{ word: string }>(database, LIST_WORDS_STATEMENT, [ownerId]);
  return rows.map(({ word }) => word);
}
