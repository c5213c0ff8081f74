import { createAppUrl } from '../appLink';
import { getCallWeekdays } from '../calls/callDays';
import {
  addDays,
  ALL_WEEKDAYS,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../time/localDate';
import {
  createDateTime,
  getDate,
  getTime,
  type LocalDateTime,
  type LocalTime,
} from '../time/localDateTime';
import type { Reminder } from './reminder';
import type { ScheduleInput } from './scheduleInput';
import { getSecondReminderTime } from './secondReminderTime';

const SECOND_REMINDER_COUNT = 3;

export const CALL_REMINDER_FIELDS = {
  eventId: null,
  kind: 'daily',
  url: createAppUrl({ target: 'log-call' }),
} as const;

/** Whether `date` has an outcome or a pending test. */
export function isCallRecorded(
  records: Pick<ScheduleInput, 'callsByDate' | 'pendingTests'>,
  date: LocalDate,
): boolean {
  return (
    date in records.callsByDate ||
    records.pendingTests.some(({ callDate }) => callDate === date)
  );
}

/** The next `count` occurrences of `time` on `weekdays`, which is not empty. */
function getNextCallTimes(
  weekdays: readonly Weekday[],
  time: LocalTime,
  now: LocalDateTime,
  count: number,
): LocalDateTime[] {
  const callTimes: LocalDateTime[] = [];
  for (
    let days = time > getTime(now) ? 0 : 1;
    callTimes.length < count;
    days++
  ) {
    const date = addDays(getDate(now), days);
    if (weekdays.includes(getWeekday(date))) {
      callTimes.push(createDateTime(date, time));
    }
  }
  return callTimes;
}

/**
 * A logged day is not skipped, because iOS ignores the start date of a repeating
 * trigger. The id contains the time, so a new time cancels the old reminder.
 */
function buildDailyReminders(
  weekdays: readonly Weekday[],
  { now, settings }: ScheduleInput,
): Reminder[] {
  const time = settings.dailyReminderTime;
  const isEveryDay = weekdays.length === ALL_WEEKDAYS.length;
  const count = isEveryDay ? 1 : weekdays.length;
  return getNextCallTimes(weekdays, time, now, count).map((fireAt) => ({
    ...CALL_REMINDER_FIELDS,
    body: settings.showDetails
      ? 'Call the test line, then log your call.'
      : 'Time to make your call.',
    fireAt,
    hasAllClearAction: !settings.appLockOn,
    id: isEveryDay
      ? `daily-${time}`
      : `weekly-${getWeekday(getDate(fireAt))}-${time}`,
    repeat: isEveryDay ? 'daily' : 'weekly',
    title: 'Daily call',
  }));
}

function buildSecondReminders(
  weekdays: readonly Weekday[],
  input: ScheduleInput,
): Reminder[] {
  const { now, settings } = input;
  const time = getSecondReminderTime(settings);
  if (!settings.secondReminderOn || time === settings.dailyReminderTime) {
    return [];
  }
  return getNextCallTimes(weekdays, time, now, SECOND_REMINDER_COUNT)
    .filter((fireAt) => !isCallRecorded(input, getDate(fireAt)))
    .map((fireAt) => ({
      ...CALL_REMINDER_FIELDS,
      body: 'Today’s call is not logged yet.',
      fireAt,
      hasAllClearAction: !settings.appLockOn,
      id: `second-${getDate(fireAt)}`,
      repeat: null,
      title: 'Did you call?',
    }));
}

export function buildCallReminders(input: ScheduleInput): Reminder[] {
  const { callWeekdaysChanges, now, settings } = input;
  // A change can be dated after today once the clock or the zone has moved back.
  const latestDate = callWeekdaysChanges.at(-1)?.effectiveDate ?? getDate(now);
  const weekdays = getCallWeekdays(callWeekdaysChanges, latestDate);
  if (!settings.dailyReminderOn || weekdays.length === 0) {
    return [];
  }
  return [
    ...buildDailyReminders(weekdays, input),
    ...buildSecondReminders(weekdays, input),
  ];
}
