import { endpoints } from '@hemlore/contract';
import { hasErrorCode } from '../api/apiError';
import { connectivityChanged } from '../store/connectionSlice';
import type { AppContext } from './syncContext';
import { createCoalescingTask, createRetryTimer } from './tasks';

const PROBE_TIMEOUT_MS = 10_000;
const MAX_PROBE_DELAY_MS = 15_000;

/**
 * The app is online while its API answers. A network monitor event or a failed request only prompts a probe of
 * `/health`, since a device can reach the API without the internet, and the internet without the API.
 */
export function createConnectivity({ api, store, platformServices }: AppContext, onReconnect: () => void) {
  const retryTimer = createRetryTimer(() => void probeTask.run(), MAX_PROBE_DELAY_MS);
  let abortController: AbortController | undefined;
  let isProbing = false;

  const probeTask = createCoalescingTask(async () => {
    if (!abortController) return;
    isProbing = true;
    try {
      await api.request(endpoints.getHealth, {}, { signal: abortController.signal, timeoutMs: PROBE_TIMEOUT_MS });
    } catch (error) {
      if (!hasErrorCode(error, 'offline', 'timeout')) return;
      store.dispatch(connectivityChanged(false));
      retryTimer.schedule();
    } finally {
      isProbing = false;
    }
  });

  return {
    recordRequestResult(hasResponse: boolean): void {
      const { isOnline } = store.getState().connection;
      if (hasResponse && !isOnline) {
        retryTimer.reset();
        store.dispatch(connectivityChanged(true));
        onReconnect();
      } else if (!hasResponse && isOnline && !isProbing) {
        void probeTask.run();
      }
    },

    start(): void {
      abortController = new AbortController();
      const unsubscribe = platformServices.networkMonitor.subscribe(() => void probeTask.run());
      abortController.signal.addEventListener('abort', unsubscribe);
    },

    stop(): void {
      abortController?.abort();
      abortController = undefined;
      retryTimer.reset();
    },
  };
}
