import { correctQuery, tokenizeQuery, type SearchQuery, type SearchResults } from '@hemlore/contract';
import { z } from 'zod';
import { hideSelectivity } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRows } from '../../database/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, decodeCursor, formatCursorTimestamp, timeAndIdCursorSchema } from '../../http/cursor.ts';
import { pieceStore, toPiece, type PieceRow } from '../pieces/repository.ts';
import { fetchCorrectedPage } from './correctedPage.ts';

const closetCursorSchema = timeAndIdCursorSchema.rest(z.string());

// A closet is small enough to scan, so `search_text` (a space before each token) has no index.
const SEARCH_PIECES_STATEMENT = prepareStatement(`
  SELECT ${pieceStore.selectList}, ${formatCursorTimestamp('r.created_at')} AS "cursorTime" FROM pieces r
  WHERE owner_id = $1 AND ${hideSelectivity('search_text LIKE ALL ($2) OR search_text LIKE ALL ($3)')}
    AND (created_at, id) < ($4, $5)
  ORDER BY created_at DESC, id DESC LIMIT (SELECT $6::integer)`);

const LIST_WORDS_STATEMENT = prepareStatement(`
  SELECT word FROM (SELECT unnest(string_to_array(search_text, ' ')) AS word FROM pieces WHERE owner_id = $1) words
  GROUP BY word ORDER BY count(*) DESC, word`);

async function listClosetWords(database: Database, ownerId: string): Promise<string[]> {
  const rows = await queryRows<{ word: string }>(database, LIST_WORDS_STATEMENT, [ownerId]);
  return rows.map(({ word }) => word);
}

export async function searchCloset(
  { config, pool }: Dependencies,
  ownerId: string,
  query: SearchQuery,
): Promise<SearchResults<'closet'>> {
  const [beforeTime, beforeId, cursorCorrection] = decodeCursor(query.cursor, closetCursorSchema) ?? [
    'infinity',
    ownerId,
  ];
  const page = await fetchCorrectedPage({
    query: query.q,
    cursorCorrection,
    listCorrections: async () => [correctQuery(query.q, await listClosetWords(pool, ownerId))],
    async fetchPage(correction) {
      const [joinedPatterns, splitPatterns] = tokenizeQuery(correction || query.q).map((tokens) =>
        tokens.map((token) => `% ${token}%`),
      );
      const values = [ownerId, joinedPatterns, splitPatterns, beforeTime, beforeId, query.limit + 1];
      return createPage(
        await queryRows<PieceRow & { cursorTime: string }>(pool, SEARCH_PIECES_STATEMENT, values),
        query.limit,
        (row) => [row.cursorTime, row.id, correction],
        (row) => toPiece(config.publicUrl, row),
      );
    },
  });
  return { scope: 'closet', ...page };
}
