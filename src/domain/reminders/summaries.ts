import { formatShortDate, formatWeekdays } from '../format/dates';
import { formatCount, formatList } from '../format/numbers';
import { formatTime } from '../format/times';
import type { PendingTest } from '../records/call';
import type { ReminderOffset, Settings } from '../records/settings';
import type { Clock } from '../time/clock';
import {
  countDaysBetween,
  type LocalDate,
  type Weekday,
} from '../time/localDate';
import {
  getDate,
  getTime,
  type LocalDateTime,
  type LocalTime,
} from '../time/localDateTime';
import { getEventTriggers, type EventTiming } from './eventTriggers';
import { getPendingTestFireTimes } from './pendingTestReminders';

const DAY_OFFSETS = ['7d', '3d', '1d'] as const;

/** "today", "tomorrow" or "on Fri, Jan 15" */
function formatDayPhrase(date: LocalDate, today: LocalDate): string {
  return (
    ['today', 'tomorrow'][countDaysBetween(today, date)] ??
    `on ${formatShortDate(date, today)}`
  );
}

/** "7, 3 and 1 day, morning, start time" */
export function describeOffsets(offsets: readonly ReminderOffset[]): string {
  const dayCounts = DAY_OFFSETS.filter((offset) =>
    offsets.includes(offset),
  ).map((offset) => offset.slice(0, -1));
  const summary = [
    dayCounts.length > 0 &&
      `${formatList(dayCounts)} ${offsets.includes('1d') ? 'day' : 'days'}`,
    offsets.includes('morning') && 'morning',
    offsets.includes('atTime') && 'start time',
  ]
    .filter(Boolean)
    .join(', ');
  return summary === ''
    ? 'All off'
    : summary.charAt(0).toUpperCase() + summary.slice(1);
}

/** "Every day at 6:30 AM" */
export function describeDailyReminder(
  weekdays: readonly Weekday[],
  time: LocalTime,
  uses24HourClock: boolean,
): string {
  return weekdays.length === 0
    ? 'No call days are set'
    : `${formatWeekdays(weekdays)} at ${formatTime(time, uses24HourClock)}`;
}

/** "5 reminders, first on Fri, Jan 15", or the reason that there are none. */
export function describeEventReminders(
  event: EventTiming,
  settings: Settings,
  { now, uses24HourClock }: Clock,
): string {
  if (event.startsAt <= now) {
    return 'No reminders. This time has passed.';
  }
  if (event.status !== 'scheduled') {
    return 'No reminders. This is not scheduled.';
  }
  const triggers = getEventTriggers(event, settings, now);
  const [first] = triggers;
  if (first === undefined) {
    return 'No reminders. Check Deadline reminders in Settings.';
  }
  const time = formatTime(getTime(first.fireAt), uses24HourClock);
  if (first.fireAt === event.startsAt) {
    return `No early reminder, only one at ${time}`;
  }
  const day = formatDayPhrase(getDate(first.fireAt), getDate(now));
  return triggers.length === 1
    ? `1 reminder, ${day} at ${time}`
    : `${formatCount(triggers.length, 'reminder')}, first ${day}`;
}

/** "Reminders at 3:00 PM and 4:00 PM." */
export function describePendingTestReminders(
  pendingTest: PendingTest,
  { now, uses24HourClock }: Clock,
): string {
  const formatFireTime = (fireAt: LocalDateTime): string =>
    formatTime(getTime(fireAt), uses24HourClock);
  const fireTimes = getPendingTestFireTimes(pendingTest, now);
  const lastFireAt = fireTimes.at(-1);
  if (lastFireAt === undefined) {
    return 'No more reminders for this test.';
  }
  const noun = fireTimes.length === 1 ? 'Reminder' : 'Reminders';
  const day = getDate(lastFireAt) === getDate(now) ? '' : ' tomorrow';
  return `${noun} at ${formatList(fireTimes.map(formatFireTime))}${day}.`;
}
