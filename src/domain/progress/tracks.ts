import {
  EVENT_KINDS,
  type EventKind,
  type EventRecord,
} from '../records/event';
import type { LocalDateTime } from '../time/localDateTime';

/** These kinds have a track even without events. */
const STANDARD_KINDS = new Set<EventKind>([
  'courtDate',
  'officerMeeting',
  'treatment',
]);

export interface EventTrack {
  attendedCount: number;
  kind: EventKind;
  missedCount: number;
  /** The start of the nearest future event with status scheduled. */
  nextStartsAt: LocalDateTime | null;
  /** Past events whose status is still scheduled. */
  unansweredCount: number;
}

function buildEventTrack(
  kind: EventKind,
  pastEvents: readonly EventRecord[],
  futureEvents: readonly EventRecord[],
): EventTrack {
  const counts = {
    attended: 0,
    cancelled: 0,
    missed: 0,
    rescheduled: 0,
    scheduled: 0,
  };
  // A report submitted early counts, although its deadline is still ahead.
  const answeredEvents = futureEvents.filter(
    ({ status }) => status !== 'scheduled',
  );
  for (const event of pastEvents.concat(answeredEvents)) {
    if (event.kind === kind) {
      counts[event.status] += 1;
    }
  }
  const nextEvent = futureEvents.find(
    (event) => event.kind === kind && event.status === 'scheduled',
  );
  return {
    attendedCount: counts.attended,
    kind,
    missedCount: counts.missed,
    nextStartsAt: nextEvent?.startsAt ?? null,
    unansweredCount: counts.scheduled,
  };
}

/** One track for each standard kind, and for each other kind that is in use. */
export function buildEventTracks(
  pastEvents: readonly EventRecord[],
  futureEvents: readonly EventRecord[],
): EventTrack[] {
  return EVENT_KINDS.map((kind) =>
    buildEventTrack(kind, pastEvents, futureEvents),
  ).filter(
    (track) =>
      STANDARD_KINDS.has(track.kind) ||
      track.nextStartsAt !== null ||
      track.attendedCount + track.missedCount + track.unansweredCount > 0,
  );
}
