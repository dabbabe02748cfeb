import { randomUUID } from 'node:crypto';
import { MAX_ROTATION_SIZE, type Piece } from '@hemlore/contract';
import { beforeEach, expect, test } from 'vitest';
import { buildPieceBody, getTimestamp } from './support/apiClient.ts';
import { expectApiError } from './support/assertions.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer();
let owner: TestMember;
let photoKey: string;
beforeEach(async () => {
  owner = await server.createMember();
  ({ photoKey } = await owner.uploadPhoto());
});

async function createPieceIds(count: number, inRotation: boolean) {
  return (await owner.createPieces(count, { name: 'Black blazer', inRotation })).map(({ id }) => id);
}

async function listRotationIds(cursor = '') {
  const pieces: Piece[] = (await owner.get(`/pieces?cursor=${cursor}`)).body.items;
  return pieces
    .filter((piece) => piece.inRotation)
    .sort((left, right) => left.rotationOrder! - right.rotationOrder!)
    .map((piece) => piece.id);
}

test('acceptance check 12: parallel writers cannot exceed the rotation cap, and a refused write can be retried', async () => {
  const [firstId] = await createPieceIds(MAX_ROTATION_SIZE - 1, true);
  const mutations = (await createPieceIds(8, false)).map((id) => ({
    path: `/pieces/${id}`,
    body: { inRotation: true, name: 'Renamed', mutationId: randomUUID(), updatedAt: getTimestamp() },
  }));

  const responses = await Promise.all(mutations.map(({ path, body }) => owner.patch(path, body)));
  expect(responses.filter((response) => response.body.error?.code === 'rotation_full')).toHaveLength(7);
  await expectApiError(owner.post('/pieces', buildPieceBody({ photoKey, inRotation: true })), 'rotation_full');
  expect(await listRotationIds()).toHaveLength(MAX_ROTATION_SIZE);
  expect(await owner.updatePiece(firstId!, { inRotation: true })).toMatchObject({ rotationOrder: 0 });

  const { path, body } = mutations[responses.findIndex((response) => response.status === 409)]!;
  expect((await owner.get(path)).body).toMatchObject({ name: 'Black blazer', inRotation: false });
  await owner.updatePiece(firstId!, { inRotation: false });
  expect((await owner.patch(path, body)).body).toMatchObject({ name: 'Renamed', inRotation: true });
});

test('reordering changes only the order, and an older order loses', async () => {
  const [firstId, secondId, thirdId] = await createPieceIds(3, true);
  const [excludedId] = await createPieceIds(1, false);
  const { nextCursor } = (await owner.get('/pieces')).body;
  expect(await listRotationIds()).toEqual([firstId, secondId, thirdId]);

  const pieceIds = [excludedId, thirdId, randomUUID(), thirdId, firstId];
  await owner.put('/rotation', { pieceIds, updatedAt: getTimestamp() }).expect(204);
  await owner.put('/rotation', { pieceIds: [secondId], updatedAt: getTimestamp(-3_600_000) }).expect(204);
  expect(await listRotationIds(nextCursor)).toEqual([thirdId, firstId, secondId]);
});

test.each(['stored', 'lent', 'retired'] as const)(
  'a %s piece leaves the rotation and keeps its wears',
  async (lifecycleStatus) => {
    const { id } = await owner.createPiece({ photoKey, inRotation: true });
    await owner.put(`/pieces/${id}/wears/2025-01-07`).expect(200);
    const expectedFields = { inRotation: false, rotationOrder: null, wearCount: 1 };

    expect(await owner.updatePiece(id, { lifecycleStatus })).toMatchObject(expectedFields);
    expect(await owner.updatePiece(id, { inRotation: true })).toMatchObject(expectedFields);
    expect(await owner.updatePiece(id, { lifecycleStatus: 'active' })).toMatchObject(expectedFields);
    expect((await owner.createPiece({ photoKey, lifecycleStatus, inRotation: true })).inRotation).toBe(false);
  },
);
