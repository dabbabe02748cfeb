import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildPieceBody, getTimestamp } from './support/apiClient.ts';
import { expectApiError } from './support/assertions.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const HOUR_MS = 3_600_000;
const getPastTimestamp = (hours: number) => getTimestamp(-hours * HOUR_MS);

const server = setUpTestServer();
let owner: TestMember;
beforeEach(async () => {
  owner = await server.createMember();
});

describe('replayed mutations', () => {
  test('a create whose response was lost leaves one piece and one photo', async () => {
    const body = buildPieceBody({ photoKey: (await owner.uploadPhoto()).photoKey });
    await Promise.all([owner.post('/pieces', body).expect(201), owner.post('/pieces', body).expect(201)]);
    const renamedPiece = await owner.updatePiece(body.id, { name: 'Renamed' });

    expect((await owner.post('/pieces', body).expect(201)).body).toEqual(renamedPiece);
    expect((await owner.get('/pieces')).body.items).toEqual([renamedPiece]);
    expect((await server.pool.query('SELECT FROM photos WHERE uploader_id = $1', [owner.id])).rowCount).toBe(1);
  });

  test('a mutationId is applied once, even when its future time would win again', async () => {
    const { id } = await owner.createPiece();
    const mutation = { name: 'First', mutationId: randomUUID(), updatedAt: getTimestamp(HOUR_MS) };
    await owner.updatePiece(id, mutation);
    await owner.updatePiece(id, { name: 'Second' });
    expect((await owner.updatePiece(id, mutation)).name).toBe('Second');
  });

  test('a deleted piece stays deleted and the late writer is told', async () => {
    const { id, photoKey } = await owner.createPiece();
    await owner.delete(`/pieces/${id}`).expect(204);
    await owner.delete(`/pieces/${id}`).expect(204);

    await expectApiError(owner.patch(`/pieces/${id}`, { name: 'Late', updatedAt: getTimestamp() }), 'piece_deleted');
    await expectApiError(owner.put(`/pieces/${id}/wears/2025-01-07`), 'piece_deleted');
    await expectApiError(owner.post('/pieces', buildPieceBody({ id, photoKey })), 'piece_deleted');
    await expectApiError(owner.get(`/pieces/${id}`), 'not_found');
    expect((await owner.get('/pieces')).body).toMatchObject({ items: [], deletedIds: [id] });
  });
});

