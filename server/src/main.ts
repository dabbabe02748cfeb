import { ConfigError, loadConfig } from './config.ts';
import { isTransientDatabaseError } from './database/errors.ts';
import { startServer, type RunningServer } from './startServer.ts';

const LOG_FLUSH_TIMEOUT_MS = 1000;

function describeStartupError(error: unknown): unknown {
  if (error instanceof ConfigError) return error.message;
  if (isTransientDatabaseError(error)) return `Cannot connect to DATABASE_URL: ${String(error)}`;
  return error;
}

function exitAfterLogFlush(exitCode: number): void {
  const exitProcess = () => process.exit(exitCode);
  process.stdout.write('', exitProcess);
  setTimeout(exitProcess, LOG_FLUSH_TIMEOUT_MS);
}

/** `stop` alone can take hours: it awaits jobs, and the job runner's retries while the database is unavailable. */
async function stopAndExit({ stop, dependencies: { config, logger } }: RunningServer): Promise<void> {
  const timer = setTimeout(() => {
    logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_SECONDS (${config.shutdownTimeoutSeconds})`);
    exitAfterLogFlush(1);
  }, config.shutdownTimeoutSeconds * 1000);
  await stop();
  clearTimeout(timer);
  exitAfterLogFlush(0);
}

try {
  const server = await startServer(loadConfig(process.env));
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => stopAndExit(server));
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
