import { randomUUID } from 'node:crypto';
import { archiveEntrySchema } from '@hemlore/contract';
import { describe, expect, test } from 'vitest';
import { withTransaction } from '../src/database/pool.ts';
import { detachUserFromArchive } from '../src/features/archive/service.ts';
import { contributeEntry } from './support/archive.ts';
import { expectApiError } from './support/assertions.ts';
import { listAllItems } from './support/paging.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

function createContributionBody(piece) {
  return {
    id: randomUUID(),
    name: piece.name,
    category: piece.category,
    brand: 'Tern',
    photoKey: piece.photoKey,
    sourcePieceId: piece.id,
  };
}

describe('contributing', () => {
  test('an entry carries no private field and outlives its private source piece, photo included', async () => {
    const [owner, visitor] = await server.createMembers(2);
    const piece = await owner.createPiece({ visibility: 'private', notes: 'A gift', size: 'M', purchasePrice: 90 });
    const body = { ...piece, ...createContributionBody(piece) };
    await owner.post('/archive', body).expect(201);

    const { body: entry } = await visitor.get(`/archive/${body.id}`).expect(200);
    expect(archiveEntrySchema.strict().parse(entry)).toMatchObject({
      status: 'live',
      sourcePieceId: null,
      contributor: { handle: owner.handle },
    });
    await visitor.get(piece.photoUrl).expect(404);

    await owner.delete(`/pieces/${piece.id}`).expect(204);
    await server.waitUntilJobsFinish();
    await visitor.get(entry.photoUrl).expect(200);
    await visitor.get(entry.thumbnailUrl).expect(200);
    expect((await owner.post('/archive', body).expect(201)).body).toMatchObject({ id: body.id, sourcePieceId: null });
  });

  test('concurrent and replayed requests make one entry for a piece and never resurrect it', async () => {
    const owner = await server.createMember();
    const piece = await owner.createPiece();
    const { body: initialDelta } = await owner.get('/pieces');
    const bodies = [createContributionBody(piece), createContributionBody(piece)];

    const responses = await Promise.all([...bodies, ...bodies].map((body) => owner.post('/archive', body).expect(201)));
    const entry = responses[0].body;
    expect(responses.map((response) => response.body.id)).toEqual(Array(4).fill(entry.id));
    const { body: delta } = await owner.get(`/pieces?cursor=${initialDelta.nextCursor}`);
    expect(delta.items).toMatchObject([{ id: piece.id, archiveEntryId: entry.id }]);

    await owner.delete(`/archive/${entry.id}`).expect(204);
    expect((await owner.get(`/pieces?cursor=${delta.nextCursor}`)).body.items).toMatchObject([
      { archiveEntryId: null },
    ]);
    for (const body of bodies) await expectApiError(owner.post('/archive', body), 'entry_deleted');
    await owner.get(entry.photoUrl).expect(404);
    await owner.get(piece.photoUrl).expect(200);
    await owner.post('/archive', createContributionBody(piece)).expect(201);
  });

  test('a blank brand, a deleted piece and another member’s ids are refused', async () => {
    const [owner, otherMember] = await server.createMembers(2);
    const [piece, otherPiece] = await Promise.all([
      owner.createPiece(),
      otherMember.createPiece({ visibility: 'public' }),
    ]);
    const otherEntry = await contributeEntry(otherMember);
    const contribute = (fields) => owner.post('/archive', { ...createContributionBody(piece), ...fields });

    expect((await contribute({ brand: ' ' }).expect(400)).body.error.fields).toEqual({
      brand: 'The archive needs a brand.',
    });
    await contribute({ photoKey: otherPiece.photoKey }).expect(422);
    await contribute({ sourcePieceId: otherPiece.id }).expect(404);
    await contribute({ id: otherEntry.id }).expect(400);
    await owner.patch(`/archive/${otherEntry.id}`, { name: 'Changed' }).expect(404);
    await owner.delete(`/archive/${otherEntry.id}`).expect(404);
    expect((await otherMember.get(`/archive/${otherEntry.id}`)).body).toEqual(otherEntry);

    await owner.delete(`/pieces/${piece.id}`).expect(204);
    await expectApiError(contribute({}), 'piece_deleted');
  });

  test('an edit changes only the given fields and updates the year, brand index, search index and photo', async () => {
    const owner = await server.createMember();
    const entry = await contributeEntry(owner, {
      brand: 'Firstbrand',
      designer: 'Ada Lind',
      tags: ['rare'],
      yearOrSeason: 'SS04',
    });
    const { photoKey } = await owner.uploadPhoto();

    const changes = { brand: 'Secondbrand', designer: '', yearOrSeason: 'AW97', photoKey };
    const { body: updatedEntry } = await owner.patch(`/archive/${entry.id}`, changes).expect(200);
    expect(updatedEntry).toMatchObject({
      name: entry.name,
      tags: ['rare'],
      brand: 'Secondbrand',
      designer: null,
      year: 1997,
    });
    expect((await owner.get('/archive?q=secondbrand')).body.items).toEqual([updatedEntry]);
    expect((await owner.get('/archive?q=firstbrand')).body.items).toEqual([]);
    await owner.get('/brands/firstbrand').expect(404);
    await owner.get(updatedEntry.photoUrl).expect(200);
    await owner.get(entry.photoUrl).expect(404);
  });
});