describe('conflicts', () => {
  test('the latest updatedAt wins per field, and a tie goes to the later arrival', async () => {
    const { id } = await owner.createPiece({ updatedAt: getPastTimestamp(3) });
    const updatedAt = getPastTimestamp(1);
    await owner.updatePiece(id, { name: 'Newer', updatedAt });

    const piece = await owner.updatePiece(id, { name: 'Older', size: 'M', updatedAt: getPastTimestamp(2) });
    expect(piece).toMatchObject({ name: 'Newer', size: 'M', updatedAt });
    expect((await owner.updatePiece(id, { name: 'Tied', updatedAt })).name).toBe('Tied');
  });

  test.each([
    ['1 hour slow', -HOUR_MS],
    ['1 day fast', 24 * HOUR_MS],
  ])('with a clock %s, a rename holds and later edits from another phone apply', async (_name, offsetMs) => {
    const { id } = await owner.createPiece({ updatedAt: getTimestamp(offsetMs) });
    const piece = await owner.updatePiece(id, { name: 'Renamed', updatedAt: getTimestamp(offsetMs) });
    expect(piece.name).toBe('Renamed');
    expect(Date.parse(piece.updatedAt)).toBeLessThanOrEqual(Date.now());
    expect((await owner.updatePiece(id, { name: 'Other phone' })).name).toBe('Other phone');
  });

  test('a later rename from an offline phone leaves the piece private', async () => {
    const { id } = await owner.createPiece({ visibility: 'public', updatedAt: getPastTimestamp(3) });
    await owner.updatePiece(id, { visibility: 'private', updatedAt: getPastTimestamp(2) });
    const piece = await owner.updatePiece(id, { name: 'Renamed', updatedAt: getPastTimestamp(1) });
    expect(piece).toMatchObject({ name: 'Renamed', visibility: 'private' });
  });

  test('no write queued before the closet went private can publish anything', async () => {
    const queuedWrite = { visibility: 'public', updatedAt: getPastTimestamp(1) } as const;
    const pieceIds = [(await owner.createPiece(queuedWrite)).id, (await owner.createPiece(queuedWrite)).id];
    const outfit = await owner.createOutfit(pieceIds, queuedWrite);
    const { nextCursor } = (await owner.get('/outfits')).body;
    await owner.patch('/account', { defaultVisibility: 'private', applyVisibilityToAll: true }).expect(200);

    await owner.updatePiece(pieceIds[0]!, queuedWrite);
    await owner.patch(`/outfits/${outfit.id}`, queuedWrite).expect(200);
    const queuedPiece = await owner.createPiece(queuedWrite);
    await owner.updatePiece(queuedPiece.id, queuedWrite);
    await owner.createOutfit(pieceIds, queuedWrite);

    const privateRecord = { visibility: 'private' };
    expect((await owner.get(`/pieces?cursor=${nextCursor}`)).body.items).toMatchObject(Array(3).fill(privateRecord));
    expect((await owner.get(`/outfits?cursor=${nextCursor}`)).body.items).toMatchObject(Array(2).fill(privateRecord));
    expect((await owner.updatePiece(queuedPiece.id, { visibility: 'public' })).visibility).toBe('public');
  });
});

describe('deltas', () => {
  function createReplica(limit: number) {
    const piecesById = new Map();
    let cursor = '';
    async function pullChanges() {
      const { body } = await owner.get(`/pieces?limit=${limit}&cursor=${cursor}`).expect(200);
      expect(body.items.length + body.deletedIds.length).toBeLessThanOrEqual(limit);
      for (const piece of body.items) piecesById.set(piece.id, piece);
      for (const id of body.deletedIds) piecesById.delete(id);
      cursor = body.nextCursor;
      if (body.hasMore) await pullChanges();
    }
    return { piecesById, pullChanges };
  }

  test('a reader that follows the cursor misses nothing from eight parallel writers', async () => {
    const { photoKey, id: firstPieceId } = await owner.createPiece();
    const expectedPieces = new Map([[firstPieceId, (await owner.get(`/pieces/${firstPieceId}`)).body]]);
    const updatedAt = getTimestamp();
    async function writePieces() {
      for (let index = 0; index < 6; index++) {
        const { id } = await owner.createPiece({ photoKey, updatedAt });
        if (index % 3 === 0) await owner.delete(`/pieces/${id}`).expect(204);
        else expectedPieces.set(id, await owner.updatePiece(id, { name: `Piece ${index}` }));
      }
    }

    const replica = createReplica(5);
    let isWriting = true;
    const writers = Promise.all(Array.from({ length: 8 }, writePieces)).finally(() => (isWriting = false));
    while (isWriting) await replica.pullChanges();
    await writers;
    await replica.pullChanges();
    expect(replica.piecesById).toEqual(expectedPieces);

    await owner.patch('/account', { defaultVisibility: 'public', applyVisibilityToAll: true }).expect(200);
    await replica.pullChanges();
    expect([...replica.piecesById.values()]).toMatchObject(Array(33).fill({ visibility: 'public' }));
  });

  test('an empty delta keeps the cursor, and a malformed cursor is refused', async () => {
    await owner.createPiece();
    const { nextCursor } = (await owner.get('/pieces')).body;
    await owner.get(`/pieces?cursor=${nextCursor}`).expect({ items: [], deletedIds: [], nextCursor, hasMore: false });
    await expectApiError(owner.get('/pieces?cursor=abc&limit=0'), 'validation_failed', ['cursor', 'limit']);
  });
});
