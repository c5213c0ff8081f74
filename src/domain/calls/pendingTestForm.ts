import type { FieldParsers } from '../input/form';
import { acceptValue, rejectInput } from '../input/parseResult';
import { parseNotes } from '../input/text';
import { parseTime, toTimeInput, type TimeInput } from '../input/time';
import type { ColorCall, PendingTest } from '../records/call';
import type { Clock } from '../time/clock';
import type { LocalDate } from '../time/localDate';
import {
  createDateTime,
  getDate,
  getTime,
  type LocalTime,
} from '../time/localDateTime';

interface PendingTestFormValues {
  dueDate: LocalDate;
  dueTime: TimeInput;
  note: string;
}

export interface PendingTestDraft {
  dueTime: LocalTime;
  note: string | null;
}

interface StoredValues {
  /** The call that the pending test replaces. Its note is kept. */
  call: ColorCall | undefined;
  lastDueTime: LocalTime | null;
  pendingTest: PendingTest | undefined;
}

export function createPendingTestFormValues(
  { call, lastDueTime, pendingTest }: StoredValues,
  { now, uses24HourClock }: Clock,
): PendingTestFormValues {
  return {
    dueDate: getDate(
      pendingTest && pendingTest.dueAt > now ? pendingTest.dueAt : now,
    ),
    dueTime: toTimeInput(
      pendingTest ? getTime(pendingTest.dueAt) : lastDueTime,
      uses24HourClock,
    ),
    note: pendingTest?.note ?? call?.note ?? '',
  };
}

export function createPendingTestParsers({
  now,
  uses24HourClock,
}: Clock): FieldParsers<PendingTestFormValues, PendingTestDraft> {
  return {
    dueTime: ({ dueDate, dueTime }) => {
      const time = parseTime(dueTime, uses24HourClock);
      if (!time.isValid) {
        return time;
      }
      return createDateTime(dueDate, time.value) > now
        ? acceptValue(time.value)
        : rejectInput('That time has passed. Choose a later time or day.');
    },
    note: ({ note }) => parseNotes(note),
  };
}
