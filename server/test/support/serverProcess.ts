import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createPool } from '../../src/database/pool.ts';
import { createLogger } from '../../src/logger.ts';
import { createTemporaryDatabase } from './postgres.ts';
import { startSmtpServer } from './smtpServer.ts';
import { createTemporaryDirectory } from './temporaryDirectory.ts';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the built server until the current test ends. */
export async function startServerProcess(env: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exitEvent;
  }
  onTestFinished(kill);
  const logLines = createInterface(child.stdout);
  const waitForLogEntry = (message: string) =>
    new Promise<{ url: string }>((resolve, reject) => {
      logLines.on('line', (line) => line.includes(message) && resolve(JSON.parse(line)));
      logLines.on('close', () => reject(new Error(`server exited before logging "${message}"`)));
    });
  const { url } = await waitForLogEntry('server listening');
  return { url, child, exitEvent, kill, waitForLogEntry };
}

/** Creates the database, media directory and SMTP server that processes share until the current test ends. */
export async function createProcessResources(templateName?: string) {
  const [database, smtp] = await Promise.all([createTemporaryDatabase({ templateName }), startSmtpServer()]);
  const directory = await createTemporaryDirectory();
  const pool = createPool({ connectionString: database.url, max: 2 }, createLogger('silent'));
  onTestFinished(async () => {
    await Promise.all([pool.end().then(database.drop), smtp.stop()]);
  });
  const env = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    PGAPPNAME: database.name,
    PUBLIC_URL: 'https://api.hemlore.test',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'hello@hemlore.test',
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    // This directory does not exist, so the server neither downloads nor loads a model.
    VISION_MODEL_DIRECTORY: path.join(directory, 'model'),
    PORT: '0',
  };
  return { env, pool, smtp };
}
