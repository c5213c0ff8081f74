import { formatMonth, MONTH_NAMES } from '../format/dates';
import {
  countDaysInMonth,
  createDate,
  getMonth,
  type DateParts,
  type LocalDate,
} from '../time/localDate';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';
import { normalizeInput } from './text';

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

const YEAR_FIRST = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/;
const MONTH_FIRST =
  /^(\d{1,2})\s*[-/., ]\s*(\d{1,2})\s*[-/., ]\s*(\d{4}|\d{2})$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{4}|\d{2})$/;
const MONTH_NAME = /^([a-z]{3,9})\.?\s*(\d{1,2})(?:st|nd|rd|th)?[,\s]+(\d{4})$/;

const LEADING_WEEKDAY = /^(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?,?\s+/;
/** 122027 is both 1/2/2027 and 12/20/27. */
const AMBIGUOUS_DIGITS = /^[1-9]{2}20\d{2}$/;

/** "01/05/2027" */
export function toDateInput(date: LocalDate | null): string {
  return date === null
    ? ''
    : `${date.slice(5, 7)}/${date.slice(8, 10)}/${date.slice(0, 4)}`;
}

function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 4) {
    return year;
  }
  return year + (1900 + year >= MIN_YEAR ? 1900 : 2000);
}

function findMonthNumber(prefix: string): number {
  return (
    MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(prefix)) + 1
  );
}

function readDateParts(text: string): DateParts | null {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    const [, year, month, day] = yearFirst;
    return { day: Number(day), month: Number(month), year: Number(year) };
  }
  const monthFirst =
    MONTH_FIRST.exec(text) ?? DIGITS_ONLY.exec(text) ?? MONTH_NAME.exec(text);
  if (!monthFirst) {
    return null;
  }
  const [, month = '', day, year = ''] = monthFirst;
  return {
    day: Number(day),
    month: /^\d/.test(month) ? Number(month) : findMonthNumber(month),
    year: expandYear(year),
  };
}

export function parseDate(input: string): ParseResult<LocalDate> {
  const text = normalizeInput(input).replace(LEADING_WEEKDAY, '');
  if (text === '') {
    return rejectInput('Enter a date.');
  }
  if (AMBIGUOUS_DIGITS.test(text)) {
    return rejectInput('Add slashes, like 1/5/2027.');
  }
  const parts = readDateParts(text);
  if (parts === null) {
    return rejectInput('Use month/day/year, like 1/5/2027.');
  }
  if (parts.month < 1 || parts.month > 12) {
    return rejectInput('Start with the month, from 1 to 12.');
  }
  if (parts.year < MIN_YEAR || parts.year > MAX_YEAR) {
    return rejectInput(`Use a year from ${MIN_YEAR} to ${MAX_YEAR}.`);
  }
  const date = createDate(parts);
  const dayCount = countDaysInMonth(parts.year, parts.month);
  return parts.day >= 1 && parts.day <= dayCount
    ? acceptValue(date)
    : rejectInput(`${formatMonth(getMonth(date))} has days 1 to ${dayCount}.`);
}

/**
 * For a record of something that has happened: today or earlier. `storedDate`
 * stays valid, since a zone change can put today before it.
 */
export function parsePastDate(
  input: string,
  today: LocalDate,
  storedDate?: LocalDate,
): ParseResult<LocalDate> {
  const date = parseDate(input);
  return date.isValid && date.value > today && date.value !== storedDate
    ? rejectInput('This date is in the future. Use today or earlier.')
    : date;
}
