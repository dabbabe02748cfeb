import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { MAX_DAILY_STYLIST_REQUEST_COUNT, MAX_ROTATION_SIZE, type Piece } from '@hemlore/contract';
import type { Response } from 'supertest';
import { beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { enqueueJob } from '../src/jobs/queue.ts';
import { buildPieceBody, createApiClient, type ApiClient } from './support/apiClient.ts';
import { runDelayedJobs, waitUntilJobsFinish } from './support/jobs.ts';
import { waitUntilBlocked } from './support/locks.ts';
import { listMediaFileNames, startPartialUpload } from './support/mediaFiles.ts';
import { registerMember } from './support/members.ts';
import { generatePhoto } from './support/photos.ts';
import { createProcessResources, SERVER_DIRECTORY, startServerProcess } from './support/serverProcess.ts';
import { TEST_TIME_ZONE } from './support/timeZone.ts';

const runNode = (args: string[], env = process.env) =>
  promisify(execFile)(process.execPath, args, { cwd: SERVER_DIRECTORY, env });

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

test('two built servers start together, share sign-ins, limits and jobs, and drain on SIGTERM', async () => {
  const { env, pool, smtp } = await createProcessResources();
  const [firstServer, secondServer] = await Promise.all([startServerProcess(env), startServerProcess(env)]);

  const email = 'ana@hemlore.test';
  await createApiClient(firstServer.url).post('/auth/code', { email }).expect(204);
  const credentials = { email, code: smtp.getLatestCode(email) };
  const { accessToken } = (await createApiClient(secondServer.url).post('/auth/verify', credentials)).body;
  const heicPhoto = await readFile(new URL('fixtures/quadrants-display-p3.heic', import.meta.url));
  const firstClient = createApiClient(firstServer.url, accessToken);
  const secondClient = createApiClient(secondServer.url, accessToken);
  const { photoKey, photoUrl } = await firstClient.uploadPhoto(heicPhoto);
  await secondClient.get(photoUrl).expect(200);
  expect((await runNode(['scripts/moderator.js', 'list'], env)).stdout).toBe('No moderators\n');

  /** Sends two requests more than `limit`, alternating between the servers. The last six are concurrent. */
  async function expectSharedLimit(
    limit: number,
    expectedCode: string,
    sendRequest: (client: ApiClient) => PromiseLike<Response>,
  ) {
    const clients = Array.from({ length: limit + 2 }, (_, index) => (index % 2 ? firstClient : secondClient));
    const responses = [];
    for (const client of clients.slice(0, -6)) responses.push(await sendRequest(client));
    responses.push(...(await Promise.all(clients.slice(-6).map(sendRequest))));
    expect(responses.flatMap(({ body }) => body.error?.code ?? [])).toEqual([expectedCode, expectedCode]);
  }
  await expectSharedLimit(5, 'rate_limited', (client) => client.post('/auth/code', { email }));
  await firstClient.patch('/account', { timeZone: TEST_TIME_ZONE }).expect(200);
  await firstClient.createPiece({ category: 'top', photoKey });
  const bottom = await secondClient.createPiece({ category: 'bottom' });
  await expectSharedLimit(MAX_DAILY_STYLIST_REQUEST_COUNT, 'stylist_limit_reached', (client) =>
    client.post('/ai/stylist', { occasion: 'Everyday', source: 'closet' }),
  );
  await expectSharedLimit(MAX_ROTATION_SIZE, 'rotation_full', (client) =>
    client.post('/pieces', buildPieceBody({ photoKey, inRotation: true })),
  );

  const activeRequest = sendHttpRequest(`${firstServer.url}/pieces/${bottom.id}`, {
    method: 'PATCH',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(activeRequest, 'continue');
  firstServer.child.kill('SIGTERM');
  await firstServer.waitForLogEntry('server draining');
  const [response] = await once(activeRequest.end(JSON.stringify({ photoKey, updatedAt: new Date() })), 'response');
  expect(await readJson(response)).toMatchObject({ photoKey });
  expect(await firstServer.exitEvent).toEqual([0, null]);

  // The first server queued the replaced photo's deletion after it had stopped taking jobs.
  await waitUntilJobsFinish(pool);
  expect(await listMediaFileNames(env.MEDIA_DIRECTORY)).toEqual([`${photoKey}.jpg`, `${photoKey}.webp`]);
});

test.each([
  ['closed', 10],
  ['full', 2000],
])('with a %s log pipe, the server answers %i requests and exits on SIGTERM', async (pipeState, requestCount) => {
  const { env } = await createProcessResources(inject('templateName'));
  const { url, child, exitEvent } = await startServerProcess(env);
  if (pipeState === 'closed') await once(child.stdout.destroy(), 'close');
  else child.stdout.pause();
  for (let index = 0; index < requestCount; index += 1) {
    expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  }
  child.kill('SIGTERM');
  expect(await exitEvent).toEqual([0, null]);
});

test('a shutdown that the database blocks ends at SHUTDOWN_TIMEOUT_SECONDS with exit code 1', async () => {
  const { env, pool } = await createProcessResources(inject('templateName'));
  const server = await startServerProcess({ ...env, SHUTDOWN_TIMEOUT_SECONDS: '1' });
  const lockClient = await pool.connect();
  onTestFinished(() => lockClient.release(true));
  await lockClient.query('BEGIN; LOCK TABLE graphile_worker._private_jobs');
  await waitUntilBlocked(lockClient, 1);

  server.child.kill('SIGTERM');
  await server.waitForLogEntry('shutdown exceeded SHUTDOWN_TIMEOUT_SECONDS (1)');
  expect(await server.exitEvent).toEqual([1, null]);
});

test('SIGKILL during uploads, writes and a job loses no acknowledged write, file or job', async () => {
  const { env, pool } = await createProcessResources(inject('templateName'));
  let server = await startServerProcess(env);
  const { accessToken } = (await registerMember(server.url, pool)).tokens;
  const getClient = () => createApiClient(server.url, accessToken);

  // First kill: four writers are at arbitrary points, and the last write has only just been acknowledged.
  const acknowledgedPieces: Piece[] = [];
  async function writeUntilKilled(): Promise<never> {
    for (;;) if (acknowledgedPieces.push(await getClient().createPiece()) === 12) await server.kill();
  }
  await Promise.allSettled(Array.from({ length: 4 }, writeUntilKilled));
  expect(server.child.signalCode).toBe('SIGKILL');

  // Second kill: a lock stops an upload between its files and its row, a deletion in mid-transaction, and a job.
  server = await startServerProcess(env);
  const lockClient = await pool.connect();
  try {
    await lockClient.query('BEGIN; LOCK TABLE photos');
    await startPartialUpload(server.url, accessToken, await generatePhoto());
    const { id, photoKey } = acknowledgedPieces[0]!;
    const blockedRequests = Promise.allSettled([getClient().uploadPhoto(), getClient().delete(`/pieces/${id}`)]);
    await enqueueJob(pool, 'deletePhotoFiles', { photoKeys: [photoKey] });
    await waitUntilBlocked(lockClient, 3);
    await server.kill();
    expect(await blockedRequests).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  } finally {
    lockClient.release(true);
  }

  // PostgreSQL finishes the statements that the killed servers had sent.
  const listConnections = () => pool.query('SELECT FROM pg_stat_activity WHERE application_name = $1', [env.PGAPPNAME]);
  await vi.waitUntil(async () => (await listConnections()).rowCount === 0, { timeout: 50_000 });
  const lockedJobs = await pool.query(
    `UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes' WHERE locked_at IS NOT NULL`,
  );
  expect(lockedJobs.rowCount).toBeGreaterThan(0);
  server = await startServerProcess(env);
  await runDelayedJobs(pool);

  expect((await getClient().get('/pieces')).body.items).toEqual(expect.arrayContaining(acknowledgedPieces));
  await getClient().createPiece();
  const { rows: photos } = await pool.query('SELECT key FROM photos ORDER BY key');
  expect(await listMediaFileNames(env.MEDIA_DIRECTORY)).toEqual(
    photos.flatMap(({ key }) => [`${key}.jpg`, `${key}.webp`]),
  );
});
