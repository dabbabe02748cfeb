import { ApiError, hasErrorCode } from '../api/apiError';
import { syncErrorChanged } from '../store/connectionSlice';
import type { AccountSync } from './accountSync';
import { pullChanges } from './pullChanges';
import { replayQueue } from './replayQueue';
import type { UserContext } from './syncContext';
import { createCoalescingTask, createRetryTimer, ignoreError } from './tasks';
import { createThumbnailStore } from './thumbnailStore';

const MAX_RETRY_DELAY_MS = 60_000;

/** Creates a task that never rejects. After a failure it runs again with backoff, until `signal` aborts. */
function createRetryingTask(signal: AbortSignal, operation: () => Promise<void>) {
  const retryTimer = createRetryTimer(() => void task.run(), MAX_RETRY_DELAY_MS);
  signal.addEventListener('abort', retryTimer.reset);
  const task = createCoalescingTask(async () => {
    if (signal.aborted) return;
    try {
      await operation();
      retryTimer.reset();
    } catch (error) {
      if (!signal.aborted) retryTimer.schedule(error instanceof ApiError ? error.retryAfterMs : undefined);
    }
  });
  return task;
}

/** Schedules the replay of the queue, the pull of changes and the download of thumbnails for one user. */
export function createSyncEngine(context: UserContext, accountSync: AccountSync) {
  const { store, platformServices, signal } = context;

  const thumbnailStore = createThumbnailStore(context);
  const thumbnailTask = createRetryingTask(signal, thumbnailStore.syncThumbnails);
  const pullTask = createCoalescingTask(async () => {
    await pullChanges(context);
    void thumbnailTask.run();
  });

  async function pushChanges(): Promise<void> {
    try {
      await replayQueue(context, thumbnailStore);
      await accountSync.sendTheme();
    } catch (error) {
      // A write that the server cannot take yet does not hold back changes from other devices.
      if (!hasErrorCode(error, 'offline', 'cancelled')) await pullTask.run();
      throw error;
    }
  }

  const syncTask = createRetryingTask(signal, async () => {
    try {
      await pushChanges();
      await pullTask.run();
      store.dispatch(syncErrorChanged(null));
    } catch (error) {
      if (!(error instanceof ApiError)) platformServices.crashReporter.recordError(error);
      if (!signal.aborted) store.dispatch(syncErrorChanged(error instanceof ApiError ? error.code : 'internal_error'));
      throw error;
    }
  });

  return {
    /** Replays the queue, then pulls. Never rejects. */
    synchronize: syncTask.run,

    /** Starts a sync, but resolves after a pull that does not wait for uploads. Never rejects. */
    async refreshCloset(): Promise<void> {
      const sync = syncTask.run();
      await (store.getState().queue.length === 0 ? sync : pullTask.run().catch(ignoreError));
    },

    async waitUntilIdle(): Promise<void> {
      for (const task of [syncTask, pullTask, thumbnailTask]) await task.waitUntilIdle();
    },
  };
}
export type SyncEngine = ReturnType<typeof createSyncEngine>;
