import {
  addMonths,
  countDaysInMonth,
  getDateParts,
  getMonth,
  padTwoDigits,
  type LocalDate,
  type LocalMonth,
} from '../time/localDate';

/** "-01" to "-31", so that listing a month formats no numbers. */
const DAY_SUFFIXES = Array.from(
  { length: 31 },
  (_, index) => `-${padTwoDigits(index + 1)}`,
);

export function shiftMonth(month: LocalMonth, monthCount: number): LocalMonth {
  return getMonth(addMonths(`${month}-01`, monthCount));
}

/** Every date of `month`, in ascending order. */
export function listMonthDates(month: LocalMonth): LocalDate[] {
  const parts = getDateParts(`${month}-01`);
  return DAY_SUFFIXES.slice(0, countDaysInMonth(parts.year, parts.month)).map(
    (suffix) => month + suffix,
  );
}
