import { correctQuery, type SearchQuery, type SearchResults } from '@hemlore/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, decodeCursor, timeAndIdCursorSchema } from '../../http/cursor.ts';
import { toPiece } from '../pieces/repository.ts';
import { listClosetWords, listMatchingPieces } from './closetRepository.ts';
import { fetchCorrectedPage } from './correctedPage.ts';

const closetCursorSchema = timeAndIdCursorSchema.rest(z.string());

export async function searchCloset(
  { config, pool }: Dependencies,
  ownerId: string,
  query: SearchQuery,
): Promise<SearchResults<'closet'>> {
  const [beforeTime, beforeId, cursorCorrection] = decodeCursor(query.cursor, closetCursorSchema) ?? [];
  const page = await fetchCorrectedPage({
    query: query.q,
    cursorCorrection,
    listCorrections: async () => [correctQuery(query.q, await listClosetWords(pool, ownerId))],
    fetchPage: async (correction) =>
      createPage(
        await listMatchingPieces(pool, ownerId, correction || query.q, query.limit, beforeTime, beforeId),
        query.limit,
        (row) => [row.cursorTime, row.id, correction],
        (row) => toPiece(config.publicUrl, row),
      ),
  });
  return { scope: 'closet', ...page };
}
