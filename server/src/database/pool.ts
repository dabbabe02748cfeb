import pg from 'pg';
import type { Logger } from 'pino';
import { isTransientDatabaseError } from './errors.ts';
import { createTypeParsers } from './typeParsers.ts';

/** A pool or a transaction's client. */
export type Database = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;
/** Bounds how long a pool stays connected to a server that is no longer the primary. */
const CONNECTION_LIFETIME_SECONDS = 300;

interface PoolOptions extends Omit<pg.PoolConfig, 'onConnect'> {
  sessionSettings?: Record<string, string | number>;
}

/** Creates a pool that logs and replaces broken connections; without the listeners they would end the process. */
export function createPool({ sessionSettings, ...options }: PoolOptions, logger: Logger): pg.Pool {
  // pg parses no other date style.
  const settings = { datestyle: 'ISO', ...sessionSettings };
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    maxLifetimeSeconds: CONNECTION_LIFETIME_SECONDS,
    // As startup parameters, the settings would be replaced by `options` in the URL and refused by PgBouncer.
    onConnect: (client) => client.query('SELECT set_config(key, value, false) FROM json_each_text($1)', [settings]),
    ...options,
  });
  pool.on('connect', (client) => client.on('error', (err) => logger.warn({ err }, 'database connection lost')));
  pool.on('error', (err) => logger.debug({ err }, 'idle database connection removed'));
  return pool;
}

/** Creates the pool for requests, which parses values with `createTypeParsers`. */
export function createRequestPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  return createPool(
    {
      connectionString: databaseUrl,
      max: poolSize,
      idleTimeoutMillis: 60_000,
      // Ends the wait when the network drops packets, in which case the server's timeout never arrives.
      query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
      sessionSettings: {
        statement_timeout: STATEMENT_TIMEOUT_MS,
        idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
        // JIT compilation takes longer than any of the API's queries.
        jit: 'off',
        // UTC timestamps are the fastest to parse.
        timezone: 'UTC',
      },
      types: createTypeParsers(),
    },
    logger,
  );
}

export async function withTransaction<Result>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let shouldDiscardConnection = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    shouldDiscardConnection = isTransientDatabaseError(error);
    await client.query('ROLLBACK').catch(() => (shouldDiscardConnection = true));
    throw error;
  } finally {
    client.release(shouldDiscardConnection);
  }
}
