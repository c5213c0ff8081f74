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
export function formatDueTime(
  dueAt: LocalDateTime,
  fireAt: LocalDateTime,
  uses24HourClock: boolean,
): string {
  const date = formatShortDate(getDate(dueAt), getDate(fireAt));
  return `${date} at ${formatTime(getTime(dueAt), uses24HourClock)}`;
}

export function getEventReminderText(
  event: EventRecord,
  { fireAt, offset }: { fireAt: LocalDateTime; offset: ReminderOffset },
  { settings, uses24HourClock }: ScheduleInput,
): Pick<Reminder, 'body' | 'title'> {
  const { location, title } = getPublicEventText(event, settings.showDetails);
  const dueTime = formatDueTime(event.startsAt, fireAt, uses24HourClock);
  const details =
    location === null ? `${dueTime}.` : `${dueTime} · ${location}`;
  const separator = location === null ? ' ' : ' · ';
  return {
    body:
      offset === '1d'
        ? `${details}${separator}How will you get there?`
        : details,
    title: `${title} ${OFFSET_PHRASES[offset]}`,
  };
}
