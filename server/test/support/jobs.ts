import { vi } from 'vitest';
import type { Database } from '../../src/database/pool.ts';

/** Waits until no job is running or due. */
export async function waitUntilJobsFinish(database: Database): Promise<void> {
  const isQueueIdle = async () => {
    const { rowCount } = await database.query(
      `SELECT FROM graphile_worker.jobs
       WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`,
    );
    return rowCount === 0;
  };
  await vi.waitUntil(isQueueIdle, { timeout: 50_000, interval: 20 });
}

export async function runDelayedJobs(database: Database): Promise<void> {
  await database.query(
    'SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await waitUntilJobsFinish(database);
}
