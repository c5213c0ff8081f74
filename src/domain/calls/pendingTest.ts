import { formatRelativeDate } from '../format/dates';
import { formatTime } from '../format/times';
import type { CallOutcome, ColorCall, PendingTest } from '../records/call';
import type { Clock } from '../time/clock';
import {
  getDate,
  getTime,
  type LocalDateTime,
  type LocalTime,
} from '../time/localDateTime';

/** When the color was heard, if the pending test was recorded on the call's date. */
export function getPendingCallTime({
  callDate,
  createdAt,
}: PendingTest): LocalTime | null {
  return getDate(createdAt) === callDate ? getTime(createdAt) : null;
}

/** The call that ends `pendingTest`. It belongs to the day of the call, not of the test. */
export function resolvePendingTest(
  pendingTest: PendingTest,
  outcome: CallOutcome,
  now: LocalDateTime,
): ColorCall {
  return {
    calledAt: getPendingCallTime(pendingTest),
    // An answer by the due date is not a backfill, although it is a day later.
    createdAt:
      getDate(now) <= getDate(pendingTest.dueAt) ? pendingTest.createdAt : now,
    date: pendingTest.callDate,
    note: pendingTest.note,
    outcome,
  };
}

/** "5:00 PM", "5:00 PM tomorrow" or "5:00 PM on Fri, Jan 8" */
export function formatDueTime({ dueAt }: PendingTest, clock: Clock): string {
  const time = formatTime(getTime(dueAt), clock.uses24HourClock);
  const date = formatRelativeDate(getDate(dueAt), getDate(clock.now));
  if (date === 'Today') {
    return time;
  }
  return date.includes(',')
    ? `${time} on ${date}`
    : `${time} ${date.toLowerCase()}`;
}
