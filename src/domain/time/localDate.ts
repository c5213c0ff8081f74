/** A calendar date, `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

export const ALL_WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];
export const MILLISECONDS_PER_DAY = 86_400_000;

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const EPOCH_WEEKDAY = 4;

export interface DateParts {
  day: number;
  /** 1 is January. */
  month: number;
  year: number;
}

export function padTwoDigits(value: number): string {
  return value < 10 ? `0${value}` : String(value);
}

export function createDate({ day, month, year }: DateParts): LocalDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function getDateParts(date: LocalDate): DateParts {
  return {
    day: Number(date.slice(8, 10)),
    month: Number(date.slice(5, 7)),
    year: Number(date.slice(0, 4)),
  };
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** Returns 0 when `month` is outside 1 to 12. */
export function countDaysInMonth(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
}

/** Days since 1970-01-01. UTC has no DST, so every day has the same length. */
export function toEpochDay(date: LocalDate): number {
  const { day, month, year } = getDateParts(date);
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  const utcDate = new Date(epochDay * MILLISECONDS_PER_DAY);
  return createDate({
    day: utcDate.getUTCDate(),
    month: utcDate.getUTCMonth() + 1,
    year: utcDate.getUTCFullYear(),
  });
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps to the last day of a shorter month: Jan 31 plus 1 is Feb 28. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const parts = getDateParts(date);
  const monthIndex = parts.year * 12 + parts.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const day = Math.min(parts.day, countDaysInMonth(year, month));
  return createDate({ day, month, year });
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

export function getWeekday(date: LocalDate): Weekday {
  return (((toEpochDay(date) + EPOCH_WEEKDAY) % 7) + 7) % 7;
}
