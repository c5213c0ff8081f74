import {
  buildCalendarChanges,
  type CalendarChange,
} from '@/domain/calendar/buildCalendarChanges';

import { watchState, type StartListener } from '../listeners/watchState';
import { updateCalendarStatus } from '../slices/calendarStatus';
import type { RootState } from '../types';
import { applyCalendarChange } from './applyCalendarChange';

function getChanges(state: RootState): CalendarChange[] {
  return buildCalendarChanges({
    events: state.events.items,
    links: state.calendarLinks.items,
    now: state.clock.now,
    showDetails: state.settings.showDetails,
    timeZone: state.clock.timeZone,
  });
}

function needsWrite(change: CalendarChange): boolean {
  return change.type !== 'verify';
}

/** The entitlement is no input: linked items follow their events after expiry too. */
export const startCalendarListener: StartListener = (store, services) => {
  let verifiedForegroundCount: number | null = null;

  async function applyChanges(changes: CalendarChange[]): Promise<void> {
    const { resetCount } = store.getState().session;
    let failureCount = 0;
    for (const change of changes) {
      if (store.getState().session.resetCount !== resetCount) {
        return;
      }
      await store.dispatch(applyCalendarChange(change)).catch(() => {
        failureCount += 1;
      });
    }
    if (failureCount > 0) {
      throw new Error(`${failureCount} calendar changes failed.`);
    }
  }

  async function synchronizeCalendar(): Promise<void> {
    const state = store.getState();
    const isCalendarUsed =
      state.calendarStatus.access !== null ||
      state.calendarLinks.items.length > 0 ||
      state.events.items.some((event) => event.addToCalendar);
    if (!isCalendarUsed) {
      return;
    }
    let isSynchronized = false;
    try {
      const access = await services.deviceCalendar.getAccess();
      store.dispatch(updateCalendarStatus({ access }));
      if (access === 'granted') {
        // Outside changes happen while the app is away, so one check per return is enough.
        const { foregroundCount } = state.session;
        const isVerified = verifiedForegroundCount === foregroundCount;
        const changes = getChanges(store.getState());
        await applyChanges(isVerified ? changes.filter(needsWrite) : changes);
        verifiedForegroundCount = foregroundCount;
        isSynchronized = true;
      }
    } finally {
      const isOutOfDate =
        !isSynchronized && getChanges(store.getState()).some(needsWrite);
      store.dispatch(updateCalendarStatus({ isOutOfDate }));
    }
  }

  return watchState(
    store,
    ({ calendarStatus, clock, events, session, settings }) => [
      calendarStatus.access,
      clock.timeZone,
      events.items,
      session.foregroundCount,
      session.resetCount,
      settings.showDetails,
    ],
    synchronizeCalendar,
  );
};
