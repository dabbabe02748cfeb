import type { Action } from '@reduxjs/toolkit';
import { ApiError } from '../api/apiError';
import type { PlatformServices } from '../platform/platformServices';
import { createTaskQueue, ignoreError } from '../sync/tasks';
import { CorruptValueError, createShardedStorage } from './shardedStorage';
import { PERSISTED_SLICE_NAMES, reduceState, type AppStore, type PersistedState, type RootState } from './store';
import { getUserPaths } from './userStorage';

/** Entry `n` upgrades state of version `n + 1`. Append one whenever a persisted slice changes shape. */
const STATE_MIGRATIONS: ((state: PersistedState) => PersistedState)[] = [];
const STATE_VERSION = STATE_MIGRATIONS.length + 1;

/** JSON with one line per slice, so that the sharded storage rewrites only the slices that changed. */
function serializeState(state: RootState): string {
  const lines = PERSISTED_SLICE_NAMES.map((name) => `"${name}":${JSON.stringify(state[name])},\n`);
  return `{${lines.join('')}"version":${STATE_VERSION}}`;
}

function deserializeState(text: string): PersistedState {
  const { version, ...state }: PersistedState & { version: number } = JSON.parse(text);
  if (version > STATE_VERSION) {
    throw new ApiError('app_outdated', `stored version ${version} exceeds STATE_VERSION (${STATE_VERSION})`);
  }
  return STATE_MIGRATIONS.slice(version - 1).reduce((olderState, migrate) => migrate(olderState), state);
}

/** Reads and writes the persisted slices of one user. */
export function createStatePersistence(store: AppStore, platformServices: PlatformServices, userId: string) {
  const storage = createShardedStorage(platformServices.storage);
  const { stateKey } = getUserPaths(userId);
  const writeQueue = createTaskQueue();
  let storedState: RootState | undefined;
  let unsubscribe: (() => void) | undefined;

  const hasEqualSlices = (state: RootState, otherState: RootState | undefined) =>
    PERSISTED_SLICE_NAMES.every((name) => state[name] === otherState?.[name]);

  async function writeState(state: RootState): Promise<void> {
    if (!unsubscribe) throw new ApiError('unauthenticated', 'state persistence is stopped');
    if (hasEqualSlices(state, storedState)) return;
    await storage.setItem(stateKey, serializeState(state)).catch((cause: unknown) => {
      throw new ApiError('device_storage_failed', 'writing the stored state failed', { cause });
    });
    storedState = state;
  }

  const flush = () => writeQueue.run(() => writeState(store.getState()));

  return {
    flush,

    /** Rejects if a state exists but cannot be read now, so that an empty queue never overwrites it. */
    async readState(): Promise<PersistedState> {
      const text = await storage.getItem(stateKey).catch((cause: unknown) => {
        platformServices.crashReporter.recordError(cause);
        if (cause instanceof CorruptValueError) return null;
        throw new ApiError('device_storage_failed', 'reading the stored state failed', { cause });
      });
      return text === null ? {} : deserializeState(text);
    },

    /** Stores the result of `action`, then dispatches it. If the write fails, the state does not change. */
    dispatchDurably: (action: Action): Promise<void> =>
      writeQueue.run(async () => {
        await writeState(reduceState(store.getState(), action));
        store.dispatch(action);
      }),

    /** Stores each later change in the background. The next change repeats a write that failed. */
    start(): void {
      let previousState = store.getState();
      unsubscribe = store.subscribe(() => {
        if (!hasEqualSlices(store.getState(), previousState)) flush().catch(ignoreError);
        previousState = store.getState();
      });
    },

    async stop(): Promise<void> {
      await writeQueue.waitUntilIdle();
      unsubscribe?.();
      unsubscribe = undefined;
      await writeQueue.waitUntilIdle();
    },

    /** True if `text` occurs in the current state or in the state that a restart would restore. */
    createReferenceCheck(): (text: string) => boolean {
      const serializedStates = [store.getState(), storedState].map((state) => (state ? serializeState(state) : ''));
      return (text) => serializedStates.some((serializedState) => serializedState.includes(text));
    },
  };
}
export type StatePersistence = ReturnType<typeof createStatePersistence>;
