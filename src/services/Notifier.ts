import type { Reminder } from '@/domain/reminders/reminder';

export type NotificationPermission = 'denied' | 'granted' | 'undetermined';

export interface NotificationRequest extends Reminder {
  /** `fireAt` in epoch milliseconds. */
  instant: number;
}

export interface PendingNotification {
  /** The occurrence at `reminder.fireAt` is known not to have been shown. */
  isUndelivered: boolean;
  reminder: Reminder;
}

export interface NotificationEvent {
  reminder: Reminder;
  type: 'allClearPressed' | 'delivered' | 'pressed';
}

/** The OS may suspend a headless process once the promise settles. */
export type NotificationEventHandler = (
  event: NotificationEvent,
) => Promise<void>;

export interface Notifier {
  /** Removes the pending notification with `id`. A displayed one stays. */
  cancel: (id: string) => Promise<void>;
  /** Removes every pending and every displayed notification. */
  cancelAll: () => Promise<void>;
  /** False when Android withholds exact alarms, so reminders may be late. */
  canScheduleExactly: () => Promise<boolean>;
  /** Removes the displayed notification with `id`. */
  dismiss: (id: string) => Promise<void>;
  /** Shows `reminder` now. It takes no pending slot. */
  display: (reminder: Reminder) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  listPending: () => Promise<PendingNotification[]>;
  /** The most notifications that can be pending at once. */
  maxPendingCount: number;
  openExactAlarmSettings: () => Promise<void>;
  pendingCount: () => Promise<number>;
  requestPermission: () => Promise<NotificationPermission>;
  /**
   * Replaces a pending notification with the same id, and resolves to the
   * platform id. Rejects without permission, at the cap or for a past instant.
   */
  schedule: (request: NotificationRequest) => Promise<string>;
  /** Replaces the previous handler. */
  setEventHandler: (handler: NotificationEventHandler) => void;
}
