import type { Clock } from '../time/clock';
import { countDaysBetween, type LocalDate } from '../time/localDate';
import {
  getDate,
  getHour,
  getTime,
  type LocalDateTime,
  type LocalTime,
} from '../time/localDateTime';
import { countMinutesBetween } from '../time/timeZone';
import { formatRelativeDate } from './dates';
import { formatCount } from './numbers';

export type Meridiem = 'AM' | 'PM';

export function getMeridiem(time: LocalTime): Meridiem {
  return getHour(time) < 12 ? 'AM' : 'PM';
}

/** "2:00" for 14:00. */
export function formatTwelveHourDigits(time: LocalTime): string {
  return `${getHour(time) % 12 || 12}${time.slice(2)}`;
}

/** "2:00 PM" or "14:00" */
export function formatTime(time: LocalTime, uses24HourClock: boolean): string {
  return uses24HourClock
    ? time
    : `${formatTwelveHourDigits(time)} ${getMeridiem(time)}`;
}

/** "Tomorrow · 9:00 AM" or "Thu, Jan 14 · 9:00 AM" */
export function formatDateTime(
  dateTime: LocalDateTime,
  today: LocalDate,
  uses24HourClock: boolean,
): string {
  const date = formatRelativeDate(getDate(dateTime), today);
  return `${date} · ${formatTime(getTime(dateTime), uses24HourClock)}`;
}

/** "45 minutes" or "10 hours". Rounds down, so it never overstates the time left. */
export function formatDuration(minuteCount: number): string {
  return minuteCount < 60
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.floor(minuteCount / 60), 'hour');
}

/** "Today", "Tomorrow" or "In 2 days", in calendar days. */
export function formatDayCountdown(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  return dayCount < 2
    ? formatRelativeDate(date, today)
    : `In ${formatCount(dayCount, 'day')}`;
}

/** Like `formatDayCountdown`, but "In 3 hours" on the day itself. */
export function formatCountdown(target: LocalDateTime, clock: Clock): string {
  const today = getDate(clock.now);
  if (getDate(target) !== today) {
    return formatDayCountdown(getDate(target), today);
  }
  const minuteCount = countMinutesBetween(clock.now, target, clock.timeZone);
  return minuteCount > 0 ? `In ${formatDuration(minuteCount)}` : 'Now';
}
