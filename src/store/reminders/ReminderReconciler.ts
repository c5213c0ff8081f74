import { shallowEqual } from 'react-redux';

import { buildReminderSchedule } from '@/domain/reminders/buildReminderSchedule';
import { getNextOccurrence } from '@/domain/reminders/occurrences';
import { getOverdueReminders } from '@/domain/reminders/overdueReminders';
import type { Reminder } from '@/domain/reminders/reminder';
import type { ScheduleInput } from '@/domain/reminders/scheduleInput';
import { toInstant } from '@/domain/time/timeZone';
import type { Services } from '@/services/Services';

import { SAMPLE_REMINDER_ID } from './sampleReminder';

interface DeviceState {
  canScheduleExactly: boolean;
  isPermitted: boolean;
  timeZone: string;
}

/** Makes the notifier's pending notifications equal to the schedule. */
export class ReminderReconciler {
  /**
   * What this process has scheduled under `deviceState`. Being listed is not
   * enough: Android removes the alarms on a force stop, and they stay listed.
   */
  readonly platformIds = new Map<string, string>();
  private deviceState: DeviceState | null = null;

  constructor(private readonly services: Services) {}

  /** Resolves to false if any operation failed. The others still run. */
  async reconcile(
    input: ScheduleInput,
    deviceState: DeviceState,
  ): Promise<boolean> {
    if (!shallowEqual(deviceState, this.deviceState)) {
      this.platformIds.clear();
      this.deviceState = deviceState;
    }
    let isComplete = true;
    for (const runOperation of await this.planOperations(input, deviceState)) {
      try {
        await runOperation();
      } catch {
        isComplete = false;
      }
    }
    return isComplete;
  }

  /** Cancellations come first, since they free slots. */
  private async planOperations(
    input: ScheduleInput,
    { isPermitted, timeZone }: DeviceState,
  ): Promise<(() => Promise<void>)[]> {
    const { notifier } = this.services;
    const listed = await notifier.listPending();
    const pending = listed.filter(
      ({ reminder }) => reminder.id !== SAMPLE_REMINDER_ID,
    );
    const schedule = buildReminderSchedule(input);
    const pendingById = new Map(
      pending.map(({ reminder }) => [reminder.id, reminder]),
    );
    const isListed = (reminder: Reminder): boolean =>
      shallowEqual(reminder, pendingById.get(reminder.id));

    // Without permission a changed one-shot cannot be replaced, and it must
    // not fire with its old time when the permission returns.
    const retainedIds = new Set(
      schedule
        .filter((item) => isPermitted || item.repeat !== null || isListed(item))
        .map(({ id }) => id),
    );
    const cancellations = [...pendingById.values()]
      .filter(({ id }) => !retainedIds.has(id))
      .map((reminder) => () => this.cancelReminder(reminder));
    if (!isPermitted) {
      return cancellations;
    }

    const undelivered = pending
      .filter(({ isUndelivered }) => isUndelivered)
      .map(({ reminder }) => reminder);
    return [
      ...cancellations,
      ...getOverdueReminders(undelivered, input).map(
        (reminder) => () => notifier.display(reminder),
      ),
      ...schedule
        .filter((item) => !isListed(item) || !this.platformIds.has(item.id))
        .map((reminder) => () => this.scheduleReminder(reminder, timeZone)),
    ];
  }

  private async cancelReminder({ id, repeat }: Reminder): Promise<void> {
    const { notifier } = this.services;
    await notifier.cancel(id);
    if (repeat !== null) {
      // Nothing will replace it now, so its action would log the wrong date.
      await notifier.dismiss(id);
    }
  }

  private async scheduleReminder(
    reminder: Reminder,
    timeZone: string,
  ): Promise<void> {
    const { clock, notifier } = this.services;
    const instant = toInstant(reminder.fireAt, timeZone);
    if (instant > clock.getInstant()) {
      const platformId = await notifier.schedule({ ...reminder, instant });
      this.platformIds.set(reminder.id, platformId);
    } else if (reminder.repeat !== null) {
      // The time passed during this run, or in the first hour of a DST overlap.
      const fireAt = getNextOccurrence(reminder, reminder.fireAt);
      await this.scheduleReminder({ ...reminder, fireAt }, timeZone);
    }
  }
}
