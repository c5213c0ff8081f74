import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Reminder } from '@/domain/reminders/reminder';
import type { NotificationPermission } from '@/services/Notifier';

/** What the notifier reported. */
interface NotifierStatus {
  canScheduleExactly: boolean;
  /** The last reconciliation failed, so a reminder may be missing. */
  hasFailed: boolean;
  /** Null until the OS has been asked. */
  pendingReminders: Reminder[] | null;
  /** Null until the OS has been asked. */
  permission: NotificationPermission | null;
}

const initialState: NotifierStatus & { requestCount: number } = {
  canScheduleExactly: true,
  hasFailed: false,
  pendingReminders: null,
  permission: null,
  requestCount: 0,
};

export const reminderStatusSlice = createSlice({
  initialState,
  name: 'reminderStatus',
  reducers: {
    /** Runs the reminder listener although no record has changed. */
    requestReconciliation(state) {
      state.requestCount += 1;
    },
    updateReminderStatus(
      state,
      { payload }: PayloadAction<Partial<NotifierStatus>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { requestReconciliation, updateReminderStatus } =
  reminderStatusSlice.actions;
