import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createRequestPool, withTransaction } from '../src/database/pool.ts';
import { prepareStatement, queryRow, visitRows } from '../src/database/queries.ts';
import { createLogger } from '../src/logger.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

async function selectValue(expression: string, value: unknown): Promise<unknown> {
  return (await queryRow<{ value: unknown }>(server.pool, `SELECT ${expression} AS value`, [value])).value;
}

test('a text array is read as it was written', async () => {
  const unit = fc.constantFrom('a', 'é', '👗', 'NULL', 'null', ',', '"', '\\', '{', '}', ' ', '\n', '\u2028');
  const arrays = fc.array(fc.option(fc.string({ unit, maxLength: 2 })), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty<[unknown[]]>(arrays, async (elements) => {
      expect(await selectValue('$1::text[]', elements)).toEqual(elements);
    }),
    { numRuns: 300, examples: [[[]], [['black']], [['black', 'navy', 'y2k']], [['black', null]], [[['a'], ['b']]]] },
  );
});

test.each([
  ['2026-03-01T09:08:07Z', '2026-03-01T09:08:07.000Z'],
  ['2026-03-01T09:08:07.5Z', '2026-03-01T09:08:07.500Z'],
  ['2026-03-01T09:08:07.05Z', '2026-03-01T09:08:07.050Z'],
  ['2026-12-31T23:59:59.999999Z', '2026-12-31T23:59:59.999Z'],
  ['2026-03-01T01:00:00.123+05:30', '2026-02-28T19:30:00.123Z'],
  ['12026-03-01 09:08:07Z', '+012026-03-01T09:08:07.000Z'],
])('the timestamp %s is read as %s in any session time zone', async (timestamp, expectedText) => {
  expect(await selectValue('$1::timestamptz', timestamp)).toBe(expectedText);
  const row = await withTransaction(server.pool, async (client) => {
    await client.query(`SET LOCAL TIME ZONE 'Asia/Kathmandu'`);
    return queryRow(client, 'SELECT $1::timestamptz AS value', [timestamp]);
  });
  expect(row).toEqual({ value: expectedText });
});

test('the session settings override those in the URL, whose other options still apply', async () => {
  const { databaseUrl } = server.config;
  const options = encodeURIComponent('-c datestyle=SQL,DMY -c timezone=Asia/Tokyo -c work_mem=7MB');
  const url = `${databaseUrl}${databaseUrl.includes('?') ? '&' : '?'}options=${options}`;
  const pool = createRequestPool(url, 1, createLogger('silent'));
  onTestFinished(() => pool.end());

  const values = { timestamp: '2026-03-01T09:08:07.000Z', date: '2026-03-01' };
  expect(await queryRow(pool, 'SELECT $1::timestamptz AS timestamp, $2::date', Object.values(values))).toEqual(values);
  const { settings } = await queryRow(
    pool,
    'SELECT json_object_agg(name, current_setting(name)) AS settings FROM pg_settings',
  );
  expect(settings).toMatchObject({
    TimeZone: 'UTC',
    jit: 'off',
    statement_timeout: '30s',
    idle_in_transaction_session_timeout: '30s',
    work_mem: '7MB',
  });
});

test('visitRows rejects with the error of its statement or its visitor, and releases the connection', async () => {
  const statement = prepareStatement('SELECT 6 / divisor AS quotient FROM unnest($1::integer[]) divisor');
  const throwError = () => {
    throw new Error('visitor failed');
  };
  for (let attemptIndex = 0; attemptIndex < server.config.databasePoolSize; attemptIndex += 1) {
    await expect(visitRows(server.pool, statement, [[0]], throwError)).rejects.toThrow('division by zero');
    await expect(visitRows(server.pool, statement, [[1]], throwError)).rejects.toThrow('visitor failed');
  }

  const rows: unknown[] = [];
  await visitRows(server.pool, statement, [[2, 3]], (row) => rows.push(row));
  expect(rows).toEqual([{ quotient: 3 }, { quotient: 2 }]);
});
