import type { CallOutcome, CallsByDate, ColorCall } from '../records/call';
import type { LocalMonth } from '../time/localDate';
import { listMonthDates } from './months';

export type OutcomeCounts = Record<CallOutcome, number>;

export function countOutcomes(calls: readonly ColorCall[]): OutcomeCounts {
  const counts = { excused: 0, missed: 0, notCalled: 0, tested: 0 };
  for (const call of calls) {
    counts[call.outcome] += 1;
  }
  return counts;
}

export function getMonthCalls(
  callsByDate: CallsByDate,
  month: LocalMonth,
): ColorCall[] {
  return listMonthDates(month).flatMap((date) => callsByDate[date] ?? []);
}
