import { MAX_DAILY_STYLIST_REQUEST_COUNT } from '@hemlore/contract';
import type { Pool } from 'pg';
import { type Database, withTransaction } from '../../database/pool.ts';
import { queryRow } from '../../database/queries.ts';
import { ApiError } from '../../http/apiError.ts';
import { lockOwner } from '../sync/changeLog.ts';
import { findNextLocalMidnight } from './localDay.ts';

/** Just under the shortest local day. Resets are at least this far apart, whatever time zone the user switches to. */
const MIN_QUOTA_PERIOD_MS = 23 * 3_600_000 - 1;

interface StylistRequestLog {
  userId: string;
  timeZone: string;
  occasion: string;
  mood: string | null;
  sourceCount: number;
}

/** A request without a status counts while it can still be running; an older one belonged to a process that died. */
function getQuotaUsage(database: Database, userId: string) {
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

export async function countRemainingRequests(database: Database, userId: string): Promise<number> {
  const { usedCount } = await getQuotaUsage(database, userId);
  return Math.max(0, MAX_DAILY_STYLIST_REQUEST_COUNT - usedCount);
}

/** Logs a running request and returns its id, or throws `stylist_limit_reached`. */
export function reserveRequest(
  pool: Pool,
  { userId, timeZone, occasion, mood, sourceCount }: StylistRequestLog,
): Promise<string> {
  return withTransaction(pool, async (client) => {
    await lockOwner(client, userId);
    const { now, resetsAt, usedCount } = await getQuotaUsage(client, userId);
    const nowMs = Date.parse(now);
    const latestResetMs = resetsAt ? Date.parse(resetsAt) : 0;
    if (usedCount >= MAX_DAILY_STYLIST_REQUEST_COUNT) {
      throw new ApiError(
        'stylist_limit_reached',
        `request count ${usedCount + 1} exceeds MAX_DAILY_STYLIST_REQUEST_COUNT (${MAX_DAILY_STYLIST_REQUEST_COUNT})`,
        { retryAfterSeconds: Math.ceil((latestResetMs - nowMs) / 1000) },
      );
    }
    const nextReset =
      latestResetMs > nowMs
        ? resetsAt
        : findNextLocalMidnight(Math.max(nowMs, latestResetMs + MIN_QUOTA_PERIOD_MS), timeZone);
    const { id } = await queryRow<{ id: string }>(
      client,
      `INSERT INTO stylist_requests (user_id, occasion, mood, source_count, quota_resets_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING id`,
      [userId, occasion, mood, sourceCount, nextReset],
    );
    return id;
  });
}

/** A request with no result is logged as failed, which returns it to the quota. */
export async function completeRequest(database: Database, requestId: string, resultCount: number): Promise<void> {
  await database.query('UPDATE stylist_requests SET result_count = $2, status = $3 WHERE id = $1', [
    requestId,
    resultCount,
    resultCount > 0 ? 'ok' : 'failed',
  ]);
}
