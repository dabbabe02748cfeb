import { handleSchema, type SearchQuery, type SearchResults } from '@hemlore/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, decodeCursor } from '../../http/cursor.ts';
import { toMemberListItem } from '../social/memberRows.ts';
import { listMatchingMembers, type RankedMemberRow } from './peopleRepository.ts';

const peopleCursorSchema = z.tuple([z.int32(), handleSchema]);

/** Lists an exact handle first, then other matches by follower count. */
export async function searchPeople(
  { config, pool }: Dependencies,
  viewerId: string,
  query: SearchQuery,
): Promise<SearchResults<'people'>> {
  const cursor = decodeCursor(query.cursor, peopleCursorSchema);
  const rows = await listMatchingMembers(pool, viewerId, query.q, query.limit, cursor);
  const getCursor = (row: RankedMemberRow) => [row.rank, row.handle];
  return {
    scope: 'people',
    ...createPage(rows, query.limit, getCursor, (row) => toMemberListItem(config.publicUrl, row)),
  };
}
