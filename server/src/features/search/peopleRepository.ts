import { listTokenPrefixes, tokenizeText } from '@hemlore/contract';
import { buildProfileAccessCondition } from '../../access/conditions.ts';
import { createParameterList, type ParameterList } from '../../database/parameters.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryRow, queryRows } from '../../database/queries.ts';
import { buildMemberListItemColumns, type MemberListItemRow } from '../social/memberRows.ts';
import { buildSearchCondition, EXACT_MATCH_RANK } from './searchCondition.ts';

export type RankedMemberRow = MemberListItemRow & { rank: number };

const MAX_SHORT_QUERY_LENGTH = 3;
const SHORT_QUERY_SCAN_COUNT = 400;

/** Call it in each transaction that changes a member's handle or display name. */
export async function updateMemberSearchIndex(database: Database, userId: string): Promise<void> {
  const sql = `SELECT concat_ws(' ', handle, display_name) AS text FROM users WHERE id = $1`;
  const { text } = await queryRow<{ text: string }>(database, sql, [userId]);
  await database.query('UPDATE users SET search_prefixes = $2 WHERE id = $1', [
    userId,
    listTokenPrefixes(tokenizeText(text)),
  ]);
}

/**
 * Selects the matches that follow the cursor, in order. The branches run lazily: the exact handle; a scan of the next
 * most followed members, which fills the page of a short query; and the search index, whose matches must be sorted.
 */
function buildRankedMatchesQuery(query: string, [afterRank, afterHandle]: [number, string], parameters: ParameterList) {
  const cursor = `(${parameters.add(afterRank, 'integer')}, ${parameters.add(afterHandle, 'text')})`;
  const scanCount = parameters.add(query.length <= MAX_SHORT_QUERY_LENGTH ? SHORT_QUERY_SCAN_COUNT : 1, 'integer');
  const matchCondition = `${buildSearchCondition('member', query, parameters)}
    AND handle IS DISTINCT FROM (SELECT handle FROM exact_match)`;
  // `OFFSET 0` keeps the last branch off users_search_rank_index, which would visit every member for a rare name.
  return `
    WITH exact_match AS (
      SELECT ctid AS row_id, ${EXACT_MATCH_RANK} AS rank, handle FROM users
      WHERE lower(handle) = ${parameters.add(query.replace(/^@/, '').toLowerCase(), 'text')}
    ), scanned_members AS (
      SELECT ctid AS row_id, -follower_count AS rank, handle, ${matchCondition} AS is_match FROM users member
      WHERE handle IS NOT NULL AND (-follower_count, handle) > ${cursor}
      ORDER BY rank, handle LIMIT ${scanCount}
    )
    SELECT row_id, rank FROM exact_match WHERE (rank, handle) > ${cursor}
    UNION ALL SELECT row_id, rank FROM scanned_members WHERE is_match
    UNION ALL (
      SELECT row_id, rank
      FROM (SELECT ctid AS row_id, -follower_count AS rank, handle FROM users member WHERE ${matchCondition} OFFSET 0) member
      WHERE (rank, handle) > (SELECT rank, handle FROM scanned_members OFFSET ${scanCount} - 1) AND handle IS NOT NULL
      ORDER BY rank, handle
    )`;
}

/** Lists up to `limit + 1` of the members that match `query` and that the viewer may see. */
export function listMatchingMembers(
  database: Database,
  viewerId: string,
  query: string,
  limit: number,
  cursor: [rank: number, handle: string] = [EXACT_MATCH_RANK, ''],
): Promise<RankedMemberRow[]> {
  const parameters = createParameterList([viewerId]);
  const sql = `
    SELECT member.*, match.rank FROM (${buildRankedMatchesQuery(query, cursor, parameters)} OFFSET 0) match, LATERAL (
      SELECT ${buildMemberListItemColumns('member', '$1')} FROM users member
      WHERE ctid = match.row_id AND ${buildProfileAccessCondition('member', '$1')} OFFSET 0
    ) member LIMIT ${parameters.add(limit + 1, 'integer')}`;
  return queryRows(database, prepareStatement(sql), parameters.values);
}
