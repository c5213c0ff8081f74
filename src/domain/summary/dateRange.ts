import { formatDateWithYear } from '../format/dates';
import {
  addDays,
  addMonths,
  getMonth,
  type LocalDate,
} from '../time/localDate';

/** Both dates are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const RANGE_PRESETS = ['wholeTerm', 'lastMonth', 'last90Days'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

export function isInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

export function formatRange({ from, to }: DateRange): string {
  return `${formatDateWithYear(from)} to ${formatDateWithYear(to)}`;
}

/** No range ends after `today`. `lastMonth` is the previous calendar month. */
export function getPresetRanges(
  term: { endDate: LocalDate | null; startDate: LocalDate | null },
  today: LocalDate,
): Record<RangePreset, DateRange> {
  const { endDate, startDate } = term;
  const to = endDate !== null && endDate < today ? endDate : today;
  const from = startDate !== null && startDate < to ? startDate : to;
  const firstOfMonth = `${getMonth(today)}-01`;
  return {
    last90Days: { from: addDays(today, -89), to: today },
    lastMonth: {
      from: addMonths(firstOfMonth, -1),
      to: addDays(firstOfMonth, -1),
    },
    wholeTerm: { from, to },
  };
}
