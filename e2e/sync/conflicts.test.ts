import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { selectSyncFailures, selectUnsentChangeCount } from '../../mobile/src/sync/syncStatus';
import { generatePhoto } from '../../server/test/support/photos.ts';
import { HOUR_MS, listServerOutfits, listServerPieces, setUpSyncServer } from './support/syncServer.ts';

const { server, createDevice, insertPieces } = setUpSyncServer();

// The server runs in this process, so it shares the fake clock.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers().unstubAllEnvs());
const advanceClock = () => vi.setSystemTime(Date.now() + 60_000);

async function createTwoDevices(pieceFields = {}) {
  const member = await server.createMember();
  const piece = await member.createPiece(pieceFields);
  const [first, second] = [await createDevice(member), await createDevice(member)];
  advanceClock();
  return { member, piece, id: piece.id, first, second };
}

test('replacing a photo keeps wears and outfits, and both phones store the new thumbnail', async () => {
  const { member, piece, id, first, second } = await createTwoDevices();
  const pieceIds = [id, await first.addPiece()];
  for (let day = 10; day < 22; day++) await first.actions.addWear(id, `2020-03-${day}`);
  for (const name of ['Monday', 'Tuesday']) await first.actions.createOutfit({ name, pieceIds });
  await first.actions.updatePiece(id, { photo: first.pickPhoto(await generatePhoto({ colour: '#2040c0' })) });
  await first.synchronize();
  await second.synchronize();

  const { photoKey } = (await member.get(`/pieces/${id}`)).body;
  expect(photoKey).not.toBe(piece.photoKey);
  for (const device of [first, second]) {
    expect(device.getPiece(id)).toMatchObject({ photoKey, wearCount: 12 });
    expect(device.closet.outfits.items).toMatchObject([{ pieceIds }, { pieceIds }]);
    expect(device.listFiles('thumbnails').join()).toContain(photoKey);
    expect(device.listFiles('thumbnails').join()).not.toContain(piece.photoKey);
  }
});

test.each([
  ['an hour slow', -HOUR_MS, true],
  ['a day fast', 24 * HOUR_MS, true],
  ['set an hour back while offline', -HOUR_MS, false],
  ['set a day forward while offline', 24 * HOUR_MS, false],
])('with a clock %s, a rename holds and later edits from another phone apply', async (_name, skewMs, isMeasured) => {
  const { id, first, second } = await createTwoDevices();
  first.conditions.clockSkewMs = skewMs;
  if (isMeasured) await first.synchronize();
  first.goOffline();
  await first.restart();

  advanceClock();
  await second.actions.updatePiece(id, { size: 'earlier edit' });
  advanceClock();
  const newId = await first.addPiece();
  await first.actions.updatePiece(newId, { name: 'Renamed' });
  await first.actions.updatePiece(id, { size: 'skewed edit', brand: 'skewed edit' });
  advanceClock();
  await second.actions.updatePiece(id, { brand: 'later edit' });
  await second.synchronize();
  advanceClock();
  await first.goOnline();
  expect(first.getPiece(newId)).toMatchObject({ name: 'Renamed', syncState: 'synced' });
  expect(first.getPiece(id)).toMatchObject({ size: 'skewed edit', brand: 'later edit' });

  await second.synchronize();
  await second.actions.updatePiece(newId, { name: 'Renamed again' });
  await second.synchronize();
  await first.synchronize();
  expect(first.getPiece(newId)?.name).toBe('Renamed again');
});

test('an edit to a piece deleted on another phone is reported, and the queue continues', async () => {
  const { member, id, first, second } = await createTwoDevices();
  second.goOffline();
  await first.actions.deletePieces([id]);
  await first.synchronize();
  await second.actions.updatePiece(id, { name: 'Edited', brand: 'Tern', shouldContribute: true });
  await second.actions.addWear(id);
  const laterId = await second.addPiece();
  await second.goOnline();

  expect(await listServerPieces(member)).toMatchObject([{ id: laterId }]);
  expect(second.getPiece(id)).toBeUndefined();
  expect(selectSyncFailures(second.state)).toMatchObject([{ recordName: 'Edited', isDeletedElsewhere: true }]);
  expect(selectUnsentChangeCount(second.state)).toBe(0);
  await second.actions.discardChanges(id);
  expect(second.state.queue).toEqual([]);
});

