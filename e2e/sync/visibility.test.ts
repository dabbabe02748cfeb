import { expect, test, vi } from 'vitest';
import { listServerOutfits, listServerPieces, setUpSyncServer } from './support/syncServer.ts';

const { server, createDevice } = setUpSyncServer();

const failRequests = (pattern: RegExp) => (requestLine: string) => (pattern.test(requestLine) ? 503 : undefined);

test('a record made private or deleted offline is not public at any point of the replay', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  device.goOffline();
  const pieceIds = [
    await device.addPiece({ visibility: 'public' }),
    await device.addPiece({ visibility: 'public', brand: 'Tern', shouldContribute: true }),
  ];
  const outfitId = await device.actions.createOutfit({ name: 'Monday', pieceIds, visibility: 'public' });
  await device.actions.updatePiece(pieceIds[0], { visibility: 'private' });
  await device.actions.updateOutfit(outfitId, { visibility: 'private' });
  await device.actions.deletePieces([pieceIds[1]]);

  device.network.getFault = failRequests(/^(PATCH|DELETE)/);
  await device.goOnline();
  const records = [...(await listServerPieces(member)), ...(await listServerOutfits(member))];
  expect(records.map(({ visibility }) => visibility)).toEqual(['private', 'private', 'private']);
  expect(device.network.countRequests('POST /archive')).toBe(0);
});

test('a piece made private during its upload is created private', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  const id = crypto.randomUUID();
  vi.spyOn(device.client.api, 'uploadPhoto').mockImplementationOnce(async () => {
    await device.actions.updatePiece(id, { visibility: 'private' });
    return member.uploadPhoto();
  });
  device.network.getFault = failRequests(/^PATCH/);

  await device.addPiece({ id, visibility: 'public' });
  await device.synchronize();
  expect(await listServerPieces(member)).toMatchObject([{ id, visibility: 'private' }]);
});

test('a piece goes private although the photo saved with that change is refused and discarded', async () => {
  const member = await server.createMember();
  const { id } = await member.createPiece({ visibility: 'public' });
  const device = await createDevice(member);

  await device.actions.updatePiece(id, { visibility: 'private', photo: device.pickPhoto(Buffer.from('not a photo')) });
  await device.synchronize();
  expect(device.getPiece(id)?.syncState).toBe('failed');
  expect(await listServerPieces(member)).toMatchObject([{ visibility: 'private' }]);

  await device.actions.discardChanges(id);
  expect(device.getPiece(id)?.visibility).toBe('private');
});

test('a piece made private while "apply to all" is being sent stays private', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  device.network.getFault = failRequests(/^POST \/media/);
  const id = await device.addPiece({ visibility: 'public' });

  await Promise.all([
    device.userClient.updateAccount({ defaultVisibility: 'public', applyVisibilityToAll: true }),
    device.actions.updatePiece(id, { visibility: 'private' }),
  ]);
  device.network.getFault = () => undefined;
  await device.synchronize();
  expect(await listServerPieces(member)).toMatchObject([{ id, visibility: 'private' }]);
});
