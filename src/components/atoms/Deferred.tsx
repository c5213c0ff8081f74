import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` after the first paint, so that the tap before it responds at once. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
