import type { FieldParsers } from '../input/form';
import { acceptValue, parseOptional, rejectInput } from '../input/parseResult';
import { parseNotes } from '../input/text';
import { parseTime, toTimeInput, type TimeInput } from '../input/time';
import type { CallOutcome, ColorCall, PendingTest } from '../records/call';
import type { Clock } from '../time/clock';
import type { LocalDate } from '../time/localDate';
import { getDate, getTime, type LocalTime } from '../time/localDateTime';
import { getPendingCallTime } from './pendingTest';

interface CallDay {
  call: ColorCall | undefined;
  date: LocalDate;
  pendingTest: PendingTest | undefined;
}

interface CallFormValues {
  calledAt: TimeInput;
  note: string;
  outcome: CallOutcome | null;
}

/** A backfill has no default: the current time is not when that call was made. */
function getDefaultCallTime(
  { call, date, pendingTest }: CallDay,
  clock: Clock,
): LocalTime | null {
  if (call) {
    return call.calledAt;
  }
  if (pendingTest) {
    return getPendingCallTime(pendingTest);
  }
  return date === getDate(clock.now) ? getTime(clock.now) : null;
}

export function createCallFormValues(
  day: CallDay,
  clock: Clock,
): CallFormValues {
  return {
    calledAt: toTimeInput(
      getDefaultCallTime(day, clock),
      clock.uses24HourClock,
    ),
    note: day.call?.note ?? day.pendingTest?.note ?? '',
    outcome: day.call?.outcome ?? null,
  };
}

export function createCallParsers(
  uses24HourClock: boolean,
): FieldParsers<CallFormValues, Pick<ColorCall, keyof CallFormValues>> {
  return {
    calledAt: ({ calledAt }) =>
      parseOptional(calledAt.text, () => parseTime(calledAt, uses24HourClock)),
    note: ({ note }) => parseNotes(note),
    outcome: ({ outcome }) =>
      outcome === null
        ? rejectInput('Choose what happened.')
        : acceptValue(outcome),
  };
}
