import type { EventRecord } from '../records/event';
import type { LocalDateTime } from '../time/localDateTime';

export const UNANSWERED_LABEL = 'Not answered';

export function isUnanswered(event: EventRecord, now: LocalDateTime): boolean {
  return event.status === 'scheduled' && event.startsAt <= now;
}

/** Past events that are still scheduled, most recent first. */
export function getUnansweredEvents(
  events: readonly EventRecord[],
  now: LocalDateTime,
): EventRecord[] {
  return events.filter((event) => isUnanswered(event, now)).reverse();
}
