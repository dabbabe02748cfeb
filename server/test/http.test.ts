import { randomUUID } from 'node:crypto';
import { endpoints, SERVER_TIME_HEADER, type Endpoint } from '@hemlore/contract';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { createPage, decodeCursor, encodeCursor, timeAndIdCursorSchema } from '../src/http/cursor.ts';
import { expectApiError } from './support/assertions.ts';
import { waitUntilBlocked } from './support/locks.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer({ env: { LOG_LEVEL: 'silent' } });

test('every route outside /auth and /health requires a bearer token', async () => {
  for (const { method, path } of Object.values<Endpoint>(endpoints)) {
    if (/^\/(auth|health)\b/.test(path)) continue;
    const response = await fetch(server.url + path.replace(/:\w+/g, randomUUID()), { method });
    expect(await response.json(), `${method} ${path}`).toMatchObject({ error: { code: 'unauthenticated' } });
  }
});

test('responses carry the server time and security headers, readable by a browser', async () => {
  const startTime = Date.now();
  const { headers } = await server.anonymous.get('/health').expect(200, { status: 'ok' });
  expect(Number(headers[SERVER_TIME_HEADER])).toBeGreaterThanOrEqual(startTime);
  expect(headers['access-control-expose-headers']).toContain(SERVER_TIME_HEADER);
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
});

test('a browser may send a bearer token for a photo and cache the preflight', async () => {
  const { headers } = await server.anonymous
    .options(`/media/${randomUUID()}`)
    .set({ Origin: 'http://localhost:8081', 'Access-Control-Request-Headers': 'authorization' })
    .expect(204);
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization',
    'access-control-max-age': '86400',
  });
});

test('malformed requests get a JSON error', async () => {
  const member = await server.createMember();
  const sendJson = (text: string) => member.patch('/account').type('json').send(text);
  await expectApiError(sendJson('{"bio":'), 'validation_failed');
  await expectApiError(sendJson('['.repeat(20_000) + ']'.repeat(20_000)), 'validation_failed');
  await expectApiError(sendJson('{}').set('Content-Encoding', 'gzip'), 'validation_failed');
  await expectApiError(member.patch('/account').type('form').send('{"bio":"Hello"}'), 'validation_failed');
  await expectApiError(member.patch('/account', { bio: 'x'.repeat(100_000) }), 'body_too_large');
  await expectApiError(member.get('/pieces/%E0%A4'), 'validation_failed');
  await expectApiError(member.get('/pieces/1'), 'validation_failed', ['id']);
  await expectApiError(member.get('/unknown'), 'not_found');
});

test('a keyset cursor round-trips, and any other text is refused', () => {
  const rows = [1, 2, 3].map((index) => [`2025-01-07T10:00:00.00000${index}Z`, randomUUID()]);
  const getCursor = (limit: number) => createPage(rows, limit, (row) => row, String).nextCursor;
  expect(decodeCursor(getCursor(2)!, timeAndIdCursorSchema)).toEqual(rows[1]);
  expect(getCursor(3)).toBeNull();
  for (const cursor of ['%%', encodeCursor([1]), encodeCursor(['0000-01-01T00:00:00Z', randomUUID()])]) {
    expect(() => decodeCursor(cursor, timeAndIdCursorSchema)).toThrow('invalid value for cursor');
  }
});

function terminateOtherConnections(client) {
  return client.query(
    `SELECT pg_terminate_backend(pid, 20000) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}

test('cut database connections fail the active write and sync read with 503, then requests and jobs recover', async () => {
  const member = await server.createMember();
  const piece = await member.createPiece();
  // A job whose connection is cut stays locked for two minutes.
  await server.waitUntilJobsFinish();
  const client = new pg.Client(server.config.databaseUrl);
  await client.connect();
  try {
    await client.query('BEGIN');
    await client.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [member.id]);
    const blockedWrite = Promise.resolve(member.patch('/account', { bio: 'Never stored' }));
    await client.query('LOCK TABLE tombstones');
    const blockedRead = Promise.resolve(member.get('/pieces'));
    await waitUntilBlocked(client, 2);
    await terminateOtherConnections(client);
    await expectApiError(blockedWrite, 'service_unavailable');
    await expectApiError(blockedRead, 'service_unavailable');
  } finally {
    await client.end();
  }

  await vi.waitFor(async () => await member.delete(`/pieces/${piece.id}`).expect(204), { timeout: 20_000 });
  await server.waitUntilJobsFinish();
  expect(await server.dependencies.mediaStore.read(piece.photoKey, 'master')).toBeUndefined();
  expect((await member.get('/account')).body.bio).toBe('');
});

test('a read-only database, as in a failover, fails writes with 503 until new connections can write', async () => {
  const member = await server.createMember();
  const piece = await member.createPiece();
  await server.waitUntilJobsFinish();
  const client = new pg.Client(server.config.databaseUrl);
  await client.connect();
  const alterDatabase = (action) => client.query(`ALTER DATABASE ${pg.escapeIdentifier(client.database)} ${action}`);
  try {
    await alterDatabase('SET default_transaction_read_only = on');
    await terminateOtherConnections(client);

    await expectApiError(member.delete(`/pieces/${piece.id}`), 'service_unavailable');
    await expectApiError(member.patch('/account', { bio: 'Never stored' }), 'service_unavailable');
    expect((await member.get('/pieces').expect(200)).body.items).toHaveLength(1);
  } finally {
    await alterDatabase('RESET default_transaction_read_only');
    await client.end();
  }

  await vi.waitFor(async () => await member.delete(`/pieces/${piece.id}`).expect(204), { timeout: 20_000 });
});
