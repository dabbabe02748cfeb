import pg from 'pg';
import { parseModeratorCommand } from './features/moderation/moderatorCommands.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

try {
  const runCommand = parseModeratorCommand(process.argv.slice(2));
  const connectionString = process.env.DATABASE_URL?.trim();
  if (!connectionString) throw new Error('DATABASE_URL is required: set it to the value that the server uses');

  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  console.log(await runCommand(client).finally(() => client.end()));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
