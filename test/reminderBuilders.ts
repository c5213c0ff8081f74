import fc from 'fast-check';

import { EVENT_KINDS, type EventRecord } from '@/domain/records/event';
import { REMINDER_OFFSETS } from '@/domain/records/settings';
import { shiftByDays } from '@/domain/reminders/occurrences';
import type { Reminder } from '@/domain/reminders/reminder';
import type { ScheduleInput } from '@/domain/reminders/scheduleInput';
import { ALL_WEEKDAYS } from '@/domain/time/localDate';
import { addMinutes, getDate, getTime } from '@/domain/time/localDateTime';

import { buildEvent, buildSettings } from './builders';

export function buildScheduleInput(
  fields: Partial<ScheduleInput> = {},
): ScheduleInput {
  return {
    callsByDate: {},
    callWeekdaysChanges: [],
    capacity: 64,
    events: [],
    now: '2027-01-12T06:42',
    pendingTests: [],
    settings: buildSettings(),
    uses24HourClock: false,
    ...fields,
  };
}

export function buildReminder(fields: Partial<Reminder> = {}): Reminder {
  return {
    body: 'Fri, Jan 22 at 2:00 PM.',
    eventId: 'event-1',
    fireAt: '2027-01-22T14:00',
    hasAllClearAction: false,
    id: 'event-event-1-atTime',
    kind: 'deadline',
    repeat: null,
    title: 'Appointment now',
    url: 'daykeep://event/event-1',
    ...fields,
  };
}

/** The ids are `class-0`, `class-1` and so on. */
export function buildWeeklyClasses(
  firstStartsAt: string,
  count: number,
): EventRecord[] {
  return Array.from({ length: count }, (_, index) =>
    buildEvent({
      frequency: 'weekly',
      id: `class-${index}`,
      kind: 'class',
      seriesId: 'series-1',
      startsAt: shiftByDays(firstStartsAt, index * 7),
    }),
  );
}

export function sortEvents(events: EventRecord[]): EventRecord[] {
  return [...events].sort((left, right) =>
    left.startsAt.localeCompare(right.startsAt),
  );
}

/** Half hours, so that equal times are common. Both ranges span a DST change. */
function createDateTimeArbitrary(dayCount: number) {
  return fc
    .integer({ max: dayCount * 48, min: 0 })
    .map((halfHours) => addMinutes('2027-03-08T00:00', halfHours * 30));
}

const nearDateTime = createDateTimeArbitrary(14);
const time = nearDateTime.map(getTime);

const events = fc
  .array(
    fc.record({
      frequency: fc.constantFrom(null, 'weekly' as const),
      kind: fc.constantFrom(...EVENT_KINDS),
      remind: fc.constantFrom(true, true, false),
      startsAt: fc.oneof(nearDateTime, createDateTimeArbitrary(300)),
      status: fc.constantFrom(
        'scheduled' as const,
        'scheduled' as const,
        'cancelled' as const,
      ),
    }),
    { maxLength: 200, size: 'max' },
  )
  .map((items) =>
    sortEvents(
      items.map((fields, index) => buildEvent({ ...fields, id: `e${index}` })),
    ),
  );

export const scheduleInputArbitrary = fc
  .record({
    callWeekdaysChanges: fc
      .subarray([...ALL_WEEKDAYS])
      .map((weekdays) => [{ effectiveDate: '2027-01-01', weekdays }]),
    capacity: fc.integer({ max: 64, min: 20 }),
    events,
    now: nearDateTime,
    pendingTests: fc
      .uniqueArray(nearDateTime, { maxLength: 2, selector: getDate })
      .map((dueTimes) =>
        dueTimes.map((dueAt) => ({
          callDate: getDate(dueAt),
          createdAt: dueAt,
          dueAt,
        })),
      ),
    settings: fc
      .record({
        dailyReminderOn: fc.boolean(),
        dailyReminderTime: time,
        morningTime: time,
        offsets: fc.subarray([...REMINDER_OFFSETS]),
        secondReminderOn: fc.boolean(),
        secondReminderTime: time,
      })
      .map(buildSettings),
  })
  .map(buildScheduleInput);
