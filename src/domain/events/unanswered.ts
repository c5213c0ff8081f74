import type { EventRecord } from '../records/event';
import type { LocalDateTime } from '../time/localDateTime';

/** Past events that are still scheduled, most recent first. */
export function getUnansweredEvents(
  events: readonly EventRecord[],
  now: LocalDateTime,
): EventRecord[] {
  return events
    .filter((event) => event.status === 'scheduled' && event.startsAt <= now)
    .reverse();
}
