import { endpoints } from '@hemlore/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { searchRecorded } from '../../mobile/src/store/recentSearchesSlice';
import { createPhotoLoader } from '../../mobile/src/sync/photoLoader';
import type { Device } from './support/device.ts';
import { listServerPieces, setUpSyncServer } from './support/syncServer.ts';

const { server, createDevice, expireAccessTokens } = setUpSyncServer();
const WAIT_OPTIONS = { timeout: 30_000 };
const getStoredTokens = (device: Device) => JSON.parse(device.memory.token!);

test('edits queued when a sign-in expires wait for the same user and stay hidden from another', async () => {
  const [member, otherMember] = await server.createMembers(2);
  const { id } = await member.createPiece();
  const device = await createDevice(member);
  device.goOffline();
  await device.actions.updatePiece(id, { name: 'Renamed' });
  await device.addPiece({ name: 'Queued' });
  await server.anonymous.post('/auth/sign-out', { refreshToken: getStoredTokens(device).refreshToken }).expect(204);
  await device.goOnline();
  await vi.waitUntil(() => device.state.session.endReason === 'expired', WAIT_OPTIONS);

  // A screen can dispatch while it closes.
  device.client.store.dispatch(searchRecorded('wedding dress'));
  await device.signIn(otherMember.id);
  expect(device.state.recentSearches).toEqual([]);
  expect(device.closet.pieces.items).toEqual([]);
  expect(await listServerPieces(otherMember)).toEqual([]);
  await device.client.session.signOut();

  await device.restart();
  await device.signIn(member.id);
  expect(await listServerPieces(member)).toMatchObject([{ name: 'Renamed' }, { name: 'Queued' }]);
});

test('concurrent requests share one refresh, and a lost refresh response does not sign the user out', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  const readAccount = () => device.client.api.request(endpoints.getAccount);
  await expireAccessTokens(member);
  await Promise.all(Array.from({ length: 5 }, readAccount));
  expect(device.network.countRequests('POST /auth/refresh')).toBe(1);

  await expireAccessTokens(member);
  device.network.failOnce('POST /auth/refresh', 'dropResponse');
  await expect(readAccount()).rejects.toMatchObject({ code: 'offline' });
  await device.restart();
  expect(await readAccount()).toMatchObject({ id: member.id });
});

test('signing out during a sync leaves nothing on the device and ends the session on the server', async () => {
  const member = await server.createMember({ theme: 'dark' });
  await member.createPiece();
  const device = await createDevice(member);
  const { refreshToken } = getStoredTokens(device);
  for (let index = 0; index < 3; index++) await device.addPiece();
  await device.client.session.signOut();
  await expect(device.addPiece()).rejects.toMatchObject({ code: 'cancelled' });
  await vi.waitUntil(() => device.network.countRequests('POST /auth/sign-out'), WAIT_OPTIONS);

  const { token, values, documentFiles } = device.memory;
  expect([token, ...values.keys(), ...documentFiles.keys()]).toEqual([null]);
  expect(device.state).toMatchObject({ account: null, queue: [], theme: { name: 'light' } });
  expect(device.client.queryClient.getQueryCache().getAll()).toEqual([]);
  await server.anonymous.post('/auth/refresh', { refreshToken }).expect(401);
});

test('a sign-out that is interrupted finishes at the next start', async () => {
  const member = await server.createMember();
  await member.createPiece();
  const device = await createDevice(member);
  await vi.waitUntil(() => device.client.queryClient.isFetching() === 0, WAIT_OPTIONS);
  await device.synchronize();
  device.conditions.remainingWriteCount = 1;
  await device.client.session.signOut();
  await device.restart();

  const { token, values, documentFiles } = device.memory;
  expect([token, ...values.keys(), ...documentFiles.keys()]).toEqual([null]);
});

test('a theme chosen offline survives a restart and reaches the account', async () => {
  const member = await server.createMember();
  const device = await createDevice(member);
  device.goOffline();
  device.userClient.setThemeName('pastel');
  await device.synchronize();
  await device.restart();
  await device.goOnline();

  expect(device.state.theme).toEqual({ name: 'pastel', isUnsent: false });
  expect((await member.get('/account')).body.theme).toBe('pastel');
});

test('a full photo recovers from an expired token, and falls back to the stored thumbnail offline', async () => {
  const member = await server.createMember();
  const { photoKey } = await member.createPiece();
  const device = await createDevice(member);
  const loader = createPhotoLoader(device.client, `https://other-host.test/media/${photoKey}`);
  onTestFinished(loader.subscribe(() => {}));
  const getHeaders = () => loader.getState().source?.headers;
  const downloadPhoto = () => fetch(loader.getState().source!.uri, { headers: getHeaders() });
  expect(loader.getState().source?.uri).toBe(`${device.network.url}/media/${photoKey}`);

  await expireAccessTokens(member);
  expect((await downloadPhoto()).status).toBe(401);
  loader.getState().onError();
  await vi.waitUntil(getHeaders, WAIT_OPTIONS);
  expect((await downloadPhoto()).status).toBe(200);

  device.goOffline();
  await device.synchronize();
  await vi.waitUntil(() => !device.state.connection.isOnline, WAIT_OPTIONS);
  loader.getState().onError();
  expect(loader.getState().source).toEqual({ uri: expect.stringMatching(`^file:.*${photoKey}`) });
  await device.goOnline();
  expect((await downloadPhoto()).status).toBe(200);
});

test('only the user’s own full photos enter the image disk cache', async () => {
  const member = await server.createMember();
  const ownPiece = await member.createPiece();
  const device = await createDevice(member);
  const foreignUrl = `${server.url}/media/${crypto.randomUUID()}`;
  const cachePolicies = [ownPiece.photoUrl, foreignUrl, `${foreignUrl}/thumbnail`].map(
    (url) => createPhotoLoader(device.client, url).getState().cachePolicy,
  );
  expect(cachePolicies).toEqual(['memory-disk', 'memory', 'memory']);
});