describe('wishlist', () => {
  test('saveCount stays exact under repeated and concurrent saves and removals', async () => {
    const [owner, ...members] = await server.createMembers(7);
    const entry = await contributeEntry(owner);
    const path = `/wishlist/${entry.id}`;
    const getSaveCount = async () => (await owner.get(`/archive/${entry.id}`)).body.saveCount;
    const toggleConcurrently = () =>
      members.flatMap((member) => [member.delete(path), member.put(path), member.delete(path), member.put(path)]);

    await Promise.all([...members, ...members, ...members].map((member) => member.put(path).expect(204)));
    expect(await getSaveCount()).toBe(6);
    await Promise.all([members[0], members[0], members[1], owner].map((member) => member.delete(path).expect(204)));
    expect(await getSaveCount()).toBe(4);

    await Promise.all(toggleConcurrently().map((request) => request.expect(204)));
    const wishlists = await Promise.all(members.map((member) => listAllItems(member, '/wishlist?limit=5')));
    expect(await getSaveCount()).toBe(wishlists.flat().length);

    const responses = await Promise.all([owner.delete(`/archive/${entry.id}`).expect(204), ...toggleConcurrently()]);
    expect(responses.filter(({ status }) => status !== 204 && status !== 404)).toEqual([]);
  });

  test('lists the most recently saved first, without deleted or hidden entries', async () => {
    const [owner, member] = await server.createMembers(2);
    const entries = await Promise.all(['A', 'B', 'C', 'D', 'E'].map((name) => contributeEntry(owner, { name })));
    for (const { id } of entries) await member.put(`/wishlist/${id}`).expect(204);
    await owner.delete(`/archive/${entries[1].id}`).expect(204);
    await server.pool.query('UPDATE archive_entries SET is_hidden = true WHERE id = $1', [entries[3].id]);

    expect(await listAllItems(member, '/wishlist?limit=2')).toMatchObject(
      ['E', 'C', 'A'].map((name) => ({ userId: member.id, entry: { name, isSaved: true, saveCount: 1 } })),
    );
    expect((await owner.get(`/archive/${entries[0].id}`)).body.isSaved).toBe(false);
    await member.put(`/wishlist/${entries[3].id}`).expect(404);
  });
});

test.each([
  { shouldDeleteEntries: false, isHidden: false, expectedStatus: 200 },
  { shouldDeleteEntries: false, isHidden: true, expectedStatus: 404 },
  { shouldDeleteEntries: true, isHidden: false, expectedStatus: 404 },
])('detachUserFromArchive with %o', async ({ shouldDeleteEntries, isHidden, expectedStatus }) => {
  const [member, visitor] = await server.createMembers(2);
  const [entry, savedEntry] = await Promise.all([contributeEntry(member), contributeEntry(visitor)]);
  await member.put(`/wishlist/${savedEntry.id}`).expect(204);
  await server.pool.query('UPDATE users SET is_hidden = $2 WHERE id = $1', [member.id, isHidden]);

  await withTransaction(server.pool, (client) => detachUserFromArchive(client, member.id, { shouldDeleteEntries }));

  const { text } = await visitor.get(`/archive/${entry.id}`).expect(expectedStatus);
  expect(text).not.toContain(member.id);
  await visitor.get(entry.photoUrl).expect(expectedStatus);
  expect((await visitor.get(`/archive/${savedEntry.id}`)).body.saveCount).toBe(0);
});
