import type { EventRecord, EventStatus } from '@/domain/records/event';
import { addDays, getWeekday, type LocalDate } from '@/domain/time/localDate';
import { createDateTime } from '@/domain/time/localDateTime';

import type { Random } from './random';

const UPCOMING_EVENT_COUNT = 14;
const DAYS_BETWEEN_EVENTS = 3.82;

const GROUP_SESSION = {
  frequency: 'weekly',
  kind: 'treatment',
  location: 'Riverside Recovery Center',
  time: '18:00',
  title: 'Group session',
} as const;

const OFFICER_MEETING = {
  frequency: 'monthly',
  kind: 'officerMeeting',
  location: 'Probation office, 2nd floor',
  time: '10:30',
  title: 'Officer meeting',
} as const;

const EVENT_CYCLE = [
  {
    frequency: null,
    kind: 'courtDate',
    location: 'County Courthouse, Room 4B',
    time: '09:00',
    title: 'Review hearing',
  },
  GROUP_SESSION,
  OFFICER_MEETING,
  GROUP_SESSION,
  {
    frequency: null,
    kind: 'reportDeadline',
    location: null,
    time: '17:00',
    title: 'Monthly report',
  },
  GROUP_SESSION,
  OFFICER_MEETING,
  {
    frequency: null,
    kind: 'class',
    location: 'Community College, Hall C',
    time: '18:00',
    title: 'Life skills class',
  },
] as const;

const NOTES = [
  'Bring pay stubs and proof of address.',
  'Signed the attendance sheet.',
  'Bus 14 leaves 40 minutes before.',
];

function pickPastStatus(random: Random): EventStatus {
  return random.checkChance(0.94)
    ? 'attended'
    : random.pickItem(['cancelled', 'missed', 'rescheduled'] as const);
}

function moveOffWeekend(date: LocalDate): LocalDate {
  const weekday = getWeekday(date);
  return addDays(date, Number(weekday === 0) - Number(weekday === 6));
}

/** Sorted by start. The nearest upcoming event is a hearing in about two days. */
export function createSampleEvents(
  count: number,
  today: LocalDate,
  timeZone: string,
  random: Random,
): EventRecord[] {
  return Array.from({ length: count }, (_, index) => {
    const offset = index - (count - UPCOMING_EVENT_COUNT);
    const cycleLength = EVENT_CYCLE.length;
    const { time, ...template } =
      EVENT_CYCLE[((offset % cycleLength) + cycleLength) % cycleLength] ??
      GROUP_SESSION;
    const date = moveOffWeekend(
      addDays(today, 2 + Math.round(offset * DAYS_BETWEEN_EVENTS)),
    );
    return {
      ...template,
      addToCalendar: false,
      awaitsNewDate: false,
      createdAt: createDateTime(
        addDays(offset < 0 ? date : today, -14),
        '12:00',
      ),
      id: `sample-event-${String(index).padStart(8, '0')}`,
      movedFromDate: null,
      notes: random.checkChance(0.2) ? random.pickItem(NOTES) : null,
      remind: true,
      seriesId: template.frequency && `sample-series-${template.kind}`,
      startsAt: createDateTime(date, time),
      status: offset < 0 ? pickPastStatus(random) : 'scheduled',
      timeZone,
    };
  });
}
