import { getCallWeekdays } from '../calls/callDays';
import type { CallsByDate, PendingTest } from '../records/call';
import type { EventRecord } from '../records/event';
import type { CallWeekdaysChange } from '../records/profile';
import {
  getMonth,
  getWeekday,
  type LocalDate,
  type LocalMonth,
} from '../time/localDate';
import { listMonthDates, shiftMonth } from './months';

/** The longest run of unlogged call days that does not break the streak. */
export const MAX_GAP_LENGTH = 3;

/**
 * The month at which the streak loop stops. With call weekdays a gap always
 * stops it, so only a period without any needs the scan of every call.
 */
function findEarliestMonth(
  callsByDate: CallsByDate,
  weekdaysChanges: readonly CallWeekdaysChange[],
): LocalMonth {
  if (weekdaysChanges.every(({ weekdays }) => weekdays.length > 0)) {
    return '';
  }
  return getMonth(
    Object.keys(callsByDate).reduce(
      (earliest, date) => (date < earliest ? date : earliest),
      '9999-12-31',
    ),
  );
}

/**
 * The days with outcome tested or not called, from `today` back to the last
 * missed day or gap longer than `MAX_GAP_LENGTH`. An excused day or a pending
 * test adds nothing but ends a gap. An unlogged `today` is no part of a gap.
 */
export function countTestedStreak(
  callsByDate: CallsByDate,
  pendingTests: readonly PendingTest[],
  weekdaysChanges: readonly CallWeekdaysChange[],
  today: LocalDate,
): number {
  const pendingDates = new Set(pendingTests.map(({ callDate }) => callDate));
  const earliestMonth = findEarliestMonth(callsByDate, weekdaysChanges);
  let streak = 0;
  let gapLength = 0;
  let weekday = getWeekday(today);
  let month = getMonth(today);
  while (month >= earliestMonth) {
    for (const date of listMonthDates(month).reverse()) {
      if (date > today) {
        continue;
      }
      const outcome = callsByDate[date]?.outcome;
      if (outcome !== undefined) {
        streak += outcome === 'notCalled' || outcome === 'tested' ? 1 : 0;
        gapLength = 0;
      } else if (pendingDates.has(date)) {
        gapLength = 0;
      } else if (
        date !== today &&
        getCallWeekdays(weekdaysChanges, date).includes(weekday)
      ) {
        gapLength += 1;
      }
      if (outcome === 'missed' || gapLength > MAX_GAP_LENGTH) {
        return streak;
      }
      weekday = (weekday + 6) % 7;
    }
    month = shiftMonth(month, -1);
  }
  return streak;
}

/** The attended officer meetings in `pastEvents` since the last missed one. */
export function countCheckInStreak(pastEvents: readonly EventRecord[]): number {
  let streak = 0;
  for (const { kind, status } of pastEvents) {
    if (kind === 'officerMeeting' && status === 'attended') {
      streak += 1;
    } else if (kind === 'officerMeeting' && status === 'missed') {
      streak = 0;
    }
  }
  return streak;
}
