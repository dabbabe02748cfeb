import { ConfigError, loadConfig } from './config.ts';
import { isTransientDatabaseError } from './database/errors.ts';
import { startServer } from './startServer.ts';

function describeStartupError(error: unknown): unknown {
  if (error instanceof ConfigError) return error.message;
  if (isTransientDatabaseError(error)) return `Cannot connect to DATABASE_URL: ${String(error)}`;
  return error;
}

try {
  const server = await startServer(loadConfig(process.env));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, async () => {
      await server.stop();
      process.exit(0);
    });
  }
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
