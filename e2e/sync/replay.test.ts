import { expect, test, vi } from 'vitest';
import { selectSyncFailures, selectSyncProgress } from '../../mobile/src/sync/syncStatus';
import { listServerOutfits, listServerPieces, setUpSyncServer } from './support/syncServer.ts';

const { server, createDevice } = setUpSyncServer();

async function createOfflineDevice() {
  const member = await server.createMember();
  const device = await createDevice(member);
  device.goOffline();
  return { member, device };
}

test('a create whose response is lost makes one piece and one photo', async () => {
  const { member, device } = await createOfflineDevice();
  const id = await device.addPiece();
  expect(device.getPiece(id)).toMatchObject({ syncState: 'pending', photoKey: null });

  device.network.getFault = (requestLine) => (requestLine === 'POST /pieces' ? 'dropResponse' : undefined);
  await device.goOnline();
  await device.restart();
  device.network.getFault = () => undefined;
  await device.synchronize();

  expect(device.network.countRequests('POST /pieces')).toBeGreaterThan(1);
  expect(await listServerPieces(member)).toMatchObject([{ id }]);
  expect((await server.pool.query('SELECT FROM photos WHERE uploader_id = $1', [member.id])).rowCount).toBe(1);
  expect(device.closet.pieces.items).toMatchObject([{ id, syncState: 'synced' }]);
  expect(device.listFiles('photos')).toEqual([]);
});

test.each([500, 502, 429, 404, 200])('a proxy page with status %i leaves the change pending', async (status) => {
  const { member, device } = await createOfflineDevice();
  const id = await device.addPiece();
  device.network.getFault = (requestLine) => (requestLine === 'POST /pieces' ? status : undefined);
  await device.goOnline();
  expect(device.getPiece(id)?.syncState).toBe('pending');

  device.network.getFault = () => undefined;
  await device.synchronize();
  expect(await listServerPieces(member)).toMatchObject([{ id }]);
});

test('the queue resumes by itself when the API answers again', async () => {
  const { device } = await createOfflineDevice();
  const id = await device.addPiece();
  await vi.waitUntil(() => !device.state.connection.isOnline, { timeout: 30_000 });

  device.network.isOffline = false;
  await vi.waitUntil(() => device.getPiece(id)?.syncState === 'synced', { timeout: 60_000 });
  expect(device.state.connection.isOnline).toBe(true);
});

test('an uploaded photo is reused, and uploaded again if the server has removed it', async () => {
  const { member, device } = await createOfflineDevice();
  const { photoKey } = await member.uploadPhoto();
  await device.addPiece({ photo: { ...device.pickPhoto(), photoKey } });
  await device.addPiece({ photo: { ...device.pickPhoto(), photoKey: crypto.randomUUID() } });
  await device.goOnline();

  expect(await listServerPieces(member)).toMatchObject([{ photoKey }, {}]);
  expect(device.network.countRequests('POST /media')).toBe(1);
});

test('progress counts pieces, and a batch keeps its order', async () => {
  const { device } = await createOfflineDevice();
  const names = ['First', 'Second', 'Third'];
  await device.actions.createPieces(
    names.map((name) => ({ name, category: 'top', inRotation: true, photo: device.pickPhoto() })),
  );
  expect(selectSyncProgress(device.state)).toEqual({ remainingCount: 3, totalCount: 3 });
  const remainingCounts = new Set<number>();
  device.client.store.subscribe(() => remainingCounts.add(selectSyncProgress(device.state).remainingCount));
  await device.goOnline();

  expect([...remainingCounts]).toEqual([3, 2, 1, 0]);
  expect(device.closet.rotation.map(({ name }) => name)).toEqual(names);
});

async function createRefusedPiece() {
  const { member, device } = await createOfflineDevice();
  const refusedId = await device.addPiece({ photo: device.pickPhoto(Buffer.from('not a photo')) });
  await device.actions.addWear(refusedId, '2020-02-02');
  const acceptedId = await device.addPiece();
  const outfitId = await device.actions.createOutfit({ name: 'Monday', pieceIds: [refusedId, acceptedId] });
  await device.goOnline();
  return { member, device, refusedId, acceptedId, outfitId };
}

