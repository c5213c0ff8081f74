import { addMinutes, getDate } from '../time/localDateTime';
import { buildReminderSchedule } from './buildReminderSchedule';
import { isCallRecorded } from './callReminders';
import type { Reminder } from './reminder';
import type { ScheduleInput } from './scheduleInput';

/**
 * The reminders of `undelivered` that were due earlier today and that the
 * records still call for, with their current text. The schedule omits past
 * times, so reconciling would otherwise cancel a late alarm before it fires.
 */
export function getOverdueReminders(
  undelivered: readonly Reminder[],
  input: ScheduleInput,
): Reminder[] {
  const today = getDate(input.now);
  return undelivered
    .filter(({ fireAt }) => fireAt <= input.now && getDate(fireAt) === today)
    .filter(({ kind }) => kind !== 'daily' || !isCallRecorded(input, today))
    .flatMap(({ fireAt, id }) =>
      buildReminderSchedule({ ...input, now: addMinutes(fireAt, -1) }).filter(
        (reminder) => reminder.id === id && reminder.fireAt === fireAt,
      ),
    );
}
