import { MAX_DAILY_STYLIST_REQUEST_COUNT } from '@hemlore/contract';
import type { Pool } from 'pg';
import { type Database, withTransaction } from '../../database/pool.ts';
import { ApiError } from '../../http/apiError.ts';
import { lockOwner } from '../sync/changeLog.ts';
import { findNextLocalMidnight } from './localDay.ts';
import { getQuotaUsage, insertRequest, type StylistRequestLog } from './repository.ts';

/** Just under the shortest local day. Resets are at least this far apart, whatever time zone the user switches to. */
const MIN_QUOTA_PERIOD_MS = 23 * 3_600_000 - 1;

export async function countRemainingRequests(database: Database, userId: string): Promise<number> {
  const { usedCount } = await getQuotaUsage(database, userId);
  return Math.max(0, MAX_DAILY_STYLIST_REQUEST_COUNT - usedCount);
}

/** Logs a running request and returns its id, or throws `stylist_limit_reached`. */
export function reserveRequest(
  pool: Pool,
  { timeZone, ...request }: StylistRequestLog & { timeZone: string },
): Promise<string> {
  return withTransaction(pool, async (client) => {
    await lockOwner(client, request.userId);
    const { now, resetsAt, usedCount } = await getQuotaUsage(client, request.userId);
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
        ? new Date(latestResetMs)
        : findNextLocalMidnight(Math.max(nowMs, latestResetMs + MIN_QUOTA_PERIOD_MS), timeZone);
    return insertRequest(client, request, nextReset);
  });
}
