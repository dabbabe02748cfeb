import type { ImageMatch } from '@hemlore/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { contributeEntry } from './support/archive.ts';
import { createFakeVisionProvider } from './support/fakeVisionProvider.ts';
import { generatePhoto } from './support/photos.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const RED = '#ff0000';
const visionProvider = createFakeVisionProvider();
const server = setUpTestServer({ overrides: { visionProvider }, env: { LOG_LEVEL: 'silent' } });

afterEach(async () => {
  vi.restoreAllMocks();
  await server.pool.query('DELETE FROM archive_entries');
});

async function uploadColour(member: TestMember, colour = RED) {
  const { photoKey } = await member.uploadPhoto(await generatePhoto({ colour }));
  return { photoKey };
}

async function contributeColour(member: TestMember, name: string, colour = RED) {
  return contributeEntry(member, { name, ...(await uploadColour(member, colour)) });
}

async function findMatches(member: TestMember, body?: object): Promise<ImageMatch[]> {
  await server.waitUntilJobsFinish();
  return (await member.post('/ai/match', body ?? (await uploadColour(member))).expect(200)).body.items;
}

const findMatchNames = async (member: TestMember) => (await findMatches(member)).map(({ entry }) => entry.name).sort();
const getPendingPhotoCount = async (member: TestMember) => (await member.get('/ai/status')).body.pendingPhotoCount;

test('ranks entries by similarity, omits scores below 0.6, and counts compatible pieces', async () => {
  const [contributor, member] = await server.createMembers(2);
  for (const [name, colour] of Object.entries({ Orange: '#ff8000', Red: RED, Yellow: '#ffff00', Cyan: '#00ffff' })) {
    await contributeColour(contributor, name, colour);
  }
  const piece = await member.createPiece({ category: 'outerwear', ...(await uploadColour(member)) });
  const trousers = { name: 'Tailored trousers', category: 'bottom' } as const;
  await member.createPiece(trousers);
  await member.createPiece({ ...trousers, lifecycleStatus: 'retired' });

  const matches = await findMatches(member, { pieceId: piece.id });
  expect(matches).toMatchObject([
    {
      entry: { name: 'Red', brand: 'Tern', isSaved: false },
      similarityScore: expect.closeTo(1),
      compatiblePieceCount: 1,
    },
    { entry: { name: 'Orange' }, similarityScore: expect.closeTo(0.87, 1) },
  ]);
  expect(await findMatches(member)).toEqual(matches);
});

test('omits the caller’s own entries, hidden entries and blocked members, also for a moderator', async () => {
  const [member, contributor, blocker] = await server.createMembers(3);
  await contributeColour(member, 'Own');
  await contributeColour(contributor, 'Live');
  await contributeColour(blocker, 'Blocked');
  const hiddenEntry = await contributeColour(contributor, 'Hidden');
  await server.pool.query('UPDATE archive_entries SET is_hidden = true WHERE id = $1', [hiddenEntry.id]);
  await blocker.put(`/blocks/${member.id}`).expect(204);

  expect(await findMatchNames(member)).toEqual(['Live']);
  expect(await findMatchNames(await server.createMember({ isModerator: true }))).toEqual(['Blocked', 'Live', 'Own']);
});

test('the source must be exactly one piece or photo of the caller', async () => {
  const [owner, visitor] = await server.createMembers(2);
  const { id: pieceId, photoKey } = await owner.createPiece();
  await visitor.post('/ai/match', { pieceId }).expect(404);
  await visitor.post('/ai/match', { photoKey }).expect(422);
  await owner.post('/ai/match', {}).expect(400);
  await owner.post('/ai/match', { pieceId, photoKey }).expect(400);
});

test('an entry is matched by its current photo, and its analysis is deleted with it', async () => {
  const [contributor, member] = await server.createMembers(2);
  const { id } = await contributeColour(contributor, 'Replaced', '#00ffff');
  expect(await findMatchNames(member)).toEqual([]);
  await contributor.patch(`/archive/${id}`, await uploadColour(contributor)).expect(200);
  expect(await findMatchNames(member)).toEqual(['Replaced']);

  const { rows } = await server.pool.query('SELECT photo_key FROM archive_entries WHERE id = $1', [id]);
  await contributor.delete(`/archive/${id}`).expect(204);
  expect(
    (await server.pool.query('SELECT FROM photo_analyses WHERE photo_key = $1', [rows[0].photo_key])).rowCount,
  ).toBe(0);
});

test('a failed analysis job is retried', async () => {
  const [contributor, member] = await server.createMembers(2);
  const embedImage = vi
    .spyOn(server.dependencies.aiProvider, 'embedImage')
    .mockRejectedValueOnce(new Error('inference failed'));
  await contributeColour(contributor, 'Retried');
  await expect.poll(() => getPendingPhotoCount(contributor), { timeout: 50_000 }).toBe(0);
  expect(embedImage).toHaveBeenNthCalledWith(2, expect.any(Buffer), { priority: 'background' });
  expect(await findMatchNames(member)).toEqual(['Retried']);
});

test('a new model analyses every entry and piece again, including those added while none was ready', async () => {
  const [contributor, member] = await server.createMembers(2);
  await contributeColour(contributor, 'Before');
  await server.waitUntilJobsFinish();
  visionProvider.setModelStatus({ state: 'unavailable' });
  await contributeColour(contributor, 'During');
  await contributor.createPiece();
  await server.waitUntilJobsFinish();
  await member.post('/ai/match', await uploadColour(member)).expect(503);

  visionProvider.setModelStatus({ state: 'ready', modelId: 'fake-2' });
  await expect.poll(() => getPendingPhotoCount(contributor), { timeout: 50_000 }).toBe(0);
  expect(await findMatchNames(member)).toEqual(['Before', 'During']);
});