test('a later offline rename leaves a piece private', async () => {
  const { member, id, first, second } = await createTwoDevices({ visibility: 'public' });
  second.goOffline();
  await first.actions.updatePiece(id, { visibility: 'private' });
  await first.synchronize();
  advanceClock();
  await second.actions.updatePiece(id, { name: 'Renamed', visibility: 'public' });
  await second.goOnline();
  expect(await listServerPieces(member)).toMatchObject([{ name: 'Renamed', visibility: 'private' }]);
});

test('when two offline phones each add a 60th rotation piece, one fails and nothing is lost', async () => {
  const { member, piece, id, first, second } = await createTwoDevices();
  await insertPieces(member, Array(59).fill(piece.photoKey), 59);
  for (const device of [first, second]) await device.synchronize().then(device.goOffline);
  await first.actions.updatePiece(id, { inRotation: true });
  const newId = await second.addPiece({ name: 'Sixtieth', inRotation: true, brand: 'Tern', shouldContribute: true });
  await expect(second.actions.updatePiece(id, { inRotation: true })).rejects.toMatchObject({ code: 'rotation_full' });
  await first.goOnline();
  await second.goOnline();

  expect((await listServerPieces(member)).filter(({ inRotation }) => inRotation)).toHaveLength(60);
  expect((await member.get(`/pieces/${newId}`)).body).toMatchObject({ name: 'Sixtieth', inRotation: false });
  expect(second.closet.rotation).toHaveLength(60);
  expect(second.getPiece(newId)).toMatchObject({ syncState: 'failed', archiveEntryId: expect.any(String) });

  await second.actions.updatePiece(id, { inRotation: false });
  await second.actions.retryChanges(newId);
  await second.synchronize();
  expect(second.closet.rotation.at(59)).toMatchObject({ id: newId, syncState: 'synced' });
});

test('making everything private overrides the changes queued on either phone', async () => {
  const { member, id, first, second } = await createTwoDevices();
  for (const device of [first, second]) {
    device.network.getFault = (requestLine) => (requestLine.startsWith('POST /media') ? 503 : undefined);
    const pieceIds = [id, await device.addPiece({ visibility: 'public' })];
    await device.actions.updatePiece(id, { visibility: 'public' });
    await device.actions.createOutfit({ name: 'Monday', pieceIds, visibility: 'public' });
    await device.synchronize();
  }
  advanceClock();
  await first.userClient.updateAccount({ defaultVisibility: 'private', applyVisibilityToAll: true });
  const localRecords = [...first.closet.pieces.items, ...first.closet.outfits.items];
  expect(localRecords.map(({ visibility }) => visibility)).toEqual(Array(3).fill('private'));

  for (const device of [first, second]) {
    device.network.getFault = () => undefined;
    await device.synchronize();
  }
  const serverRecords = [...(await listServerPieces(member)), ...(await listServerOutfits(member))];
  expect(serverRecords.map(({ visibility }) => visibility)).toEqual(Array(5).fill('private'));
});

test('making everything public includes a piece that is still uploading', async () => {
  const { member, first } = await createTwoDevices();
  first.network.getFault = (requestLine) => (requestLine.startsWith('POST /media') ? 503 : undefined);
  await first.addPiece();
  for (const defaultVisibility of ['private', 'public'] as const) {
    await first.synchronize();
    advanceClock();
    await first.userClient.updateAccount({ defaultVisibility, applyVisibilityToAll: true });
  }
  first.network.getFault = () => undefined;
  await first.synchronize();
  expect(await listServerPieces(member)).toMatchObject([{ visibility: 'public' }, { visibility: 'public' }]);
});

test('a wear keeps its local date when it syncs two days later in another time zone', async () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  vi.setSystemTime('2025-01-07T23:29:00-08:00');
  const { member, id, first } = await createTwoDevices();
  first.goOffline();
  await first.actions.addWear(id);
  await first.actions.addWear(id);

  vi.stubEnv('TZ', 'Asia/Tokyo');
  vi.setSystemTime('2025-01-09T18:00:00+09:00');
  await first.restart();
  first.network.failOnce('PUT', 'dropResponse');
  await first.goOnline().then(first.synchronize);
  expect(await listServerPieces(member)).toMatchObject([{ wearDates: ['2025-01-07'], wearCount: 1 }]);
});
