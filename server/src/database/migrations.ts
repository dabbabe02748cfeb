import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { createJobLogger } from '../jobs/jobLogger.ts';
import { MIGRATIONS_DIRECTORY } from '../runtimePaths.ts';
import { createPool } from './pool.ts';

/** Applies the schema and job queue migrations under an advisory lock, so several processes may start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool({ connectionString: databaseUrl, max: 2 }, logger);
  try {
    const client = await pool.connect();
    try {
      await client.query(`SELECT pg_advisory_lock(hashtext('hemlore migrations'))`);
      const appliedMigrations = await runSchemaMigrations({
        dbClient: client,
        dir: MIGRATIONS_DIRECTORY,
        migrationsTable: 'migrations',
        direction: 'up',
        noLock: true,
        log: (message) => logger.debug(message),
      });
      for (const { name } of appliedMigrations) logger.info({ migration: name }, 'migration applied');
      await runJobQueueMigrations({ pgPool: pool, logger: createJobLogger(logger) });
    } finally {
      client.release();
    }
  } finally {
    // Closing the connection releases the lock.
    await pool.end();
  }
}
