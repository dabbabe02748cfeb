import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import axios from 'axios';
import { createDataClient } from '../../../mobile/src/sync/dataClient';
import { createDeviceMemory, createMemoryPlatformServices } from '../../../mobile/test/support/memoryPlatformServices';
import { getAccount } from '../../../server/src/features/account/repository.ts';
import { createSession } from '../../../server/src/features/auth/sessionRepository.ts';
import { generatePhoto } from '../../../server/test/support/photos.ts';
import type { TestServer } from '../../../server/test/support/testServer.ts';
import { startFaultProxy } from './faultProxy.ts';

// In Node, axios would otherwise send loopback requests to the proxy that the environment names.
axios.defaults.proxy = false;

const DEFAULT_PHOTO = await generatePhoto();

/** Runs the app's data layer with its own storage, clock and network path to `server`. */
export async function startDevice(server: TestServer, userId: string) {
  const network = await startFaultProxy(server.url);
  const memory = createDeviceMemory();
  const conditions = { clockSkewMs: 0, remainingWriteCount: Infinity };

  function createProcess() {
    let isKilled = false;
    const platformServices = createMemoryPlatformServices(memory, () => {
      if (isKilled || conditions.remainingWriteCount-- <= 0) throw new Error('storage refused the write');
    });
    const getDeviceTime = () => Date.now() + conditions.clockSkewMs;
    const client = createDataClient({ platformServices, apiUrl: network.url, getDeviceTime });
    return {
      client,
      kill() {
        isKilled = true;
        return client.stop();
      },
    };
  }
  let appProcess = createProcess();

  const device = {
    network,
    memory,
    conditions,
    get client() {
      return appProcess.client;
    },
    get userClient() {
      return device.client.session.getUserClient()!;
    },
    get actions() {
      return device.userClient.closetActions;
    },
    get state() {
      return device.client.store.getState();
    },
    get closet() {
      return device.client.closetView.getCloset();
    },
    getPiece: (id: string) => device.closet.pieces.byId.get(id),
    getOutfit: (id: string) => device.closet.outfits.byId.get(id),
    listFiles: (directoryName: string) =>
      [...memory.documentFiles.keys()].filter((path) => path.includes(`/${directoryName}/`)),

    pickPhoto(content: Buffer = DEFAULT_PHOTO) {
      const uri = `file:///cache/ImagePicker/${randomUUID()}.jpg`;
      memory.cacheFiles.set(uri, new Uint8Array(content));
      return { uri, mimeType: 'image/jpeg' };
    },
    addPiece: (fields = {}) =>
      device.actions.createPiece({ name: 'Black blazer', category: 'outerwear', photo: device.pickPhoto(), ...fields }),

    async signIn(id: string) {
      const user = await getAccount(server.pool, server.url, id);
      await device.client.session.signIn({ ...(await createSession(server.pool, id)), user });
      await device.synchronize();
    },

    /** Makes one sync attempt and waits for its downloads and storage writes. */
    async synchronize() {
      await device.userClient.engine.synchronize();
      await device.waitUntilIdle();
    },
    async waitUntilIdle() {
      await device.userClient.engine.waitUntilIdle();
      await setImmediate();
    },
    goOffline() {
      network.isOffline = true;
    },
    async goOnline() {
      network.isOffline = false;
      await device.synchronize();
    },

    /** Kills the app, which loses every write that has not finished, and starts it again. */
    async restart() {
      await appProcess.kill();
      conditions.remainingWriteCount = Infinity;
      appProcess = createProcess();
      await device.client.start();
    },
    async stop() {
      await appProcess.kill();
      network.stop();
    },
  };

  await device.client.start();
  await device.signIn(userId);
  return device;
}
export type Device = Awaited<ReturnType<typeof startDevice>>;
