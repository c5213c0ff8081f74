import { watchState, type StartListener } from '../listeners/watchState';

export const startLockListener: StartListener = (store) =>
  watchState(
    store,
    () => [],
    () => Promise.resolve(),
  );
