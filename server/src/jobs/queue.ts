import type { Database } from '../database/pool.ts';

const JOB_LOCK_TIMEOUT = '2 minutes';

interface JobOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  delaySeconds?: number;
  /** Lower values run first. Defaults to 0. */
  priority?: number;
}

/** Adds a job for a task in `createTaskList`. Given a transaction's client, the job commits with that transaction. */
export async function enqueueJob(
  database: Database,
  taskName: string,
  payload: object,
  { jobKey, delaySeconds = 0, priority }: JobOptions = {},
): Promise<void> {
  await database.query(
    `SELECT FROM graphile_worker.add_job($1, $2::json, job_key => $3,
       run_at => now() + make_interval(secs => $4), priority => $5)`,
    [taskName, JSON.stringify(payload), jobKey, delaySeconds, priority],
  );
}

/**
 * Requeues the jobs of a runner that died or lost its connection, which graphile-worker would keep locked for four
 * hours. A slower job than `JOB_LOCK_TIMEOUT` runs twice, so every task must be idempotent.
 */
export async function releaseStaleJobLocks(database: Database): Promise<void> {
  await database.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at < now() - $1::interval HAVING count(*) > 0`,
    [JOB_LOCK_TIMEOUT],
  );
}
