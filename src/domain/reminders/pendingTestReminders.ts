import { createAppUrl } from '../appLink';
import type { PendingTest } from '../records/call';
import { addMinutes, type LocalDateTime } from '../time/localDateTime';
import type { Reminder } from './reminder';
import { formatReminderTime } from './reminderText';
import type { ScheduleInput } from './scheduleInput';

const LEAD_MINUTES = [120, 60];

/** The reminder times of `pendingTest` that are after `now`, earliest first. */
export function getPendingTestFireTimes(
  pendingTest: PendingTest,
  now: LocalDateTime,
): LocalDateTime[] {
  return LEAD_MINUTES.map((minuteCount) =>
    addMinutes(pendingTest.dueAt, -minuteCount),
  ).filter((fireAt) => fireAt > now);
}

export function buildPendingTestReminders({
  now,
  pendingTests,
  settings,
  uses24HourClock,
}: ScheduleInput): Reminder[] {
  return pendingTests.flatMap((pendingTest) =>
    getPendingTestFireTimes(pendingTest, now).map((fireAt) => ({
      body: `Go by ${formatReminderTime(pendingTest.dueAt, uses24HourClock)}.`,
      eventId: null,
      fireAt,
      hasAllClearAction: false,
      id: `pending-${pendingTest.callDate}-${fireAt}`,
      kind: 'deadline',
      repeat: null,
      title: settings.showDetails ? 'Test due soon' : 'Due soon',
      url: createAppUrl({ target: 'today' }),
    })),
  );
}
