import type { Payment } from '../records/payment';
import type { ServiceEntry } from '../records/serviceEntry';
import { findPartitionIndex } from '../sortedList';
import { getMonth, type LocalDate, type LocalMonth } from '../time/localDate';
import { sumHours } from './hours';
import { shiftMonth } from './months';
import { sumPayments } from './payments';

const CHART_MONTH_COUNT = 6;

interface MonthlyTotal {
  hours: number;
  month: LocalMonth;
  paidCents: number;
}

/** `records` is sorted by date. */
function sliceMonth<Item extends { date: LocalDate }>(
  records: readonly Item[],
  month: LocalMonth,
): Item[] {
  return records.slice(
    findPartitionIndex(records, ({ date }) => getMonth(date) >= month),
    findPartitionIndex(records, ({ date }) => getMonth(date) > month),
  );
}

/** `CHART_MONTH_COUNT` totals in ascending order, ending with `lastMonth`. */
export function getMonthlyTotals(
  entries: readonly ServiceEntry[],
  payments: readonly Payment[],
  lastMonth: LocalMonth,
): MonthlyTotal[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(lastMonth, index + 1 - CHART_MONTH_COUNT);
    return {
      hours: sumHours(sliceMonth(entries, month)),
      month,
      paidCents: sumPayments(sliceMonth(payments, month)),
    };
  });
}

/** "$165", "$1.3k", "$125k" or "$1.2M": at most five characters, for a bar's label. */
export function formatRoundedAmount(cents: number): string {
  const dollars = Math.round(cents / 100);
  if (dollars < 1000) {
    return `$${dollars}`;
  }
  const [value, unit] =
    dollars < 999_500 ? [dollars / 1000, 'k'] : [dollars / 1_000_000, 'M'];
  return `$${value < 10 ? Math.round(value * 10) / 10 : Math.round(value)}${unit}`;
}
