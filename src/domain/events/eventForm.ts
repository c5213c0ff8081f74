import { parseDate, toDateInput } from '../input/date';
import { parseTime, toTimeInput, type TimeInput } from '../input/time';
import {
  type EventKind,
  type EventRecord,
  type EventStatus,
  type Frequency,
} from '../records/event';
import type { EventTiming } from '../reminders/eventTriggers';
import type { Clock } from '../time/clock';
import { getWeekday, type LocalDate, type Weekday } from '../time/localDate';
import {
  createDateTime,
  getDate,
  getTime,
  type LocalDateTime,
  type LocalTime,
} from '../time/localDateTime';

interface StatusChoice {
  /** The status is rescheduled, and no replacement has been entered for it yet. */
  asksNewDate: boolean;
  /** The start that the event had when `value` was chosen. */
  chosenAt: LocalDateTime | null;
  value: EventStatus;
}

export interface EventFormValues {
  addToCalendar: boolean;
  awaitsNewDate: boolean;
  date: string;
  frequency: Frequency | null;
  kind: EventKind;
  location: string;
  newDate: string;
  newTime: TimeInput;
  notes: string;
  remind: boolean;
  status: StatusChoice;
  time: TimeInput;
  title: string;
  untilDate: string;
  /** Null follows the weekday of `date`. */
  weekdays: readonly Weekday[] | null;
}

export interface EventDraft {
  addToCalendar: boolean;
  awaitsNewDate: boolean;
  date: LocalDate;
  frequency: Frequency | null;
  kind: EventKind;
  location: string | null;
  /** With `newTime`, the start of the event that replaces a rescheduled one. */
  newDate: LocalDate | null;
  newTime: LocalTime | null;
  notes: string | null;
  remind: boolean;
  /** The dates after the first one. Empty when the event does not repeat. */
  repeatDates: LocalDate[];
  status: EventStatus;
  time: LocalTime;
  title: string;
  weekdays: readonly Weekday[];
}

export function createEventFormValues(
  event: EventRecord | undefined,
  uses24HourClock: boolean,
  initialStatus?: EventStatus,
): EventFormValues {
  const startsAt = event?.startsAt ?? null;
  return {
    addToCalendar: event?.addToCalendar ?? false,
    // With `initialStatus`, the user came to enter the new date.
    awaitsNewDate: !initialStatus && (event?.awaitsNewDate ?? false),
    date: toDateInput(startsAt && getDate(startsAt)),
    frequency: null,
    kind: event?.kind ?? 'officerMeeting',
    location: event?.location ?? '',
    newDate: '',
    newTime: toTimeInput(null, uses24HourClock),
    notes: event?.notes ?? '',
    remind: event?.remind ?? true,
    status: {
      asksNewDate:
        initialStatus === 'rescheduled' || (event?.awaitsNewDate ?? false),
      chosenAt: startsAt,
      value: initialStatus ?? event?.status ?? 'scheduled',
    },
    time: toTimeInput(startsAt && getTime(startsAt), uses24HourClock),
    title: event?.title ?? '',
    untilDate: '',
    weekdays: null,
  };
}

/** Null while the date or the time is invalid. */
export function getStartsAt(
  values: EventFormValues,
  clock: Clock,
): LocalDateTime | null {
  const date = parseDate(values.date);
  const time = parseTime(values.time, clock.uses24HourClock);
  return date.isValid && time.isValid
    ? createDateTime(date.value, time.value)
    : null;
}

/**
 * Moving an event into the future makes it scheduled again. Correcting the time
 * of a future event, or the old start of one being rescheduled, is not a move.
 */
export function getStatus(values: EventFormValues, clock: Clock): EventStatus {
  const { asksNewDate, chosenAt, value } = values.status;
  const startsAt = getStartsAt(values, clock);
  if (asksNewDate || startsAt === null || startsAt <= clock.now) {
    return value;
  }
  const isSameFutureDate =
    chosenAt !== null &&
    chosenAt > clock.now &&
    getDate(chosenAt) === getDate(startsAt);
  return isSameFutureDate ? value : 'scheduled';
}

/** The replacement's start. Null while its date or time is invalid. */
export function getNewStartsAt(
  values: EventFormValues,
  clock: Clock,
): LocalDateTime | null {
  return getStartsAt(
    { ...values, date: values.newDate, time: values.newTime },
    clock,
  );
}

export function getWeekdays(values: EventFormValues): readonly Weekday[] {
  const date = parseDate(values.date);
  return values.weekdays ?? (date.isValid ? [getWeekday(date.value)] : []);
}

/** The event that gets the reminders: a replacement, or else the edited one. */
export function getRemindedTiming(
  values: EventFormValues,
  original: EventRecord | undefined,
  clock: Clock,
): EventTiming | null {
  const { kind } = values;
  if (values.status.asksNewDate && !values.awaitsNewDate) {
    const startsAt = getNewStartsAt(values, clock);
    return startsAt === null
      ? null
      : { frequency: null, kind, startsAt, status: 'scheduled' };
  }
  const startsAt = getStartsAt(values, clock);
  const frequency = values.frequency ?? original?.frequency ?? null;
  return startsAt === null
    ? null
    : { frequency, kind, startsAt, status: getStatus(values, clock) };
}
