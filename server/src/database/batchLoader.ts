import { setImmediate as waitForPendingIo } from 'node:timers/promises';

/**
 * Combines the lookups of one event loop iteration into one call of `loadValues`, which returns a value for each key
 * in order. Nothing is cached: every lookup is answered by a call that starts after it.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<(Value | undefined)[]>,
): (key: Key) => Promise<Value | undefined> {
  let pendingKeys: Key[] = [];
  let pendingValues: Promise<(Value | undefined)[]> | undefined;

  function loadPendingKeys() {
    const keys = pendingKeys;
    pendingKeys = [];
    pendingValues = undefined;
    return loadValues(keys);
  }

  return async (key) => {
    const keyIndex = pendingKeys.push(key) - 1;
    pendingValues ??= waitForPendingIo().then(loadPendingKeys);
    return (await pendingValues)[keyIndex];
  };
}
