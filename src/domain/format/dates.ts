import {
  countDaysBetween,
  getDateParts,
  getWeekday,
  type LocalDate,
  type LocalMonth,
  type Weekday,
} from '../time/localDate';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function getMonthName(dateOrMonth: LocalDate): string {
  return MONTH_NAMES[Number(dateOrMonth.slice(5, 7)) - 1] ?? '';
}

/** "Tuesday" */
export function formatWeekday(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

/** "Tue" */
export function formatShortWeekday(weekday: Weekday): string {
  return formatWeekday(weekday).slice(0, 3);
}

/** "Every day", "Weekdays" or "Mon, Wed, Fri". `weekdays` is sorted. */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  if (weekdays.length === 7) {
    return 'Every day';
  }
  return weekdays.join('') === '12345'
    ? 'Weekdays'
    : weekdays.map(formatShortWeekday).join(', ');
}

/** "January 2027" */
export function formatMonth(month: LocalMonth): string {
  return `${getMonthName(month)} ${month.slice(0, 4)}`;
}

/** "Jan" */
export function formatShortMonth(dateOrMonth: LocalDate): string {
  return getMonthName(dateOrMonth).slice(0, 3);
}

/** "January 12" */
export function formatMonthAndDay(date: LocalDate): string {
  return `${getMonthName(date)} ${getDateParts(date).day}`;
}

/** "Tuesday, January 12" */
export function formatLongDate(date: LocalDate): string {
  return `${formatWeekday(getWeekday(date))}, ${formatMonthAndDay(date)}`;
}

/** "Jan 12, 2027" */
export function formatDateWithYear(date: LocalDate): string {
  const { day, year } = getDateParts(date);
  return `${formatShortMonth(date)} ${day}, ${year}`;
}

/** "Tue, Jan 12, 2027" */
export function formatFullDate(date: LocalDate): string {
  return `${formatShortWeekday(getWeekday(date))}, ${formatDateWithYear(date)}`;
}

/** "Tue, Jan 12", with the year when it is not the year of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const { day, year } = getDateParts(date);
  return year === getDateParts(today).year
    ? `${formatShortWeekday(getWeekday(date))}, ${formatShortMonth(date)} ${day}`
    : formatFullDate(date);
}

/** "Yesterday", "Today", "Tomorrow", or else the short date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return (
    RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ??
    formatShortDate(date, today)
  );
}
