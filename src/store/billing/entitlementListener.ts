import { watchState, type StartListener } from '../listeners/watchState';

export const startEntitlementListener: StartListener = (store) =>
  watchState(
    store,
    () => [],
    () => Promise.resolve(),
  );
