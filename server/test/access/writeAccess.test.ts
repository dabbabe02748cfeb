import { endpoints, type Endpoint, type EndpointName } from '@hemlore/contract';
import { beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { getTimestamp } from '../support/apiClient.ts';
import { sendReport } from '../support/moderation.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createFixture, type Fixture } from './fixture.ts';
import { WRITE_ROWS } from './writeRows.ts';

const AUTHOR_FIELD_NAMES = ['userId', 'ownerId', 'contributorId', 'followerId', 'blockerId', 'reporterId'];
const OWNER_COLUMN_BY_TABLE = {
  users: 'id',
  sessions: 'user_id',
  photos: 'uploader_id',
  pieces: 'owner_id',
  wears: '(SELECT owner_id FROM pieces WHERE id = piece_id)',
  outfits: 'owner_id',
  tombstones: 'owner_id',
  archive_entries: 'contributor_id',
  wishlist_items: 'user_id',
  follows: 'follower_id',
  blocks: 'blocker_id',
  reports: 'reporter_id',
};

const server = setUpTestServer();
let foreign: Fixture & { reportId: string; followeeId: string; blockedId: string };
let memberFixture: Fixture, moderatorFixture: Fixture;

beforeAll(async () => {
  const fixture = await createFixture(server);
  [memberFixture, moderatorFixture] = await Promise.all([createFixture(server), createFixture(server)]);
  await server.pool.query('UPDATE users SET is_moderator = true WHERE id = $1', [moderatorFixture.owner.id]);

  const { owner, entry } = fixture;
  const [followee, blocked] = await server.createMembers(2);
  for (const { id } of [followee, memberFixture.owner]) await owner.post('/follows', { followeeId: id }).expect(201);
  await owner.put(`/blocks/${blocked.id}`).expect(204);
  await owner.put(`/wishlist/${entry.id}`).expect(204);
  const report = await sendReport(owner, 'profile', followee.id);
  foreign = { ...fixture, reportId: report.id, followeeId: followee.id, blockedId: blocked.id };
  await server.waitUntilJobsFinish();
});

function readForeignRows() {
  return Promise.all(
    Object.entries(OWNER_COLUMN_BY_TABLE).map(async ([table, ownerColumn]) => {
      const statement = `SELECT to_jsonb(t) AS ${table} FROM ${table} t WHERE ${ownerColumn} = $1 ORDER BY 1`;
      return (await server.pool.query(statement, [foreign.owner.id])).rows;
    }),
  );
}

function hasIdInput({ params, query, body }: Endpoint): boolean {
  return [params, query, body].some(
    (schema) => schema && JSON.stringify(z.toJSONSchema(schema, { io: 'input' })).includes('"format":"uuid"'),
  );
}

const writeEndpoints = Object.entries<Endpoint>(endpoints).filter(([, { method }]) => method !== 'GET');

test.each(writeEndpoints)('%s does not accept another member’s ids', async (name, endpoint) => {
  const listAttempts = WRITE_ROWS[name as EndpointName];
  expect(listAttempts, `WRITE_ROWS in writeRows.ts has no row for ${name}`).toBeDefined();
  const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
  const authorFields = Object.fromEntries(AUTHOR_FIELD_NAMES.map((fieldName) => [fieldName, foreign.owner.id]));
  const expectedRows = await readForeignRows();

  for (const own of endpoint.access === 'moderator' ? [memberFixture] : [memberFixture, moderatorFixture]) {
    const attempts = listAttempts!(foreign, own);
    expect(attempts.length > 0, `${name} has attempts if and only if it accepts an id`).toBe(hasIdInput(endpoint));
    for (const [expectedResult, path, fields] of attempts) {
      const body = { ...authorFields, updatedAt: getTimestamp(), ...fields };
      const response = await own.owner[method](path, body);
      expect.soft(response.ok ? 'success' : response.body.error.code, `${method} ${path}`).toBe(expectedResult);
      // An unregistered path is a 404 for every caller, so this also proves that the attempt reached the route.
      await server.anonymous[method](path, body).expect(401);
    }
  }

  expect(await readForeignRows()).toEqual(expectedRows);
});
