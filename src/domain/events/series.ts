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

function moveOccurrenceDate(
  occurrence: EventRecord,
  fromDate: LocalDate,
  toDate: LocalDate,
): LocalDate {
  const date = getDate(occurrence.startsAt);
  if (fromDate === toDate) {
    return date;
  }
  if (occurrence.frequency === 'monthly') {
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

/**
 * Repeats the difference between `original` and `edited` on `occurrence`. An
 * occurrence with a recorded status keeps that status and its date and time.
 */
export function applySharedChanges(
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
    occurrence.status === 'scheduled' &&
    original.startsAt !== edited.startsAt
  ) {
    const isTimeChanged =
      getTime(original.startsAt) !== getTime(edited.startsAt);
    result.startsAt = createDateTime(
      moveOccurrenceDate(
        occurrence,
        getDate(original.startsAt),
        getDate(edited.startsAt),
      ),
      getTime((isTimeChanged ? edited : occurrence).startsAt),
    );
    result.timeZone = edited.timeZone;
  }
  return result;
}
