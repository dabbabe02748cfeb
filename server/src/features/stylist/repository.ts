import type { SourcePiece } from '../../ai/stylist/outfitRequest.ts';
import type { Database } from '../../database/pool.ts';
import { queryRow, queryRows } from '../../database/queries.ts';

export interface StylistRequestLog {
  userId: string;
  occasion: string;
  mood: string | null;
  sourceCount: number;
}

/** `localDate` is today in the user's time zone, in which wears are dated. Without it, `daysSinceWorn` is `null`. */
export function listActivePieces(database: Database, userId: string, localDate?: string): Promise<SourcePiece[]> {
  return queryRows<SourcePiece>(
    database,
    `SELECT p.id, p.name, p.category, p.colours, p.tags, p.season, a.description,
       p.lifecycle_status AS "lifecycleStatus", p.rotation_order IS NOT NULL AS "inRotation",
       $2::date - (SELECT max(worn_on) FROM wears WHERE piece_id = p.id) AS "daysSinceWorn"
     FROM pieces p LEFT JOIN photo_analyses a USING (photo_key)
     WHERE p.owner_id = $1 AND p.lifecycle_status = 'active'
     ORDER BY p.created_at DESC, p.id`,
    [userId, localDate],
  );
}

/** A request without a status counts while it can still be running; an older one belonged to a process that died. */
export function getQuotaUsage(database: Database, userId: string) {
  return queryRow<{ now: string; resetsAt: string | null; usedCount: number }>(
    database,
    `SELECT statement_timestamp() AS now, latest.resets_at AS "resetsAt",
       (SELECT count(*) FROM stylist_requests
        WHERE user_id = $1 AND quota_resets_at = latest.resets_at AND quota_resets_at > statement_timestamp()
          AND (status = 'ok' OR (status IS NULL AND created_at > now() - interval '2 minutes'))) AS "usedCount"
     FROM (SELECT max(quota_resets_at) AS resets_at FROM stylist_requests WHERE user_id = $1) latest`,
    [userId],
  );
}

export async function insertRequest(
  client: Database,
  { userId, occasion, mood, sourceCount }: StylistRequestLog,
  resetsAt: Date,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    client,
    `INSERT INTO stylist_requests (user_id, occasion, mood, source_count, quota_resets_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [userId, occasion, mood, sourceCount, resetsAt],
  );
  return id;
}

/** A request with no result is logged as failed, which returns it to the quota. */
export async function completeRequest(database: Database, requestId: string, resultCount: number): Promise<void> {
  await database.query('UPDATE stylist_requests SET result_count = $2, status = $3 WHERE id = $1', [
    requestId,
    resultCount,
    resultCount > 0 ? 'ok' : 'failed',
  ]);
}
