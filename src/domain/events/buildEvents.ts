import type { EventRecord } from '../records/event';
import type { Clock } from '../time/clock';
import { createDateTime } from '../time/localDateTime';
import type { EventDraft } from './eventForm';
import { getSeriesDate } from './series';

interface BuildContext {
  clock: Clock;
  /** Every new id starts with this, so saving a draft twice adds nothing. */
  idPrefix: string;
  isPro: boolean;
  original: EventRecord | undefined;
}

/** The edited event first, then its new occurrences and its replacement. */
export function buildEvents(
  draft: EventDraft,
  { clock, idPrefix, isPro, original }: BuildContext,
): [EventRecord, ...EventRecord[]] {
  const startsAt = createDateTime(draft.date, draft.time);
  const newSeriesId = draft.frequency === null ? null : idPrefix;
  // A new rule starts from the entered date.
  const seriesDate =
    original?.seriesId && draft.frequency === null
      ? getSeriesDate(original)
      : draft.date;
  const event: EventRecord = {
    addToCalendar: draft.addToCalendar,
    awaitsNewDate: draft.awaitsNewDate,
    createdAt: original?.createdAt ?? clock.now,
    frequency: draft.frequency ?? original?.frequency ?? null,
    id: original?.id ?? idPrefix,
    kind: draft.kind,
    location: draft.location,
    movedFromDate: seriesDate === draft.date ? null : seriesDate,
    notes: draft.notes,
    remind: draft.remind,
    seriesId: original?.seriesId ?? newSeriesId,
    startsAt,
    status: draft.status,
    timeZone:
      original?.startsAt === startsAt ? original.timeZone : clock.timeZone,
    title: draft.title,
  };
  const scheduledCopy: EventRecord = {
    ...event,
    awaitsNewDate: false,
    createdAt: clock.now,
    movedFromDate: null,
    status: 'scheduled',
    timeZone: clock.timeZone,
  };

  const addedEvents = draft.repeatDates.map((date, index): EventRecord => ({
    ...scheduledCopy,
    addToCalendar: draft.addToCalendar && isPro,
    id: `${idPrefix}-${index + 1}`,
    notes: null,
    startsAt: createDateTime(date, draft.time),
  }));
  if (draft.newDate !== null && draft.newTime !== null) {
    addedEvents.push({
      ...scheduledCopy,
      frequency: null,
      id: `${idPrefix}-rescheduled`,
      remind: true,
      seriesId: null,
      startsAt: createDateTime(draft.newDate, draft.newTime),
    });
  }
  return [event, ...addedEvents];
}
