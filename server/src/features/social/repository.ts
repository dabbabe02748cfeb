import type { Follow } from '@hemlore/contract';
import { buildProfileAccessCondition } from '../../access/conditions.ts';
import type { Database } from '../../database/pool.ts';
import { prepareStatement, queryOptionalRow, queryRow, queryRows } from '../../database/queries.ts';
import { formatCursorTimestamp } from '../../http/cursor.ts';
import { buildMemberSummaryColumns, type MemberSummaryRow } from './memberRows.ts';

const BLOCK_CONDITION = 'EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN (($1, $2), ($2, $1)))';

/** The block check also applies to moderators, who can read the profile of a member who blocked them. */
export function findFollowableMember(database: Database, viewerId: string, userId: string) {
  return queryOptionalRow<{ id: string }>(
    database,
    `SELECT u.id FROM users u
     WHERE u.id = $2 AND ${buildProfileAccessCondition('u', '$1')} AND NOT ${BLOCK_CONDITION}`,
    [viewerId, userId],
  );
}

/** Inserts the follow if it is absent, and increments both counts only then. */
export function insertFollow(client: Database, followerId: string, followeeId: string): Promise<Follow> {
  return queryRow<Follow>(
    client,
    `WITH inserted AS (
       INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING *
     ), counted AS (
       UPDATE users
       SET following_count = following_count + (id = follower_id)::integer,
         follower_count = follower_count + (id = followee_id)::integer
       FROM inserted WHERE id IN ($1, $2)
     )
     SELECT follower_id AS "followerId", followee_id AS "followeeId", created_at AS "createdAt"
     FROM (TABLE inserted UNION ALL SELECT * FROM follows WHERE follower_id = $1 AND followee_id = $2) follow`,
    [followerId, followeeId],
  );
}

function buildDeleteFollowsStatement(condition: string): string {
  return `
    WITH deleted AS (DELETE FROM follows WHERE ${condition} RETURNING follower_id, followee_id)
    UPDATE users u
    SET following_count = u.following_count - removed.following_count,
      follower_count = u.follower_count - removed.follower_count
    FROM (
      SELECT user_id, count(*) FILTER (WHERE user_id = follower_id) AS following_count,
        count(*) FILTER (WHERE user_id = followee_id) AS follower_count
      FROM deleted, unnest(ARRAY[follower_id, followee_id]) AS user_id
      GROUP BY user_id
    ) removed
    WHERE u.id = removed.user_id`;
}

export async function deleteFollow(client: Database, followerId: string, followeeId: string): Promise<void> {
  await client.query(buildDeleteFollowsStatement('follower_id = $1 AND followee_id = $2'), [followerId, followeeId]);
}

export async function deleteAllFollows(client: Database, userId: string): Promise<void> {
  await client.query(buildDeleteFollowsStatement('follower_id = $1 OR followee_id = $1'), [userId]);
}

/** Lists the ids of the user's followers and followees. */
export async function listConnectedUserIds(database: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT followee_id AS id FROM follows WHERE follower_id = $1
     UNION SELECT follower_id FROM follows WHERE followee_id = $1`,
    [userId],
  );
  return rows.map((row) => row.id);
}

/** Returns `undefined` unless `blockerId` can see `blockedId`, or a block in either direction already separates them. */
export function insertBlock(client: Database, blockerId: string, blockedId: string) {
  return queryOptionalRow<{ blockedId: string }>(
    client,
    `INSERT INTO blocks (blocker_id, blocked_id)
     SELECT $1, u.id FROM users u
     WHERE u.id = $2 AND (${buildProfileAccessCondition('u', '$1')} OR ${BLOCK_CONDITION})
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = blocks.created_at
     RETURNING blocked_id AS "blockedId"`,
    [blockerId, blockedId],
  );
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [blockerId, blockedId]);
}

const BLOCKED_MEMBERS_STATEMENT = prepareStatement(`
  SELECT ${buildMemberSummaryColumns('u')}, ${formatCursorTimestamp('b.created_at')} AS "cursorTime"
  FROM blocks b JOIN users u ON u.id = b.blocked_id
  WHERE b.blocker_id = $1 AND (b.created_at, b.blocked_id) < (coalesce($3::timestamptz, 'infinity'), $4)
  ORDER BY b.created_at DESC, b.blocked_id DESC
  LIMIT $2`);

export function listBlockedMemberRows(database: Database, blockerId: string, limit: number, cursor?: [string, string]) {
  return queryRows<MemberSummaryRow & { cursorTime: string }>(database, BLOCKED_MEMBERS_STATEMENT, [
    blockerId,
    limit,
    cursor?.[0],
    cursor?.[1],
  ]);
}
