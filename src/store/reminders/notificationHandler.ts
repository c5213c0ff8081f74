import { parseAppUrl } from '@/domain/appLink';
import { createNotCalledCall } from '@/domain/calls/createNotCalledCall';
import {
  CALL_REMINDER_FIELDS,
  isCallRecorded,
} from '@/domain/reminders/callReminders';
import { getLastOccurrence } from '@/domain/reminders/occurrences';
import type { Reminder } from '@/domain/reminders/reminder';
import { getDate } from '@/domain/time/localDateTime';
import type { NotificationEvent } from '@/services/Notifier';
import type { Services } from '@/services/Services';

import { refreshClock } from '../listeners/clockListener';
import { retryWrites, saveChanges } from '../persistence/thunks';
import { getRuntime } from '../runtime';
import { selectNow } from '../selectors';
import { saveCall } from '../slices/calls';
import { requestReconciliation } from '../slices/reminderStatus';
import { setRequestedLink } from '../slices/session';
import type { AppThunk } from '../types';

/** Resolves to whether the date on which `reminder` fired now has an entry. */
function logAllClear(reminder: Reminder): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { calls, clock, settings, storage } = getState();
    if (storage.loadState.status !== 'loaded' || settings.appLockOn) {
      return false;
    }
    // Each occurrence replaces the displayed one, so the latest was pressed.
    const date = getDate(getLastOccurrence(reminder, clock.now));
    const { byDate: callsByDate, pendingTests } = calls;
    if (isCallRecorded({ callsByDate, pendingTests }, date)) {
      // The entry may be in the state only, after a failed write.
      return dispatch(retryWrites());
    }
    return dispatch(
      saveChanges(saveCall(createNotCalledCall(date, clock.now))),
    );
  };
}

async function handleAllClear(
  reminder: Reminder,
  services: Services,
): Promise<void> {
  const { store, waitForLoad } = getRuntime(services);
  await waitForLoad();
  if (!(await store.dispatch(logAllClear(reminder)))) {
    // The press dismissed the reminder, which looks like a successful save.
    await services.notifier.display({
      ...CALL_REMINDER_FIELDS,
      body: 'Open Daykeep to log it.',
      fireAt: selectNow(store.getState()),
      hasAllClearAction: false,
      id: 'call-not-saved',
      repeat: null,
      title: 'Your call was not saved',
    });
  }
}

async function handleEvent(
  { reminder, type }: NotificationEvent,
  services: Services,
): Promise<void> {
  const { store, synchronize } = getRuntime(services);
  store.dispatch(refreshClock());
  if (type === 'pressed') {
    store.dispatch(setRequestedLink(parseAppUrl(reminder.url)));
  } else if (type === 'allClearPressed') {
    await handleAllClear(reminder, services);
  }
  // This refills the freed slot, and corrects Android's fixed repeat interval.
  store.dispatch(requestReconciliation());
  await synchronize();
}

/** Events can arrive headless, before the records have loaded. */
export function registerNotificationHandler(services: Services): void {
  services.notifier.setEventHandler((event) => handleEvent(event, services));
}
