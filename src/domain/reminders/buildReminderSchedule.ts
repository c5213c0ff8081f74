import { buildCallReminders } from './callReminders';
import { buildEventReminders } from './eventReminders';
import { buildPendingTestReminders } from './pendingTestReminders';
import { compareFireTimes, type Reminder } from './reminder';
import type { ScheduleInput } from './scheduleInput';

/** The reminders that the OS should hold at `input.now`, earliest first. */
export function buildReminderSchedule(input: ScheduleInput): Reminder[] {
  const callReminders = [
    ...buildPendingTestReminders(input),
    ...buildCallReminders(input),
  ].slice(0, input.capacity);
  const slotCount = input.capacity - callReminders.length;
  return [...callReminders, ...buildEventReminders(input, slotCount)].sort(
    compareFireTimes,
  );
}
