import { randomUUID } from 'node:crypto';
import { OUTFIT_FIELD_DEFAULTS, outfitSchema, publicOutfitSchema, type Piece } from '@hemlore/contract';
import { beforeEach, expect, test } from 'vitest';
import { getTimestamp } from './support/apiClient.ts';
import { expectApiError } from './support/assertions.ts';
import { setUpTestServer, type TestMember } from './support/testServer.ts';

const server = setUpTestServer();
let owner: TestMember;
let visitor: TestMember;
let top: Piece;
let bottom: Piece;
beforeEach(async () => {
  owner = await server.createMember({ defaultVisibility: 'public' });
  visitor = await server.createMember();
  top = await owner.createPiece({ category: 'top', size: 'M' });
  bottom = await owner.createPiece({ category: 'bottom' });
});

const patchOutfit = (member: TestMember, id: string, changes: object) =>
  member.patch(`/outfits/${id}`, { updatedAt: getTimestamp(), ...changes });

test('an outfit is private by default, merges per field and stays deleted', async () => {
  const outfit = await owner.createOutfit([top.id, bottom.id], { updatedAt: getTimestamp(-7_200_000) });
  const path = `/outfits/${outfit.id}`;
  expect(outfitSchema.strict().parse(outfit)).toMatchObject(OUTFIT_FIELD_DEFAULTS);
  expect((await owner.get('/outfits')).body.items).toEqual([outfit]);
  await expectApiError(visitor.get(path), 'not_found');

  await patchOutfit(owner, outfit.id, { name: 'Newer' }).expect(200);
  await patchOutfit(owner, outfit.id, { name: 'Older', mood: 'calm', updatedAt: getTimestamp(-3_600_000) }).expect(200);
  expect((await owner.post('/outfits', outfit).expect(201)).body).toMatchObject({ name: 'Newer', mood: 'calm' });

  await owner.delete(path).expect(204);
  await owner.delete(path).expect(204);
  await expectApiError(owner.post('/outfits', outfit), 'outfit_deleted');
  await expectApiError(patchOutfit(owner, outfit.id, { name: 'Late' }), 'outfit_deleted');
  expect((await owner.get('/outfits')).body).toMatchObject({ items: [], deletedIds: [outfit.id] });
  expect((await owner.get('/pieces')).body.deletedIds).toEqual([]);
});

test('an outfit takes two to six of the owner’s pieces, in any categories', async () => {
  const outfit = await owner.createOutfit([top.id, (await owner.createPiece({ category: 'top' })).id]);
  const foreignPiece = await visitor.createPiece({ visibility: 'public' });
  const sevenIds = Array.from({ length: 7 }, () => randomUUID());
  for (const pieceIds of [[top.id, top.id], sevenIds, [top.id, foreignPiece.id], [top.id, randomUUID()]]) {
    await expectApiError(patchOutfit(owner, outfit.id, { pieceIds }), 'validation_failed', ['pieceIds']);
    await expectApiError(owner.post('/outfits', { ...outfit, id: randomUUID(), pieceIds }), 'validation_failed');
  }
  expect((await owner.get('/outfits')).body.items).toEqual([outfit]);
});

test('others read a public outfit only while all its pieces are public', async () => {
  const outfit = await owner.createOutfit([bottom.id, top.id], { visibility: 'public' });
  const path = `/outfits/${outfit.id}`;
  expect((await visitor.get(path)).body).toEqual(publicOutfitSchema.parse({ ...outfit, pieces: [bottom, top] }));
  await expectApiError(patchOutfit(visitor, outfit.id, { name: 'Mine' }), 'not_found');
  await expectApiError(visitor.delete(path), 'not_found');

  await owner.updatePiece(top.id, { visibility: 'private' });
  await expectApiError(visitor.get(path), 'not_found');
  await owner.get(path).expect(200, outfit);
});

test('deleting a piece removes it from saved and queued outfits, which stay for the owner only', async () => {
  await owner.createOutfit([top.id, bottom.id], { visibility: 'public' });
  const { nextCursor } = (await owner.get('/outfits')).body;
  await owner.delete(`/pieces/${top.id}`).expect(204);
  await owner.createOutfit([top.id, bottom.id], { visibility: 'public' });

  const { items } = (await owner.get(`/outfits?cursor=${nextCursor}`)).body;
  expect(items).toMatchObject([{ pieceIds: [bottom.id] }, { pieceIds: [bottom.id] }]);
  for (const { id } of items) {
    await expectApiError(visitor.get(`/outfits/${id}`), 'not_found');
    await patchOutfit(owner, id, { name: 'Renamed' }).expect(200);
  }
});
