import { getNextOccurrence } from '@/domain/reminders/occurrences';
import type { Reminder } from '@/domain/reminders/reminder';
import { toInstant, toLocalDateTime } from '@/domain/time/timeZone';
import type {
  NotificationEvent,
  NotificationEventHandler,
  NotificationPermission,
  NotificationRequest,
  Notifier,
  PendingNotification,
} from '@/services/Notifier';

import type { FakeClock } from './FakeClock';

interface Trigger {
  hasFired: boolean;
  /** The next occurrence, in epoch milliseconds. */
  instant: number;
  reminder: Reminder;
}

/** Holds notifications in memory, and delivers them when the clock reaches them. */
export class FakeNotifier implements Notifier {
  allowsExactAlarms = true;
  /** False holds due notifications back, as Android does with inexact alarms. */
  deliversOnTime = true;
  readonly displayed = new Map<string, Reminder>();
  failsToSchedule = false;
  maxPendingCount = 64;
  permission: NotificationPermission = 'granted';
  promptAnswer: 'denied' | 'granted' = 'granted';
  readonly triggers = new Map<string, Trigger>();
  private handler: NotificationEventHandler | undefined;

  constructor(private readonly clock: FakeClock) {
    clock.subscribe(() => this.deliverDueNotifications());
  }

  cancel = (id: string): Promise<void> => {
    this.triggers.delete(id);
    return Promise.resolve();
  };

  cancelAll = (): Promise<void> => {
    this.triggers.clear();
    this.displayed.clear();
    return Promise.resolve();
  };

  canScheduleExactly = (): Promise<boolean> =>
    Promise.resolve(this.allowsExactAlarms);

  dismiss = (id: string): Promise<void> => {
    this.displayed.delete(id);
    return Promise.resolve();
  };

  display = (reminder: Reminder): Promise<void> => {
    if (this.permission === 'granted') {
      this.displayed.set(reminder.id, reminder);
    }
    return Promise.resolve();
  };

  getPermission = (): Promise<NotificationPermission> =>
    Promise.resolve(this.permission);

  listPending = (): Promise<PendingNotification[]> =>
    Promise.resolve(
      [...this.triggers.values()].map(({ hasFired, reminder }) => ({
        isUndelivered: !hasFired,
        reminder,
      })),
    );

  /** Stands for a user who allows exact alarms on that settings page. */
  openExactAlarmSettings = (): Promise<void> => {
    this.allowsExactAlarms = true;
    return Promise.resolve();
  };

  pendingCount = (): Promise<number> => Promise.resolve(this.triggers.size);

  requestPermission = (): Promise<NotificationPermission> => {
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.getPermission();
  };

  schedule = (request: NotificationRequest): Promise<string> => {
    const { instant, ...reminder } = request;
    const reason = this.findRejectionReason(request);
    if (reason !== null) {
      return Promise.reject(
        new Error(`Cannot schedule ${reminder.id}: ${reason}.`),
      );
    }
    this.triggers.set(reminder.id, { hasFired: false, instant, reminder });
    return Promise.resolve(reminder.id);
  };

  setEventHandler = (handler: NotificationEventHandler): void => {
    this.handler = handler;
  };

  /** The pending notifications, earliest first. */
  getPending(): NotificationRequest[] {
    return [...this.triggers.values()]
      .map(({ instant, reminder }) => ({ ...reminder, instant }))
      .sort((left, right) => left.instant - right.instant);
  }

  /** Shows the pending notification with `id` now, whatever its time. */
  async deliver(id: string): Promise<void> {
    const trigger = this.triggers.get(id);
    if (trigger === undefined) {
      throw new Error(`No notification with id ${id} is pending.`);
    }
    const { reminder } = trigger;
    if (reminder.repeat === null) {
      this.triggers.delete(id);
    } else {
      const timeZone = this.clock.getTimeZone();
      const now = toLocalDateTime(this.clock.getInstant(), timeZone);
      trigger.hasFired = true;
      trigger.instant = toInstant(getNextOccurrence(reminder, now), timeZone);
    }
    void this.display(reminder);
    await this.handler?.({ reminder, type: 'delivered' });
  }

  /** The user presses the displayed notification with `id`, or its action. */
  async press(
    id: string,
    type: Exclude<NotificationEvent['type'], 'delivered'> = 'pressed',
  ): Promise<void> {
    const reminder = this.displayed.get(id);
    if (reminder === undefined) {
      throw new Error(`No notification with id ${id} is displayed.`);
    }
    this.displayed.delete(id);
    await this.handler?.({ reminder, type });
  }

  private deliverDueNotifications(): void {
    for (const { id, instant } of this.getPending()) {
      if (this.deliversOnTime && instant <= this.clock.getInstant()) {
        void this.deliver(id);
      }
    }
  }

  private findRejectionReason({
    id,
    instant,
  }: NotificationRequest): string | null {
    if (this.permission !== 'granted') {
      return `permission is ${this.permission}`;
    }
    if (this.triggers.size >= this.maxPendingCount && !this.triggers.has(id)) {
      return `${this.triggers.size} notifications are pending`;
    }
    if (instant <= this.clock.getInstant()) {
      return `instant ${instant} is not in the future`;
    }
    return this.failsToSchedule ? 'failsToSchedule is set' : null;
  }
}
