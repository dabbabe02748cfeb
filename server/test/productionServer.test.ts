import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { json as readJson } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from './support/apiClient.ts';
import { createTemporaryDatabase } from './support/postgres.ts';
import { startSmtpServer } from './support/smtpServer.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const runNode = (args: string[], env = process.env) =>
  promisify(execFile)(process.execPath, args, { cwd: SERVER_DIRECTORY, env });

async function startServerProcess(env: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    // This directory holds no model, so the server runs without one and downloads nothing.
    env: { VISION_MODEL_DIRECTORY: SERVER_DIRECTORY, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exitEvent = once(child, 'exit');
  const logLines = createInterface(child.stdout);
  const waitForLogEntry = (message: string) =>
    new Promise<{ url: string }>((resolve, reject) => {
      logLines.on('line', (line) => line.includes(message) && resolve(JSON.parse(line)));
      logLines.on('close', () => reject(new Error(`server exited before logging "${message}"`)));
    });
  const { url } = await waitForLogEntry('server listening');
  return { url, child, exitEvent, waitForLogEntry };
}

beforeAll(() => runNode(['--import', 'tsx', 'scripts/build.ts']));

test('the built server exits naming every missing or invalid setting', async () => {
  const { code, stderr } = await runNode(['dist/main.js'], { PUBLIC_URL: 'hemlore', PORT: 'x', MAIL_FROM: ' ' }).catch(
    (error) => error,
  );
  expect(code).toBe(1);
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'MEDIA_DIRECTORY']) {
    expect(stderr).toContain(`${name}: is required`);
  }
  expect(stderr).toMatch(/PUBLIC_URL: must be.*PORT: /s);
});

test('two built servers migrate one database together, share state, and drain on SIGTERM', async () => {
  const [database, smtp] = await Promise.all([createTemporaryDatabase(), startSmtpServer()]);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hemlore-media-'));
  onTestFinished(async () => {
    await Promise.all([database.drop(), smtp.stop(), rm(mediaDirectory, { recursive: true })]);
  });
  const env = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://api.hemlore.test',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'hello@hemlore.test',
    MEDIA_DIRECTORY: mediaDirectory,
    PORT: '0',
  };
  const [firstServer, secondServer] = await Promise.all([startServerProcess(env), startServerProcess(env)]);

  const email = 'ana@hemlore.test';
  await createApiClient(firstServer.url).post('/auth/code', { email }).expect(204);
  const credentials = { email, code: smtp.getLatestCode(email) };
  const { accessToken } = (await createApiClient(secondServer.url).post('/auth/verify', credentials)).body;
  const heicPhoto = await readFile(new URL('fixtures/quadrants-display-p3.heic', import.meta.url));
  const { photoUrl } = await createApiClient(firstServer.url, accessToken).uploadPhoto(heicPhoto);
  await createApiClient(secondServer.url, accessToken).get(photoUrl).expect(200);
  expect((await runNode(['scripts/moderator.js', 'list'], env)).stdout).toBe('No moderators\n');

  const activeRequest = sendHttpRequest(`${firstServer.url}/account`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(activeRequest, 'continue');
  firstServer.child.kill('SIGTERM');
  await firstServer.waitForLogEntry('server draining');
  const [response] = await once(activeRequest.end('{"bio":"Saved"}'), 'response');
  expect(await readJson(response)).toMatchObject({ bio: 'Saved' });
  expect(await firstServer.exitEvent).toEqual([0, null]);
});
