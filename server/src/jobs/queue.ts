import type { Database } from '../database/pool.ts';

interface JobOptions {
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
  /** Jobs that share a queue name run one at a time. */
  queueName?: string;
  delaySeconds?: number;
  maxAttempts?: number;
  /** Lower values run first. Defaults to 0. */
  priority?: number;
}

/** Adds a job for a task in `createTaskList`. Given a transaction's client, the job commits with that transaction. */
export async function enqueueJob(
  database: Database,
  taskName: string,
  payload: object,
  { jobKey, queueName, delaySeconds = 0, maxAttempts, priority }: JobOptions = {},
): Promise<void> {
  await database.query(
    `SELECT FROM graphile_worker.add_job($1, $2::json, job_key => $3, queue_name => $4,
       run_at => now() + make_interval(secs => $5), max_attempts => $6, priority => $7)`,
    [taskName, JSON.stringify(payload), jobKey, queueName, delaySeconds, maxAttempts, priority],
  );
}
