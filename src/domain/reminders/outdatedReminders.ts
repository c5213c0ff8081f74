import { findFirstFutureIndex } from '../events/upcoming';
import type { EventRecord } from '../records/event';
import { REMINDER_OFFSETS } from '../records/settings';
import type { LocalDateTime } from '../time/localDateTime';
import { shiftByDays } from './occurrences';
import { getEventReminderId } from './reminder';

const MAX_LEAD_DAY_COUNT = 7;

/** The events whose reminders may already be displayed. */
function getRemindedEvents(
  events: readonly EventRecord[],
  now: LocalDateTime,
): EventRecord[] {
  return events
    .slice(
      findFirstFutureIndex(events, now),
      findFirstFutureIndex(events, shiftByDays(now, MAX_LEAD_DAY_COUNT)),
    )
    .filter(({ status }) => status === 'scheduled');
}

/** The ids of reminders that would still show a date that was moved, cancelled or deleted. */
export function getOutdatedReminderIds(
  previousEvents: readonly EventRecord[],
  events: readonly EventRecord[],
  now: LocalDateTime,
): string[] {
  const remindedEvents = getRemindedEvents(events, now);
  return getRemindedEvents(previousEvents, now)
    .filter(
      (previous) =>
        !remindedEvents.some(
          ({ id, startsAt }) =>
            id === previous.id && startsAt === previous.startsAt,
        ),
    )
    .flatMap(({ id }) =>
      REMINDER_OFFSETS.map((offset) => getEventReminderId(id, offset)),
    );
}
