import { watchState, type StartListener } from '../listeners/watchState';

export const startWidgetListener: StartListener = (store) =>
  watchState(
    store,
    () => [],
    () => Promise.resolve(),
  );
