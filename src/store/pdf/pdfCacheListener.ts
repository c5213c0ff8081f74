import { watchState, type StartListener } from '../listeners/watchState';

export const startPdfCacheListener: StartListener = (store) =>
  watchState(
    store,
    () => [],
    () => Promise.resolve(),
  );
