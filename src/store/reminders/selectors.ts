import { createSelector } from '@reduxjs/toolkit';

import { getNextOccurrence } from '@/domain/reminders/occurrences';
import { compareFireTimes } from '@/domain/reminders/reminder';

import {
  selectCallWeekdays,
  selectNow,
  selectPendingTests,
  selectUpcomingEvents,
} from '../selectors';
import type { RootState } from '../types';

export type ReminderProblem = 'denied' | 'failed' | 'inexact' | 'undetermined';

/** The most severe reason that a reminder may not fire on time. */
export function selectReminderProblem({
  reminderStatus: { canScheduleExactly, hasFailed, permission },
}: RootState): ReminderProblem | null {
  if (permission === 'denied' || permission === 'undetermined') {
    return permission;
  }
  if (hasFailed) {
    return 'failed';
  }
  return canScheduleExactly ? null : 'inexact';
}

export const selectAreNotificationsOff = (state: RootState): boolean =>
  state.reminderStatus.permission === 'denied';

/** Whether the user has turned on a reminder that is still to come. */
export function selectExpectsReminders(state: RootState): boolean {
  const { dailyReminderOn, offsets } = state.settings;
  return (
    (dailyReminderOn && selectCallWeekdays(state).length > 0) ||
    selectPendingTests(state).some(({ dueAt }) => dueAt > selectNow(state)) ||
    (offsets.length > 0 &&
      selectUpcomingEvents(state).some(({ remind }) => remind))
  );
}

/** What the OS holds, each at its next occurrence. Null until it is known. */
export const selectUpcomingReminders = createSelector(
  [(state: RootState) => state.reminderStatus.pendingReminders, selectNow],
  (reminders, now) =>
    reminders
      ?.map((reminder) => ({
        ...reminder,
        fireAt: getNextOccurrence(reminder, now),
      }))
      .sort(compareFireTimes) ?? null,
);
