import { getPublicEventText } from '../events/publicText';
import { formatShortDate } from '../format/dates';
import { formatTime } from '../format/times';
import type { EventRecord } from '../records/event';
import type { ReminderOffset } from '../records/settings';
import { getDate, getTime, type LocalDateTime } from '../time/localDateTime';
import type { Reminder } from './reminder';
import type { ScheduleInput } from './scheduleInput';

const OFFSET_PHRASES: Record<ReminderOffset, string> = {
  '1d': 'tomorrow',
  '3d': 'in 3 days',
  '7d': 'in 7 days',
  atTime: 'now',
  morning: 'today',
};

/** "Fri, Jan 22 at 2:00 PM". It stays true when the reminder is read days later. */
export function formatReminderTime(
  dueAt: LocalDateTime,
  uses24HourClock: boolean,
): string {
  // A reminder fires at most a week ahead, so the year is left out.
  const date = formatShortDate(getDate(dueAt), getDate(dueAt));
  return `${date} at ${formatTime(getTime(dueAt), uses24HourClock)}`;
}

export type EventTextGetter = (
  offset: ReminderOffset,
) => Pick<Reminder, 'body' | 'title'>;

/** Formats the date of `event` once, for all of its reminders. */
export function createEventTextGetter(
  event: EventRecord,
  { settings, uses24HourClock }: ScheduleInput,
): EventTextGetter {
  const { location, title } = getPublicEventText(event, settings.showDetails);
  const dueTime = formatReminderTime(event.startsAt, uses24HourClock);
  const details =
    location === null ? `${dueTime}.` : `${dueTime} · ${location}`;
  const separator = location === null ? ' ' : ' · ';
  return (offset) => ({
    body:
      offset === '1d'
        ? `${details}${separator}How will you get there?`
        : details,
    title: `${title} ${OFFSET_PHRASES[offset]}`,
  });
}
