import { expect, onTestFinished, test, vi } from 'vitest';
import { withTransaction } from '../../server/src/database/pool.ts';
import { waitUntilBlocked } from '../../server/test/support/locks.ts';
import { startTestServer, type TestMember } from '../../server/test/support/testServer.ts';
import type { Device } from './support/device.ts';
import type { Fault } from './support/faultProxy.ts';
import { listServerPieces, setUpSyncServer } from './support/syncServer.ts';

const { server, createDevice, expireAccessTokens } = setUpSyncServer();
const WAIT_OPTIONS = { timeout: 30_000 };
const deleteAccount = (device: Device) => device.client.deleteAccount({ shouldDeleteEntries: false });
const waitUntilSessionEnds = (device: Device) => vi.waitUntil(() => device.state.session.endReason, WAIT_OPTIONS);

/** Returns a device whose piece stays unsent, because its upload fails until `network.getFault` is replaced. */
async function createDeviceWithUnsentPiece(getDeletionFault: (device: Device) => Fault | undefined = () => undefined) {
  const member = await server.createMember();
  const device = await createDevice(member);
  device.network.getFault = (requestLine) => {
    if (requestLine.startsWith('POST /media')) return 503;
    return requestLine.startsWith('DELETE /account') ? getDeletionFault(device) : undefined;
  };
  await device.addPiece({ name: 'Unsent' });
  await device.synchronize();
  expect(device.listFiles('photos')).toHaveLength(1);
  return { member, device };
}

/** Requests a deletion during which the device goes offline, so that it cannot learn the result. */
async function interruptDeletion(fault: Fault) {
  const { member, device } = await createDeviceWithUnsentPiece(({ goOffline }) => {
    goOffline();
    return fault;
  });
  await expect(deleteAccount(device)).rejects.toMatchObject({ code: 'deletion_unconfirmed' });
  expect(device.state.session.status).toBe('signedIn');
  return { member, device };
}

/** Runs `operation` while the server's deletion waits for a row lock. */
async function runDuringDeletion(device: Device, member: TestMember, operation: () => Promise<unknown>) {
  const { deletion } = await withTransaction(server.pool, async (client) => {
    await client.query('SELECT FROM users WHERE id = $1 FOR KEY SHARE', [member.id]);
    const deletion = Promise.allSettled([deleteAccount(device)]);
    await waitUntilBlocked(client, 1);
    await operation();
    return { deletion };
  });
  await deletion;
}

async function expectAccountErased(device: Device) {
  expect(await waitUntilSessionEnds(device)).toBe('accountDeleted');
  const { token, values, documentFiles, cacheFiles } = device.memory;
  expect([token, ...values.keys(), ...documentFiles.keys(), ...cacheFiles.keys()]).toEqual([null]);
}

async function expectPieceSyncsAfterSignIn(device: Device, member: TestMember) {
  expect(await waitUntilSessionEnds(device)).toBe('expired');
  device.network.serverUrl = server.url;
  device.network.getFault = () => undefined;
  await device.restart();
  await device.signIn(member.id);
  expect(await listServerPieces(member)).toMatchObject([{ name: 'Unsent' }]);
}

test('a deletion whose response is lost succeeds and erases the device', async () => {
  const { member, device } = await createDeviceWithUnsentPiece(() => 'dropResponse');
  await deleteAccount(device);
  await expectAccountErased(device);
  await member.get('/account').expect(401);
});

test('a deletion that the device cannot confirm is completed on reconnect', async () => {
  const { device } = await interruptDeletion('dropResponse');
  await device.restart();
  await device.goOnline();
  await expectAccountErased(device);
});

test('a deletion that commits after the app is killed is completed by the next process', async () => {
  const { member, device } = await createDeviceWithUnsentPiece();
  await runDuringDeletion(device, member, async () => {
    await device.restart();
    await device.synchronize();
    expect(device.state.session.status).toBe('signedIn');
  });
  await device.synchronize();
  await expectAccountErased(device);
});

test.each([0, 1, 2, 3, 4, 5])('an erase that stops after %i writes finishes at the next start', async (writeCount) => {
  const { device } = await createDeviceWithUnsentPiece(({ conditions }) => {
    conditions.remainingWriteCount = writeCount;
    return undefined;
  });
  await deleteAccount(device);
  expect(device.memory.values.size).toBeGreaterThan(0);
  await device.restart();
  await expectAccountErased(device);
});

test('a late response to a deletion does not affect the next user of the device', async () => {
  const { member, device } = await createDeviceWithUnsentPiece();
  const otherMember = await server.createMember();
  await runDuringDeletion(device, member, async () => {
    await device.signIn(otherMember.id);
    await device.addPiece({ name: 'Kept' });
  });
  await device.restart();

  expect(device.closet.pieces.items).toMatchObject([{ name: 'Kept' }]);
  expect([...device.memory.values.keys(), ...device.memory.documentFiles.keys()].join()).not.toContain(member.id);
});

test.each<Fault>(['dropRequest', 504])('a deletion that fails with %s loses nothing', async (fault) => {
  const { member, device } = await interruptDeletion(fault);
  await device.restart();
  device.network.getFault = () => undefined;
  await device.goOnline();

  expect(device.state.session.status).toBe('signedIn');
  expect(await listServerPieces(member)).toMatchObject([{ name: 'Unsent' }]);
});

test('a session that expires after a lost deletion request keeps its unsent changes', async () => {
  const { member, device } = await interruptDeletion('dropRequest');
  await server.anonymous.post('/auth/sign-out', { refreshToken: JSON.parse(device.memory.token!).refreshToken });
  await device.goOnline();
  await expectPieceSyncsAfterSignIn(device, member);
});

test('a server on an empty database erases no unsent change, even after an earlier failed deletion', async () => {
  const emptyServer = await startTestServer();
  onTestFinished(emptyServer.stop);
  const { member, device } = await interruptDeletion('dropRequest');
  await expireAccessTokens(member);
  await device.goOnline();

  device.network.serverUrl = emptyServer.url;
  await device.synchronize();
  await expectPieceSyncsAfterSignIn(device, member);
});
