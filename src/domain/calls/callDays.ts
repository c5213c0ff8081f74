import type { CallWeekdaysChange } from '../records/profile';
import { findPartitionIndex } from '../sortedList';
import {
  ALL_WEEKDAYS,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../time/localDate';

/** The effective date of call days that also hold for every backfilled day. */
export const FIRST_EFFECTIVE_DATE: LocalDate = '1970-01-01';

/** The call weekdays in effect on `date`. None means no test line. */
export function getCallWeekdays(
  changes: readonly CallWeekdaysChange[],
  date: LocalDate,
): readonly Weekday[] {
  const laterIndex = findPartitionIndex(
    changes,
    (change) => change.effectiveDate > date,
  );
  return changes[laterIndex - 1]?.weekdays ?? ALL_WEEKDAYS;
}

export function isCallDay(
  changes: readonly CallWeekdaysChange[],
  date: LocalDate,
): boolean {
  return getCallWeekdays(changes, date).includes(getWeekday(date));
}

/** Sets the weekdays from `effectiveDate` on. Earlier dates keep theirs. */
export function changeCallWeekdays(
  changes: readonly CallWeekdaysChange[],
  effectiveDate: LocalDate,
  weekdays: readonly Weekday[],
): CallWeekdaysChange[] {
  const earlierChanges = changes.filter(
    (change) => change.effectiveDate < effectiveDate,
  );
  const isUnchanged =
    getCallWeekdays(earlierChanges, effectiveDate).join() === weekdays.join();
  return isUnchanged
    ? earlierChanges
    : [...earlierChanges, { effectiveDate, weekdays: [...weekdays] }];
}
