import { handleSchema, listTokenPrefixes, tokenizeText, type SearchQuery, type SearchResults } from '@hemlore/contract';
import { z } from 'zod';
import { buildProfileAccessCondition } from '../../access/conditions.ts';
import { createParameterList } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRow, queryRows } from '../../database/queries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, decodeCursor } from '../../http/cursor.ts';
import { buildMemberListItemColumns, toMemberListItem, type MemberListItemRow } from '../social/memberRows.ts';
import { buildSearchCondition, EXACT_MATCH_RANK } from './searchCondition.ts';

type RankedMemberRow = MemberListItemRow & { rank: number };

const peopleCursorSchema = z.tuple([z.int32(), handleSchema]);

/** Call it in each transaction that changes a member's handle or display name. */
export async function updateMemberSearchIndex(database: Database, userId: string): Promise<void> {
  const sql = `SELECT concat_ws(' ', handle, display_name) AS text FROM users WHERE id = $1`;
  const { text } = await queryRow<{ text: string }>(database, sql, [userId]);
  await database.query('UPDATE users SET search_prefixes = $2 WHERE id = $1', [
    userId,
    listTokenPrefixes(tokenizeText(text)),
  ]);
}

/** Lists an exact handle first, then other matches by follower count. */
export async function searchPeople(
  { config, pool }: Dependencies,
  viewerId: string,
  query: SearchQuery,
): Promise<SearchResults<'people'>> {
  const [afterRank, afterHandle] = decodeCursor(query.cursor, peopleCursorSchema) ?? [EXACT_MATCH_RANK, ''];
  const parameters = createParameterList([viewerId]);
  const exactCondition = `lower(handle) = ${parameters.add(query.q.replace(/^@/, '').toLowerCase(), 'text')}`;
  // The access check and the follow lookup run after the sort, on the rows of one page only.
  const sql = `
    SELECT ${buildMemberListItemColumns('member', '$1')}, rank FROM (
      SELECT *, CASE WHEN ${exactCondition} THEN ${EXACT_MATCH_RANK} ELSE -follower_count END AS rank
      FROM users member WHERE handle IS NOT NULL AND (${exactCondition} OR ${buildSearchCondition('member', query.q, parameters)})
      ORDER BY rank, handle OFFSET 0
    ) member
    WHERE (rank, handle) > (${parameters.add(afterRank, 'integer')}, ${parameters.add(afterHandle, 'text')})
      AND ${buildProfileAccessCondition('member', '$1')}
    ORDER BY rank, handle LIMIT ${parameters.add(query.limit + 1, 'integer')}`;
  const rows = await queryRows<RankedMemberRow>(pool, prepareStatement(sql), parameters.values);
  const getCursor = (row: RankedMemberRow) => [row.rank, row.handle];
  return {
    scope: 'people',
    ...createPage(rows, query.limit, getCursor, (row) => toMemberListItem(config.publicUrl, row)),
  };
}
