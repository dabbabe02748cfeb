import { useSyncExternalStore } from 'react';

/**
 * A `useSyncExternalStore` that stays current in a prerendered tab. When a hidden `Activity` is shown, React 19.2 checks
 * a store for missed changes only if the last render passed a new `getSnapshot`, so the wrapper must not be memoized.
 */
export function useStoreSnapshot<Snapshot>(
  subscribe: (listener: () => void) => () => void,
  getSnapshot: () => Snapshot,
): Snapshot {
  'use no memo';
  return useSyncExternalStore(subscribe, () => getSnapshot());
}
