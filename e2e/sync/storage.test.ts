import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPhotoLoader } from '../../mobile/src/sync/photoLoader';
import { selectSyncFailures } from '../../mobile/src/sync/syncStatus';
import { HOUR_MS, listServerPieces, setUpSyncServer } from './support/syncServer.ts';

const { server, createDevice, insertPieces } = setUpSyncServer();

test('queued photos survive a cleared picker cache and a moved document directory', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  device.goOffline();
  for (const name of ['Coat', 'Skirt', 'Boots']) await device.addPiece({ name });
  device.memory.cacheFiles.clear();
  device.memory.documentDirectory = 'file:///updated-app/documents/';
  await device.restart();
  await device.goOnline();

  const pieces = await listServerPieces(member);
  expect(pieces.map(({ name }) => name)).toEqual(['Coat', 'Skirt', 'Boots']);
  for (const piece of pieces) await member.get(piece.photoUrl).expect(200);
});

test('a queued photo that has disappeared fails its piece and not the queue', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  device.goOffline();
  const failedId = await device.addPiece();
  await device.synchronize();
  device.memory.documentFiles.clear();
  const laterId = await device.addPiece();
  await device.goOnline();

  expect(selectSyncFailures(device.state)).toMatchObject([{ recordId: failedId }]);
  expect(await listServerPieces(member)).toMatchObject([{ id: laterId }]);
});

test('600 pieces that were never displayed have thumbnails after 30 days offline', async () => {
  const member = await server.createMember();
  const photoKeys = Array.from({ length: 600 }, () => randomUUID());
  await server.pool.query(`INSERT INTO photos (key, uploader_id, thumbhash) SELECT unnest($1::uuid[]), $2, ''`, [
    photoKeys,
    member.id,
  ]);
  const writeFiles = (key: string) =>
    server.dependencies.mediaStore.write(key, { master: Buffer.from(key), thumbnail: Buffer.from(key) });
  for (let index = 0; index < 600; index += 50) await Promise.all(photoKeys.slice(index, index + 50).map(writeFiles));
  await insertPieces(member, photoKeys);
  const device = await createDevice(member);

  device.goOffline();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 30 * 24 * HOUR_MS });
  onTestFinished(() => void vi.useRealTimers());
  await device.restart();

  expect(device.closet.pieces.items).toHaveLength(600);
  for (const { thumbnailUrl, photoKey } of device.closet.pieces.items) {
    const { uri } = createPhotoLoader(device.client, thumbnailUrl).getState().source!;
    const bytes = device.memory.documentFiles.get(uri.replace(device.memory.documentDirectory, ''));
    expect(Buffer.from(bytes!).toString()).toBe(photoKey);
  }
});

test('5,000 pieces and queued edits fit 2 MB values, and one edit changes one piece and one shard', async () => {
  const member = await server.createMember();
  await insertPieces(member, Array(5000).fill((await member.uploadPhoto()).photoKey));
  const device = await createDevice(member);
  const initialPieces = device.closet.pieces.items;
  const initialValues = new Map(device.memory.values);
  expect([...initialValues.values()].join('').length).toBeGreaterThan(3_000_000);

  await device.actions.updatePiece(initialPieces[2500].id, { name: 'Edited' });
  await device.synchronize();
  const changedPieces = device.closet.pieces.items.filter((piece, index) => piece !== initialPieces[index]);
  expect(changedPieces).toMatchObject([{ name: 'Edited', syncState: 'synced' }]);
  const writtenValues = [...device.memory.values].filter(([key]) => !initialValues.has(key));
  expect(writtenValues.join('').length).toBeLessThan(250_000);

  device.goOffline();
  for (const { id } of initialPieces.slice(0, 5)) await device.actions.updatePiece(id, { name: 'Queued 🧥' });
  const expectedPieces = device.closet.pieces.items;
  await device.restart();
  expect(device.closet.pieces.items).toEqual(expectedPieces);
  expect(device.state.queue).toHaveLength(5);
});

test('after a kill at any write, a save has either failed or is visible offline and syncs once', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  const savedIds: string[] = [];
  const listIds = (pieces: { id: string }[]) => pieces.map(({ id }) => id).sort();

  for (let writeCount = 0, wasInterrupted = true; wasInterrupted; writeCount++) {
    device.conditions.remainingWriteCount = writeCount;
    await device.addPiece().then(
      (id) => savedIds.push(id),
      (error) => expect(error.code).toBe('device_storage_failed'),
    );
    await device.synchronize();
    wasInterrupted = device.conditions.remainingWriteCount < 0;
    device.goOffline();
    await device.restart();

    expect(listIds(device.closet.pieces.items)).toEqual(savedIds.sort());
    await device.goOnline();
    expect(listIds(await listServerPieces(member))).toEqual(savedIds);
    expect(device.listFiles('photos')).toEqual([]);
  }
  expect(savedIds.length).toBeGreaterThan(5);
});

test('a piece keeps a visible photo when the connection drops right after its upload', async () => {
  const device = await createDevice(await server.createMember());
  device.network.getFault = (requestLine) => (requestLine.startsWith('GET /media') ? 'dropRequest' : undefined);
  const id = await device.addPiece();
  await device.synchronize();
  device.goOffline();
  await device.restart();

  expect(createPhotoLoader(device.client, device.getPiece(id)?.thumbnailUrl).getState().source?.uri).toMatch(/^file:/);
});

test('thumbnails that the server cannot deliver do not hold back the others', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  const { photoKey } = await member.createPiece();
  device.network.getFault = (requestLine) =>
    requestLine.startsWith('GET /media') && !requestLine.includes(photoKey) ? 500 : undefined;
  for (let index = 0; index < 3; index++) await member.createPiece();

  await device.synchronize().then(device.synchronize);
  expect(device.listFiles('thumbnails')).toEqual([expect.stringContaining(photoKey)]);
});

test('a batch of 200 pieces is stored completely or not at all', async () => {
  const device = await createDevice(await server.createMember());
  device.goOffline();
  const inputs = Array.from({ length: 200 }, () => ({
    name: 'Top',
    category: 'top' as const,
    photo: device.pickPhoto(),
  }));

  device.conditions.remainingWriteCount = 201;
  await expect(device.actions.createPieces(inputs)).rejects.toMatchObject({ code: 'device_storage_failed' });
  expect(device.closet.pieces.items).toEqual([]);
  await device.restart();
  const ids = await device.actions.createPieces(inputs);
  await device.restart();
  expect(device.closet.pieces.items.map(({ id }) => id)).toEqual(ids.reverse());
  expect(device.listFiles('photos')).toHaveLength(200);
});

test('state written by a newer version is left untouched', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  const { values } = device.memory;
  for (const [key, value] of values) values.set(key, value.replace(/"version":\d+/, '"version":999'));
  const expectedValues = new Map(values);
  await device.restart();

  await expect(device.signIn(member.id)).rejects.toMatchObject({ code: 'app_outdated' });
  expect(values).toEqual(expectedValues);
});
