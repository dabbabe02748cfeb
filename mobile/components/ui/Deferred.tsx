import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that content outside the first screenful does not delay a navigation. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}

/** Returns the first `initialCount` of `items` on mount, and all of them from a background render onwards. */
export function useDeferredItems<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
  return useDeferredValue(true, items.length <= initialCount) ? items : items.slice(0, initialCount);
}
