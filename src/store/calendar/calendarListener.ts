import { watchState, type StartListener } from '../listeners/watchState';

export const startCalendarListener: StartListener = (store) =>
  watchState(
    store,
    () => [],
    () => Promise.resolve(),
  );
