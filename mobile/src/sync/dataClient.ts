import { createApiClient } from '../api/apiClient';
import { createHttpTransport } from '../api/httpTransport';
import { createServerClock } from '../api/serverClock';
import { deleteAccount, type DeletionOptions } from '../auth/deleteAccount';
import { createSessionController } from '../auth/sessionController';
import { createTokenManager } from '../auth/tokenManager';
import type { PlatformServices } from '../platform/platformServices';
import { createQueryClient } from '../query/queryClient';
import { createAppStore } from '../store/store';
import { createClosetView } from './closetView';
import { createConnectivity } from './connectivity';
import type { AppContext } from './syncContext';

interface DataClientOptions {
  platformServices: PlatformServices;
  apiUrl: string;
  getDeviceTime?: () => number;
}

/** Assembles the data layer. It uses no component, hook or native module, so it also runs in Node. */
export function createDataClient({ platformServices, apiUrl, getDeviceTime = () => Date.now() }: DataClientOptions) {
  const store = createAppStore();
  const queryClient = createQueryClient();
  const closetView = createClosetView(store, queryClient);
  const clock = createServerClock(getDeviceTime);
  const transport = createHttpTransport({
    baseUrl: apiUrl,
    clock,
    onSettled: (hasResponse) => connectivity.recordRequestResult(hasResponse),
  });
  const tokens = createTokenManager(transport, platformServices, ({ userId, isAccountDeleted }) => {
    void (isAccountDeleted ? session.eraseDeletedAccount(userId) : session.expireSession());
  });
  const api = createApiClient(transport, tokens, platformServices);
  const context: AppContext = { platformServices, store, queryClient, api, clock, closetView };
  const session = createSessionController(context, tokens);
  const connectivity = createConnectivity(context, startSync);

  function startSync(): void {
    void session.getUserClient()?.engine.refreshCloset();
  }

  return {
    ...context,
    session,
    startSync,
    deleteAccount: (options: DeletionOptions) => deleteAccount({ api, tokens, session }, options),

    start(): Promise<void> {
      connectivity.start();
      return session.restoreSession();
    },

    async stop(): Promise<void> {
      connectivity.stop();
      await session.stop();
      queryClient.clear();
    },
  };
}
export type DataClient = ReturnType<typeof createDataClient>;
