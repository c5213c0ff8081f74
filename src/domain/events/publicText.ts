import type { EventRecord } from '../records/event';

export interface PublicEventText {
  location: string | null;
  title: string;
}

/** The text of an event where other people may see it, outside the app. */
export function getPublicEventText(
  event: Pick<EventRecord, 'location' | 'title'>,
  showDetails: boolean,
): PublicEventText {
  return showDetails
    ? { location: event.location, title: event.title }
    : { location: null, title: 'Appointment' };
}
