import type { PendingTest } from '../records/call';
import type { EventRecord } from '../records/event';
import { findPartitionIndex } from '../sortedList';
import type { LocalDateTime } from '../time/localDateTime';

// Every `events` parameter in the domain is sorted by `startsAt`, as stored.

export type Deadline =
  | { dueAt: LocalDateTime; event: EventRecord; type: 'event' }
  | { dueAt: LocalDateTime; pendingTest: PendingTest; type: 'pendingTest' };

/** The index of the first event that starts after `now`. */
export function findFirstFutureIndex(
  events: readonly EventRecord[],
  now: LocalDateTime,
): number {
  return findPartitionIndex(events, (event) => event.startsAt > now);
}

/** Future events with status scheduled, nearest first. */
export function getUpcomingEvents(
  events: readonly EventRecord[],
  now: LocalDateTime,
): EventRecord[] {
  return events
    .slice(findFirstFutureIndex(events, now))
    .filter((event) => event.status === 'scheduled');
}

/** The nearest upcoming event or pending test. */
export function findNextDeadline(
  events: readonly EventRecord[],
  pendingTests: readonly PendingTest[],
  now: LocalDateTime,
): Deadline | null {
  const [event] = getUpcomingEvents(events, now);
  let nearest: Deadline | null = event
    ? { dueAt: event.startsAt, event, type: 'event' }
    : null;
  for (const pendingTest of pendingTests) {
    const { dueAt } = pendingTest;
    if (dueAt > now && (nearest === null || dueAt <= nearest.dueAt)) {
      nearest = { dueAt, pendingTest, type: 'pendingTest' };
    }
  }
  return nearest;
}
