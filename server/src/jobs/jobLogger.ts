import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';
import { redactEmails } from '../logger.ts';

const LOG_LEVEL_BY_JOB_LOG_LEVEL = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger((scope) => (level, message) => {
    logger[LOG_LEVEL_BY_JOB_LOG_LEVEL[level]](scope, redactEmails(message));
  });
}