test('a refused piece holds back only what depends on it, until an edit replaces its photo', async () => {
  const { member, device, refusedId, acceptedId, outfitId } = await createRefusedPiece();
  expect(await listServerPieces(member)).toMatchObject([{ id: acceptedId }]);
  expect(device.getOutfit(outfitId)?.syncState).toBe('pending');

  await device.restart();
  expect(device.getPiece(refusedId)?.syncState).toBe('failed');
  expect(selectSyncFailures(device.state)).toMatchObject([
    { recordId: refusedId, isNewRecord: true, message: expect.stringContaining('JPEG, PNG or HEIC') },
  ]);

  await device.actions.updatePiece(refusedId, { photo: device.pickPhoto(), name: 'Repaired' });
  await device.synchronize();
  expect(device.getPiece(refusedId)).toMatchObject({ name: 'Repaired', wearCount: 1, syncState: 'synced' });
  expect(await listServerOutfits(member)).toMatchObject([{ pieceIds: [refusedId, acceptedId] }]);
  expect(device.listFiles('photos')).toEqual([]);
});

test('discarding a refused piece fails the outfit that needed it, and an edit repairs that', async () => {
  const { member, device, refusedId, acceptedId, outfitId } = await createRefusedPiece();
  await device.actions.discardChanges(refusedId);
  await device.synchronize();
  expect(device.getPiece(refusedId)).toBeUndefined();
  expect(device.listFiles('photos')).toEqual([]);
  expect(selectSyncFailures(device.state)).toMatchObject([{ recordId: outfitId, message: 'Choose 2–6 pieces.' }]);

  device.goOffline();
  const pieceIds = [acceptedId, await device.addPiece()];
  await device.actions.updateOutfit(outfitId, { pieceIds });
  await device.goOnline();
  expect(await listServerOutfits(member)).toMatchObject([{ id: outfitId, pieceIds }]);
  expect(device.state.queue).toEqual([]);
});

test('deleting a refused piece and its outfit empties the queue', async () => {
  const { device, refusedId, outfitId } = await createRefusedPiece();
  await device.actions.deleteOutfit(outfitId);
  await device.actions.deletePieces([refusedId]);
  await device.synchronize();
  expect(device.state.queue).toEqual([]);
  expect(device.listFiles('photos')).toEqual([]);
});

test('deleting a piece whose upload keeps failing cancels the upload and releases the queue', async () => {
  const member = await server.createMember();
  const { id } = await member.createPiece();
  const device = await createDevice(member);
  device.network.getFault = (requestLine) => (requestLine === 'POST /media' ? 500 : undefined);
  const unsentId = await device.addPiece({ inRotation: true });
  await device.actions.updatePiece(id, { name: 'Renamed' });

  await device.actions.deletePieces([unsentId]);
  await device.synchronize();
  expect(await listServerPieces(member)).toMatchObject([{ id, name: 'Renamed' }]);
  expect(device.state.queue).toEqual([]);
  expect(device.listFiles('photos')).toEqual([]);
});

test('invalid input is refused at Save and queues nothing', async () => {
  const { device } = await createOfflineDevice();
  await expect(device.addPiece({ name: ' ' })).rejects.toMatchObject({ fields: { name: 'Enter a name.' } });
  await expect(device.addPiece({ shouldContribute: true })).rejects.toMatchObject({
    fields: { brand: 'The archive needs a brand.' },
  });
  expect(device.state.queue).toEqual([]);
  expect(device.listFiles('photos')).toEqual([]);
});

test('contributing twice, from two phones and with a lost response, makes one archive entry', async () => {
  const member = await server.createMember();
  const { id } = await member.createPiece({ brand: 'Tern' });
  const devices = [await createDevice(member), await createDevice(member)];
  for (const device of devices) {
    device.goOffline();
    await device.actions.updatePiece(id, { shouldContribute: true });
    await device.actions.updatePiece(id, { shouldContribute: true });
    device.network.failOnce('POST /archive', 'dropResponse');
  }
  await Promise.all(devices.map((device) => device.goOnline().then(device.synchronize)));

  const { rows } = await server.pool.query('SELECT id FROM archive_entries WHERE contributor_id = $1', [member.id]);
  expect(rows).toHaveLength(1);
  for (const device of devices) {
    expect(device.getPiece(id)).toMatchObject({ archiveEntryId: rows[0].id, syncState: 'synced' });
  }
});

test('a contribution succeeds when another phone replaces the photo while it is being copied', async () => {
  const member = await server.createMember();
  const { id } = await member.createPiece({ brand: 'Tern' });
  const device = await createDevice(member);
  await server.waitUntilJobsFinish();
  const readPhoto = vi.spyOn(server.dependencies.mediaStore, 'read').mockImplementationOnce(async () => {
    await member.updatePiece(id, { photoKey: (await member.uploadPhoto()).photoKey });
    return undefined;
  });
  await device.actions.updatePiece(id, { shouldContribute: true });
  await device.synchronize();
  readPhoto.mockRestore();

  expect(device.network.countRequests('POST /archive')).toBe(2);
  expect(device.getPiece(id)).toMatchObject({ archiveEntryId: expect.any(String), syncState: 'synced' });
});
