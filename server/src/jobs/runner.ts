import { setTimeout as delay } from 'node:timers/promises';
import { run, type Runner } from 'graphile-worker';
import { createPool } from '../database/pool.ts';
import type { Dependencies } from '../dependencies.ts';
import { createJobLogger } from './jobLogger.ts';
import { releaseStaleJobLocks } from './queue.ts';
import { CRONTAB_LINES, createTaskList } from './tasks.ts';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 1000;
const LOCK_CHECK_INTERVAL_MS = 30_000;

/** Runs queued and scheduled jobs until `stop` is called. The runner is restarted after a database outage ends it. */
export function startJobRunner(dependencies: Dependencies): { stop(): Promise<void> } {
  const { config, logger } = dependencies;
  // graphile-worker needs the default type parsers and holds one connection for LISTEN.
  const pool = createPool({ connectionString: config.databaseUrl, max: JOB_CONCURRENCY + 1 }, logger);
  const abortController = new AbortController();
  const { signal } = abortController;

  async function waitUntilStopped(runner: Runner): Promise<void> {
    const stopRunner = () => runner.stop().catch((err: unknown) => logger.debug({ err }, 'job runner stop failed'));
    if (signal.aborted) await stopRunner();
    signal.addEventListener('abort', stopRunner);
    await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
  }

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      await run({
        pgPool: pool,
        taskList: createTaskList(dependencies),
        crontab: CRONTAB_LINES.join('\n'),
        concurrency: JOB_CONCURRENCY,
        noHandleSignals: true,
        logger: createJobLogger(logger),
      })
        .then(waitUntilStopped)
        .catch((err: unknown) => logger.error({ err }, 'job runner failed'));
      if (!signal.aborted) await delay(RESTART_DELAY_MS);
    }
  }

  async function monitorJobLocks(): Promise<void> {
    while (!signal.aborted) {
      await releaseStaleJobLocks(pool).catch((err: unknown) => logger.warn({ err }, 'job lock check failed'));
      await delay(LOCK_CHECK_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const supervision = Promise.all([superviseRunner(), monitorJobLocks()]).then(() => pool.end());
  return {
    stop() {
      abortController.abort();
      return supervision;
    },
  };
}
