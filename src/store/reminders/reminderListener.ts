import { shallowEqual } from 'react-redux';

import type { ScheduledNotification } from '@/domain/records/scheduledNotification';
import { getOutdatedReminderIds } from '@/domain/reminders/outdatedReminders';
import { compareFireTimes, type Reminder } from '@/domain/reminders/reminder';
import type { ScheduleInput } from '@/domain/reminders/scheduleInput';

import { watchState, type StartListener } from '../listeners/watchState';
import { saveChanges } from '../persistence/thunks';
import { selectEvents, selectNow, selectToday } from '../selectors';
import { updateReminderStatus } from '../slices/reminderStatus';
import { setScheduledNotifications } from '../slices/scheduledNotifications';
import type { AppThunk, RootState } from '../types';
import { ReminderReconciler } from './ReminderReconciler';
import { SAMPLE_REMINDER_ID } from './sampleReminder';

/** The minute is no input: a run at each tick would race with the delivery. */
function selectInputs(state: RootState): unknown[] {
  return [
    state.calls,
    state.clock.timeZone,
    state.clock.uses24HourClock,
    state.events,
    state.profile.callWeekdaysChanges,
    state.reminderStatus.requestCount,
    state.session.foregroundCount,
    state.session.resetCount,
    state.settings,
    selectToday(state),
  ];
}

function getScheduleInput(state: RootState, capacity: number): ScheduleInput {
  return {
    callsByDate: state.calls.byDate,
    callWeekdaysChanges: state.profile.callWeekdaysChanges,
    capacity,
    events: state.events.items,
    now: state.clock.now,
    pendingTests: state.calls.pendingTests,
    settings: state.settings,
    uses24HourClock: state.clock.uses24HourClock,
  };
}

/** Writes the row only when it differs. */
function saveScheduledNotifications(
  reminders: readonly Reminder[],
  platformIds: ReadonlyMap<string, string>,
): AppThunk {
  return (dispatch, getState) => {
    const items = reminders.map(
      ({ eventId, fireAt, id, kind }): ScheduledNotification => {
        const platformId = platformIds.get(id) ?? id;
        return { eventId, fireAt, id, kind, platformId };
      },
    );
    const storedItems = getState().scheduledNotifications.items;
    const isUnchanged =
      items.length === storedItems.length &&
      items.every((item) =>
        storedItems.some((stored) => shallowEqual(item, stored)),
      );
    if (!isUnchanged) {
      // Not awaited: a slow write must not delay the next reconciliation.
      void dispatch(saveChanges(setScheduledNotifications(items)));
    }
  };
}

export const startReminderListener: StartListener = (store, services) => {
  const { notifier } = services;
  const reconciler = new ReminderReconciler(services);
  let handledResetCount = store.getState().session.resetCount;
  let handledEvents = selectEvents(store.getState());

  async function dismissOutdatedReminders(): Promise<void> {
    const state = store.getState();
    const events = selectEvents(state);
    const ids = getOutdatedReminderIds(handledEvents, events, selectNow(state));
    handledEvents = events;
    await Promise.allSettled(ids.map((id) => notifier.dismiss(id)));
  }

  async function reconcileReminders(): Promise<void> {
    const { resetCount } = store.getState().session;
    if (resetCount !== handledResetCount) {
      // This also removes the reminders that are already displayed.
      await notifier.cancelAll();
      handledResetCount = resetCount;
    }
    await dismissOutdatedReminders();
    const [permission, canScheduleExactly] = await Promise.all([
      notifier.getPermission(),
      notifier.canScheduleExactly(),
    ]);
    store.dispatch(updateReminderStatus({ canScheduleExactly, permission }));

    const state = store.getState();
    const isComplete = await reconciler.reconcile(
      // One slot stays free for the sample reminder.
      getScheduleInput(state, notifier.maxPendingCount - 1),
      {
        canScheduleExactly,
        isPermitted: permission === 'granted',
        timeZone: state.clock.timeZone,
      },
    );

    const pending = await notifier.listPending();
    const pendingReminders = pending
      .map(({ reminder }) => reminder)
      .filter(({ id }) => id !== SAMPLE_REMINDER_ID)
      .sort(compareFireTimes);
    store.dispatch(
      updateReminderStatus({ hasFailed: !isComplete, pendingReminders }),
    );
    store.dispatch(
      saveScheduledNotifications(pendingReminders, reconciler.platformIds),
    );
    if (!isComplete) {
      throw new Error('The notifier rejected part of the reminder schedule.');
    }
  }

  const watcher = watchState(store, selectInputs, () =>
    reconcileReminders().catch((error: unknown) => {
      store.dispatch(updateReminderStatus({ hasFailed: true }));
      throw error;
    }),
  );

  // Setting the clock back makes past reminders future ones again.
  let previousNow = selectNow(store.getState());
  const stopWatchingClock = store.subscribe(() => {
    const now = selectNow(store.getState());
    if (now < previousNow) {
      watcher.requestRun();
    }
    previousNow = now;
  });

  return {
    stop: () => {
      stopWatchingClock();
      watcher.stop();
    },
    waitUntilIdle: watcher.waitUntilIdle,
  };
};
