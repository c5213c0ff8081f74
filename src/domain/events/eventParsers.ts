import { formatDateWithYear } from '../format/dates';
import { parseDate } from '../input/date';
import type { FieldParsers } from '../input/form';
import {
  acceptValue,
  parseOptional,
  rejectInput,
  type ParseResult,
} from '../input/parseResult';
import { parseNotes, parseText } from '../input/text';
import { parseTime } from '../input/time';
import { EVENT_KIND_LABELS, eventTitleSchema } from '../records/event';
import type { Clock } from '../time/clock';
import { type LocalDate } from '../time/localDate';
import {
  getNewStartsAt,
  getStartsAt,
  getStatus,
  getWeekdays,
  type EventDraft,
  type EventFormValues,
} from './eventForm';
import {
  getDefaultUntilDate,
  listOccurrenceDates,
  MAX_OCCURRENCE_COUNT,
} from './recurrence';

function parseNewDate(
  values: EventFormValues,
  clock: Clock,
): ParseResult<LocalDate> {
  const oldStart = getStartsAt(values, clock);
  const newStart = getNewStartsAt(values, clock);
  if (oldStart !== null && newStart !== null) {
    if (newStart === oldStart) {
      return rejectInput('This is the same as the old date and time.');
    }
    if (newStart < oldStart && newStart <= clock.now) {
      return rejectInput('This date has passed. Check the day and year.');
    }
  }
  return parseDate(values.newDate);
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
  clock: Clock,
  termEndDate: LocalDate | null,
): FieldParsers<EventFormValues, EventDraft> {
  const hasNewDate = (values: EventFormValues): boolean =>
    values.status.asksNewDate && !values.awaitsNewDate;
  return {
    addToCalendar: (values) => acceptValue(values.addToCalendar),
    awaitsNewDate: (values) =>
      acceptValue(values.status.asksNewDate && values.awaitsNewDate),
    date: (values) => parseDate(values.date),
    frequency: (values) => acceptValue(values.frequency),
    kind: (values) => acceptValue(values.kind),
    location: (values) => parseText(values.location),
    newDate: (values) =>
      hasNewDate(values) ? parseNewDate(values, clock) : acceptValue(null),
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
