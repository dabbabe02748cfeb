import { createHash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/pool.ts';
import { ApiError } from './apiError.ts';

export interface RateLimit {
  /** Unique among all limits. */
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one use by `key`, and throws `rate_limited` above `limit.maxCount`. */
  consume(limit: RateLimit, key: string): Promise<void>;
  /** Reverses one `consume`. */
  refund(limit: RateLimit, key: string): Promise<void>;
}

/** Keys include e-mail and IP addresses, so only their hashes are stored. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

export function createRateLimiter(pool: pg.Pool): RateLimiter {
  const storesByName = new Map<string, RateLimiterPostgres>();

  function getStore({ name, maxCount, windowSeconds }: RateLimit): RateLimiterPostgres {
    const store =
      storesByName.get(name) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
    storesByName.set(name, store);
    return store;
  }

  return {
    async consume(limit, key) {
      try {
        await getStore(limit).consume(hashKey(key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `${limit.name} exceeds ${limit.maxCount} requests in ${limit.windowSeconds} s`;
        throw new ApiError('rate_limited', message, { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
      }
    },
    async refund(limit, key) {
      await getStore(limit).reward(hashKey(key));
    },
  };
}

export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
