import { formatDateWithYear } from '../format/dates';
import { parseDate, toDateInput } from '../input/date';
import type { FieldParsers } from '../input/form';
import {
  acceptValue,
  parseOptional,
  rejectInput,
  type ParseResult,
} from '../input/parseResult';
import { parseNotes, parseText } from '../input/text';
import { parseTime, toTimeInput, type TimeInput } from '../input/time';
import {
  EVENT_KIND_LABELS,
  eventTitleSchema,
  type EventKind,
  type EventRecord,
  type EventStatus,
  type Frequency,
} from '../records/event';
import type { Clock } from '../time/clock';
import { getWeekday, type LocalDate, type Weekday } from '../time/localDate';
import {
  createDateTime,
  getDate,
  getTime,
  type LocalDateTime,
  type LocalTime,
} from '../time/localDateTime';
import {
  getDefaultUntilDate,
  listOccurrenceDates,
  MAX_OCCURRENCE_COUNT,
} from './recurrence';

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
  /** The chosen status, with the start that the event had at that choice. */
  status: { chosenAt: LocalDateTime | null; value: EventStatus };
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

/** Moving an event into the future makes it scheduled again. */
export function getStatus(values: EventFormValues, clock: Clock): EventStatus {
  const startsAt = getStartsAt(values, clock);
  const isMovedIntoFuture =
    startsAt !== null &&
    startsAt > clock.now &&
    startsAt !== values.status.chosenAt;
  return isMovedIntoFuture ? 'scheduled' : values.status.value;
}

/** A rescheduled event that already has its replacement is not asked again. */
export function needsNewDate(
  status: EventStatus,
  original: EventRecord | undefined,
): boolean {
  const hasReplacement =
    original?.status === 'rescheduled' && !original.awaitsNewDate;
  return status === 'rescheduled' && !hasReplacement;
}

export function getWeekdays(values: EventFormValues): readonly Weekday[] {
  const date = parseDate(values.date);
  return values.weekdays ?? (date.isValid ? [getWeekday(date.value)] : []);
}

function parseRepeatDates(
  values: EventFormValues,
  termEndDate: LocalDate | null,
): ParseResult<LocalDate[]> {
  const { frequency } = values;
  const date = parseDate(values.date);
  const weekdays = getWeekdays(values);
  const lacksWeekdays = frequency === 'weekly' && weekdays.length === 0;
  // The date and weekday fields report their own errors.
  if (frequency === null || !date.isValid || lacksWeekdays) {
    return acceptValue([]);
  }
  const untilDate = parseOptional(values.untilDate, parseDate);
  if (!untilDate.isValid) {
    return untilDate;
  }
  const dates = listOccurrenceDates(date.value, {
    frequency,
    untilDate: untilDate.value ?? getDefaultUntilDate(date.value, termEndDate),
    weekdays,
  });
  if (dates.length < 2) {
    return rejectInput('It would not repeat by then. Choose a later date.');
  }
  const [lastAllowedDate = '', excessDate] = dates.slice(
    MAX_OCCURRENCE_COUNT - 1,
  );
  return excessDate === undefined
    ? acceptValue(dates.slice(1))
    : rejectInput(
        `An event can repeat up to ${MAX_OCCURRENCE_COUNT} times. End it by ${formatDateWithYear(lastAllowedDate)}.`,
      );
}

export function createEventParsers(
  original: EventRecord | undefined,
  clock: Clock,
  termEndDate: LocalDate | null,
): FieldParsers<EventFormValues, EventDraft> {
  const asksNewDate = (values: EventFormValues): boolean =>
    needsNewDate(getStatus(values, clock), original);
  const hasNewDate = (values: EventFormValues): boolean =>
    asksNewDate(values) && !values.awaitsNewDate;
  return {
    addToCalendar: (values) => acceptValue(values.addToCalendar),
    awaitsNewDate: (values) =>
      acceptValue(asksNewDate(values) && values.awaitsNewDate),
    date: (values) => parseDate(values.date),
    frequency: (values) => acceptValue(values.frequency),
    kind: (values) => acceptValue(values.kind),
    location: (values) => parseText(values.location),
    newDate: (values) =>
      hasNewDate(values) ? parseDate(values.newDate) : acceptValue(null),
    newTime: (values) =>
      hasNewDate(values)
        ? parseTime(values.newTime, clock.uses24HourClock)
        : acceptValue(null),
    notes: (values) => parseNotes(values.notes),
    remind: (values) => acceptValue(values.remind),
    repeatDates: (values) => parseRepeatDates(values, termEndDate),
    status: (values) => acceptValue(getStatus(values, clock)),
    time: (values) => parseTime(values.time, clock.uses24HourClock),
    title: (values) => {
      const title = parseText(values.title, eventTitleSchema);
      return title.isValid
        ? acceptValue(title.value ?? EVENT_KIND_LABELS[values.kind])
        : title;
    },
    weekdays: (values) =>
      values.frequency === 'weekly' && values.weekdays?.length === 0
        ? rejectInput('Choose at least one day.')
        : acceptValue(getWeekdays(values)),
  };
}
