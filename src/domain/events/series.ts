import type { EventRecord } from '../records/event';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateParts,
  getWeekday,
  type LocalDate,
} from '../time/localDate';
import { createDateTime, getDate, getTime } from '../time/localDateTime';

/** Notes and status belong to one occurrence; these can follow a whole series. */
const SHARED_FIELDS = [
  'addToCalendar',
  'kind',
  'location',
  'remind',
  'title',
] as const;

export function getLaterOccurrences(
  events: readonly EventRecord[],
  { seriesId, startsAt }: EventRecord,
): EventRecord[] {
  return seriesId === null
    ? []
    : events.filter(
        (event) => event.seriesId === seriesId && event.startsAt > startsAt,
      );
}

/** The id of each series' last occurrence. */
export function findLastOccurrenceIds(
  events: readonly EventRecord[],
): Set<string> {
  const lastIdBySeries = new Map<string, string>();
  for (const { id, seriesId } of events) {
    if (seriesId !== null) {
      lastIdBySeries.set(seriesId, id);
    }
  }
  return new Set(lastIdBySeries.values());
}

export function hasSharedChanges(
  original: EventRecord,
  edited: EventRecord,
): boolean {
  return (
    original.startsAt !== edited.startsAt ||
    SHARED_FIELDS.some((field) => original[field] !== edited[field])
  );
}

function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  const [start, end] = [getDateParts(from), getDateParts(to)];
  return (end.year - start.year) * 12 + end.month - start.month;
}

/** The date that the series gives `event`, even if it was moved on its own. */
export function getSeriesDate(event: EventRecord): LocalDate {
  return event.movedFromDate ?? getDate(event.startsAt);
}

/** The series date of `occurrence` after the one on `fromDate` moves to `toDate`. */
function moveSeriesDate(
  occurrence: EventRecord,
  fromDate: LocalDate,
  toDate: LocalDate,
): LocalDate {
  const date = getSeriesDate(occurrence);
  if (occurrence.frequency === 'monthly' && fromDate !== toDate) {
    return addMonths(toDate, countMonthsBetween(fromDate, date));
  }
  // Moving the Monday of a Monday and Thursday series leaves the Thursdays.
  const isOtherWeekday =
    occurrence.frequency === 'weekly' &&
    getWeekday(date) !== getWeekday(fromDate);
  return isOtherWeekday
    ? date
    : addDays(date, countDaysBetween(fromDate, toDate));
}

function isDateChanged(original: EventRecord, edited: EventRecord): boolean {
  return getDate(original.startsAt) !== getDate(edited.startsAt);
}

/**
 * Repeats the difference between `original` and `edited` on `occurrence`. One
 * with a recorded status keeps its start, and one moved on its own its date.
 */
function applySharedChanges(
  occurrence: EventRecord,
  original: EventRecord,
  edited: EventRecord,
): EventRecord {
  const result = { ...occurrence };
  for (const field of SHARED_FIELDS) {
    if (original[field] !== edited[field]) {
      Object.assign(result, { [field]: edited[field] });
    }
  }
  if (
    occurrence.status !== 'scheduled' ||
    original.startsAt === edited.startsAt
  ) {
    return result;
  }
  const seriesDate = isDateChanged(original, edited)
    ? moveSeriesDate(
        occurrence,
        getSeriesDate(original),
        getDate(edited.startsAt),
      )
    : getSeriesDate(occurrence);
  const date =
    occurrence.movedFromDate === null
      ? seriesDate
      : getDate(occurrence.startsAt);
  const isTimeChanged = getTime(original.startsAt) !== getTime(edited.startsAt);
  return {
    ...result,
    movedFromDate: date === seriesDate ? null : seriesDate,
    startsAt: createDateTime(
      date,
      getTime((isTimeChanged ? edited : occurrence).startsAt),
    ),
    timeZone: edited.timeZone,
  };
}

/** "This and later ones": `edited` first, then the changed `laterOccurrences`. */
export function editSeries(
  original: EventRecord,
  edited: EventRecord,
  laterOccurrences: readonly EventRecord[],
): EventRecord[] {
  return [
    isDateChanged(original, edited)
      ? { ...edited, movedFromDate: null }
      : edited,
    ...laterOccurrences.map((occurrence) =>
      applySharedChanges(occurrence, original, edited),
    ),
  ];
}
