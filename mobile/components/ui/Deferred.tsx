import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that content outside the first screenful does not delay a navigation. */
export function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
