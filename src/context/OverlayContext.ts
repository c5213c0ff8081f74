import { createContext, use, type ReactNode } from 'react';

/** Shows a sheet or dialog above the screens until it calls `close`. */
export type OpenOverlay = (render: (close: () => void) => ReactNode) => void;

export const OverlayContext = createContext<OpenOverlay | null>(null);

export const HasOverlayContext = createContext(false);

/** The element is rendered once, so it keeps its own state and selectors. */
export function useOpenOverlay(): OpenOverlay {
  const openOverlay = use(OverlayContext);
  if (openOverlay === null) {
    throw new Error('useOpenOverlay requires an OverlayHost ancestor.');
  }
  return openOverlay;
}
