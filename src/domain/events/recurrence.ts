import type { Frequency } from '../records/event';
import {
  addDays,
  addMonths,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../time/localDate';

export const MAX_OCCURRENCE_COUNT = 520;

const DAYS_BETWEEN_OCCURRENCES = {
  every2Weeks: 14,
  every3Weeks: 21,
  every4Weeks: 28,
};

export interface RepeatRule {
  frequency: Frequency;
  /** The last date that an occurrence may have. */
  untilDate: LocalDate;
  /** For the weekly frequency, which requires at least one. */
  weekdays: readonly Weekday[];
}

function findNextWeekday(
  date: LocalDate,
  weekdays: readonly Weekday[],
): LocalDate {
  const currentWeekday = getWeekday(date);
  const distances = weekdays.map(
    (weekday) => ((weekday - currentWeekday + 6) % 7) + 1,
  );
  return addDays(date, Math.min(...distances));
}

/**
 * Starts with `firstDate`, whatever its weekday. Stops one past the maximum
 * count, so that the caller can tell that the rule exceeds it.
 */
export function listOccurrenceDates(
  firstDate: LocalDate,
  { frequency, untilDate, weekdays }: RepeatRule,
): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = firstDate;
  while (date <= untilDate && dates.length <= MAX_OCCURRENCE_COUNT) {
    dates.push(date);
    if (frequency === 'weekly') {
      date = findNextWeekday(date, weekdays);
    } else if (frequency === 'monthly') {
      // Counting from the first date restores the 31st after a short month.
      date = addMonths(firstDate, dates.length);
    } else {
      date = addDays(date, DAYS_BETWEEN_OCCURRENCES[frequency]);
    }
  }
  return dates;
}

/** The term's end if that is still ahead of `firstDate`, else one year on. */
export function getDefaultUntilDate(
  firstDate: LocalDate,
  termEndDate: LocalDate | null,
): LocalDate {
  return termEndDate !== null && termEndDate > firstDate
    ? termEndDate
    : addMonths(firstDate, 12);
}
