import { watchState, type StartListener } from '../listeners/watchState';

export const startReminderListener: StartListener = (store) =>
  watchState(
    store,
    () => [],
    () => Promise.resolve(),
  );
