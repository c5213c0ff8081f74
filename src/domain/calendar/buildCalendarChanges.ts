import { getPublicEventText } from '../events/publicText';
import type { CalendarLink } from '../records/calendarLink';
import type { EventRecord } from '../records/event';
import { getDate, type LocalDateTime } from '../time/localDateTime';

/** What the device calendar should show for one event. */
export type CalendarContent = Omit<
  CalendarLink,
  'calendarEventId' | 'startInstant'
>;

/** `verify` is a link that is up to date unless its item was changed outside. */
export type CalendarChange =
  | { content: CalendarContent; link: CalendarLink; type: 'update' | 'verify' }
  | { content: CalendarContent; type: 'create' }
  | { link: CalendarLink; type: 'remove' };

interface CalendarInputs {
  events: readonly EventRecord[];
  links: readonly CalendarLink[];
  now: LocalDateTime;
  showDetails: boolean;
  timeZone: string;
}

function belongsInCalendar({ addToCalendar, status }: EventRecord): boolean {
  return addToCalendar && status !== 'cancelled' && status !== 'rescheduled';
}

/**
 * Removals come first, since a wrong date does more harm than a missing one.
 * Items before today are neither verified nor moved to a new zone, so the work
 * does not grow with the history.
 */
export function buildCalendarChanges({
  events,
  links,
  now,
  showDetails,
  timeZone,
}: CalendarInputs): CalendarChange[] {
  const today = getDate(now);
  const unmatchedLinks = new Map(links.map((link) => [link.eventId, link]));
  const changes: CalendarChange[] = [];

  for (const event of events.filter(belongsInCalendar)) {
    const { id: eventId, startsAt } = event;
    const { location, title } = getPublicEventText(event, showDetails);
    const content = { eventId, location, startsAt, timeZone, title };
    const isPast = startsAt < today;
    const link = unmatchedLinks.get(eventId);
    unmatchedLinks.delete(eventId);

    if (link === undefined) {
      changes.push({ content, type: 'create' });
    } else if (
      link.startsAt !== startsAt ||
      link.title !== title ||
      link.location !== location ||
      (link.timeZone !== timeZone && !isPast)
    ) {
      changes.push({ content, link, type: 'update' });
    } else if (!isPast) {
      changes.push({ content, link, type: 'verify' });
    }
  }

  const removals = [...unmatchedLinks.values()].map((link): CalendarChange => ({
    link,
    type: 'remove',
  }));
  return [...removals, ...changes];
}
