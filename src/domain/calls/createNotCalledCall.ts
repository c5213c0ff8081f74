import type { ColorCall } from '../records/call';
import type { LocalDate } from '../time/localDate';
import { getDate, getTime, type LocalDateTime } from '../time/localDateTime';

/** The call that one tap logs. An earlier `date` gets no time of call. */
export function createNotCalledCall(
  date: LocalDate,
  now: LocalDateTime,
): ColorCall {
  return {
    calledAt: date === getDate(now) ? getTime(now) : null,
    createdAt: now,
    date,
    note: null,
    outcome: 'notCalled',
  };
}
