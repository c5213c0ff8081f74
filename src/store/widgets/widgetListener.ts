import { watchState, type StartListener } from '../listeners/watchState';
import { selectToday } from '../selectors';
import { selectWidgetInput, selectWidgetSnapshot } from './selectors';

/** The entries cover the whole day, so a clock tick publishes only on a new date. */
export const startWidgetListener: StartListener = (store, { widgetStore }) =>
  watchState(
    store,
    (state) => [selectWidgetInput(state), selectToday(state)],
    () => widgetStore.publish(selectWidgetSnapshot(store.getState())),
  );
