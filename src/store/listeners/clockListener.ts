import { toLocalDateTime } from '@/domain/time/timeZone';
import type { Services } from '@/services/Services';

import { setClock } from '../slices/clock';
import { enterForeground } from '../slices/session';
import type { AppStore, AppThunk } from '../types';

export function refreshClock(): AppThunk {
  return (dispatch, _getState, { services: { clock } }) => {
    const timeZone = clock.getTimeZone();
    dispatch(
      setClock({
        now: toLocalDateTime(clock.getInstant(), timeZone),
        timeZone,
        uses24HourClock: clock.uses24HourClock(),
      }),
    );
  };
}

/** Keeps `state.clock` current. Returns the function that stops it. */
export function startClockListener(
  store: AppStore,
  services: Services,
): () => void {
  store.dispatch(refreshClock());
  const unsubscribeFromClock = services.clock.subscribe(() =>
    store.dispatch(refreshClock()),
  );
  const unsubscribeFromLifecycle = services.lifecycle.subscribe((state) => {
    if (state === 'active') {
      store.dispatch(refreshClock());
      store.dispatch(enterForeground());
    }
  });
  return () => {
    unsubscribeFromClock();
    unsubscribeFromLifecycle();
  };
}
