import type { CallOutcome, CallsByDate, PendingTest } from '../records/call';
import { getMonth, type LocalDate, type LocalMonth } from '../time/localDate';

export type HistoryFilter = 'all' | CallOutcome;

export type HistoryItem =
  { key: LocalDate; type: 'day' } | { key: LocalMonth; type: 'month' };

/** The dates that have a call or a pending test, latest first. */
export function listLoggedDates(
  callsByDate: CallsByDate,
  pendingTests: readonly PendingTest[],
): LocalDate[] {
  return Object.keys(callsByDate)
    .concat(pendingTests.map(({ callDate }) => callDate))
    .sort()
    .reverse();
}

/** The `loggedDates` that match `filter`, with a header before each month. */
export function buildHistoryItems(
  loggedDates: readonly LocalDate[],
  callsByDate: CallsByDate,
  filter: HistoryFilter,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let month: LocalMonth | null = null;
  for (const date of loggedDates) {
    if (filter === 'all' || callsByDate[date]?.outcome === filter) {
      if (month === null || !date.startsWith(month)) {
        month = getMonth(date);
        items.push({ key: month, type: 'month' });
      }
      items.push({ key: date, type: 'day' });
    }
  }
  return items;
}
