import { addDays, countDaysBetween } from '../time/localDate';
import {
  createDateTime,
  getDate,
  getTime,
  type LocalDateTime,
} from '../time/localDateTime';
import type { Reminder } from './reminder';

type Trigger = Pick<Reminder, 'fireAt' | 'repeat'>;

const INTERVAL_DAYS = { daily: 1, weekly: 7 };

/** The same wall-clock time `dayCount` calendar days later. */
export function shiftByDays(
  dateTime: LocalDateTime,
  dayCount: number,
): LocalDateTime {
  const date = addDays(getDate(dateTime), dayCount);
  return createDateTime(date, getTime(dateTime));
}

/** The latest occurrence at or before `now`, or else the first one. */
export function getLastOccurrence(
  { fireAt, repeat }: Trigger,
  now: LocalDateTime,
): LocalDateTime {
  if (repeat === null || fireAt > now) {
    return fireAt;
  }
  const elapsedDays =
    countDaysBetween(getDate(fireAt), getDate(now)) -
    (getTime(now) < getTime(fireAt) ? 1 : 0);
  return shiftByDays(
    fireAt,
    elapsedDays - (elapsedDays % INTERVAL_DAYS[repeat]),
  );
}

/** The first occurrence after `now`. A one-shot has only its `fireAt`. */
export function getNextOccurrence(
  trigger: Trigger,
  now: LocalDateTime,
): LocalDateTime {
  const { fireAt, repeat } = trigger;
  return repeat === null || fireAt > now
    ? fireAt
    : shiftByDays(getLastOccurrence(trigger, now), INTERVAL_DAYS[repeat]);
}
