import { randomUUID } from 'node:crypto';
import { endpoints, type Endpoint, type EndpointName } from '@hemlore/contract';
import { unzipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { getTimestamp, type ApiClient } from '../support/apiClient.ts';
import { hideTarget, sendReport } from '../support/moderation.ts';
import { setUpTestServer, type TestMember } from '../support/testServer.ts';
import { createFixture, type Fixture } from './fixture.ts';
import {
  AUDIENCES,
  CALLERS,
  MUTUAL_FOLLOWER_HANDLE,
  READ_ROWS,
  STATES,
  type Caller,
  type ReadRow,
  type Resource,
  type State,
} from './readRows.ts';

const server = setUpTestServer();
const fixtures = new Map<State, Fixture>();
let other: TestMember, blocked: TestMember, blocker: TestMember, moderator: TestMember;

const sendChanges = (owner: TestMember, path: string, changes: object) =>
  owner.patch(path, { ...changes, updatedAt: getTimestamp() }).expect(200);

const STATE_TRANSITIONS: Record<State, (fixture: Fixture) => unknown> = {
  public: () => undefined,
  private: ({ owner, piece }) => sendChanges(owner, `/pieces/${piece.id}`, { visibility: 'private' }),
  privateOutfit: ({ owner, outfit }) => sendChanges(owner, `/outfits/${outfit.id}`, { visibility: 'private' }),
  retired: ({ owner, piece }) => sendChanges(owner, `/pieces/${piece.id}`, { lifecycleStatus: 'retired' }),
  hidden: ({ piece, entry }) =>
    Promise.all([hideTarget(moderator, 'piece', piece.id), hideTarget(moderator, 'entry', entry.id)]),
  hiddenProfile: ({ owner }) => hideTarget(moderator, 'profile', owner.id),
  deleted: ({ owner, piece, outfit, entry }) =>
    Promise.all(
      [`/pieces/${piece.id}`, `/outfits/${outfit.id}`, `/archive/${entry.id}`].map((path) =>
        owner.delete(path).expect(204),
      ),
    ),
};

beforeAll(async () => {
  const mutualFollower = await server.createMember({ handle: MUTUAL_FOLLOWER_HANDLE });
  moderator = await server.createMember({ isModerator: true });
  [other, blocked, blocker] = await server.createMembers(3);

  for (const state of STATES) {
    // Every caller follows, saves or reports the content while it is public, and only then does its state change.
    const fixture = await createFixture(server);
    const { owner, entry, piece } = fixture;
    await Promise.all(
      [owner, other, blocked, blocker, moderator, mutualFollower].flatMap((member) => [
        member.put(`/wishlist/${entry.id}`).expect(204),
        member.post('/follows', { followeeId: member === owner ? mutualFollower.id : owner.id }).expect(201),
      ]),
    );
    await sendReport(other, 'piece', piece.id);
    await owner.put(`/blocks/${blocked.id}`).expect(204);
    await blocker.put(`/blocks/${owner.id}`).expect(204);
    await STATE_TRANSITIONS[state](fixture);
    fixtures.set(state, fixture);
  }
  await server.waitUntilJobsFinish();
});

function listMarkers({ owner, authId, avatar, piece, outfit, entry }: Fixture): Record<Resource, (string | null)[]> {
  return {
    account: [owner.email, authId, piece.notes, piece.size, outfit.rationale],
    profile: [owner.handle, avatar.photoKey],
    piece: [piece.name, piece.brand, piece.designer, ...piece.tags, piece.photoKey],
    outfit: [outfit.name],
    entry: [entry.name, entry.brand, entry.designer, ...entry.tags, entry.photoUrl],
  };
}

const uploadsByClient = new Map<ApiClient, Promise<{ photoKey: string }>>();

async function getPhotoKey(client: ApiClient) {
  if (client === server.anonymous) return randomUUID();
  if (!uploadsByClient.has(client)) uploadsByClient.set(client, client.uploadPhoto());
  return (await uploadsByClient.get(client)!).photoKey;
}

async function readResponse(client: ApiClient, path: string, { getBody }: ReadRow) {
  const request = getBody ? client.post(path, getBody(await getPhotoKey(client))) : client.get(path);
  const { status, type, body } = await request.responseType('arraybuffer');
  const content = type === 'application/zip' ? Buffer.concat(Object.values(unzipSync(body))) : body;
  return { status, text: content.toString().toLowerCase() };
}

function listExpectedStatuses({ access }: Endpoint, caller: Caller, row: ReadRow): number[] {
  if (access === 'anonymous') return [200, 400, 404];
  if (caller === 'signedOut') return [401];
  if (access === 'moderator' && caller !== 'moderator') return [403];
  return row.resource ? [200, 404] : [200];
}

async function checkRow(endpoint: Endpoint, row: ReadRow, caller: Caller, state: State, fixture: Fixture) {
  const clients = { owner: fixture.owner, other, blocked, blocker, moderator, signedOut: server.anonymous };
  const path = row.getPath(fixture);
  const label = `GET ${path} as ${caller} in state ${state}`;
  const { status, text } = await readResponse(clients[caller], path, row);
  const markers = listMarkers(fixture);
  const isReadable = (resource: Resource) =>
    (AUDIENCES[resource][state] ?? AUDIENCES[resource].default).includes(caller);
  const isInBody = (resource: Resource) => markers[resource].some((marker) => text.includes(marker!.toLowerCase()));
  const isExempt = (resource: Resource) => resource === 'profile' && caller === row.exemptCaller;

  const resources = Object.keys(AUDIENCES) as Resource[];
  const leakedResources = resources.filter(
    (resource) => isInBody(resource) && !isReadable(resource) && !isExempt(resource),
  );
  expect.soft(leakedResources, `leak from ${label}`).toEqual([]);
  expect.soft(listExpectedStatuses(endpoint, caller, row), `status of ${label}`).toContain(status);
  if (!row.resource) return;
  const isExpected = isReadable(row.resource) && (row.isListed?.(caller, state) ?? true);
  const isReturned = row.isRevealedByStatus ? status === 200 : isInBody(row.resource);
  expect.soft(isReturned, `${row.resource} returned by ${label}`).toBe(isExpected);
}

const readEndpoints = Object.entries(endpoints).filter(([name, { method }]) => method === 'GET' || name in READ_ROWS);

test.each(readEndpoints)('%s returns each resource to its audience only', async (name, endpoint) => {
  const rows = READ_ROWS[name as EndpointName] ?? [];
  expect(rows, `READ_ROWS in readRows.ts has no row for ${name}`).not.toHaveLength(0);
  for (const row of rows) {
    for (const [state, fixture] of fixtures) {
      await Promise.all(CALLERS.map((caller) => checkRow(endpoint, row, caller, state, fixture)));
    }
  }
});
