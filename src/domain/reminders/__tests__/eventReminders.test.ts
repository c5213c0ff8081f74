import { buildEvent, buildSettings } from '../../../../test/builders';
import {
  buildScheduleInput,
  buildWeeklyClasses,
  sortEvents,
} from '../../../../test/reminderBuilders';
import { buildReminderSchedule } from '../buildReminderSchedule';
import type { ScheduleInput } from '../scheduleInput';

function getIds(fields: Partial<ScheduleInput>) {
  return buildReminderSchedule(buildScheduleInput(fields)).map(({ id }) => id);
}

test('an event with remind off has no reminders', () => {
  expect(getIds({ events: [buildEvent({ remind: false })] })).toEqual([]);
});

test('all reminders of a near event precede those of later events', () => {
  expect(
    getIds({ capacity: 5, events: buildWeeklyClasses('2027-01-20T18:00', 3) }),
  ).toEqual([
    'event-class-0-1d',
    'event-class-0-morning',
    'event-class-0-atTime',
    'event-class-1-1d',
    'event-class-2-1d',
  ]);
});

test('each near event gets one reminder before any gets two', () => {
  expect(
    getIds({ capacity: 2, events: buildWeeklyClasses('2027-01-14T18:00', 2) }),
  ).toEqual(['event-class-0-1d', 'event-class-1-1d']);
});

test('only the next two court dates precede nearer events', () => {
  const courtDates = ['2029-01-10', '2029-02-10', '2029-03-10'].map(
    (date, index) =>
      buildEvent({ id: `court-${index}`, startsAt: `${date}T09:00` }),
  );
  const events = sortEvents([
    ...buildWeeklyClasses('2027-02-01T18:00', 520),
    ...courtDates,
  ]);
  expect(getIds({ events }).filter((id) => id.includes('court'))).toEqual([
    'event-court-0-1d',
    'event-court-0-morning',
    'event-court-1-1d',
    'event-court-1-morning',
  ]);
});

test('a later event gets its morning reminder when the 1-day offset is off', () => {
  const events = buildWeeklyClasses('2027-02-01T18:00', 2);
  const settings = buildSettings({ offsets: ['morning', 'atTime'] });
  expect(getIds({ capacity: 2, events, settings })).toEqual([
    'event-class-0-morning',
    'event-class-1-morning',
  ]);
});

test('remaining slots go to the earliest reminders', () => {
  expect(
    getIds({ capacity: 3, events: buildWeeklyClasses('2027-02-01T18:00', 2) }),
  ).toEqual(['event-class-0-1d', 'event-class-0-morning', 'event-class-1-1d']);
});

test('a top-up request fires 3 days before the first uncovered event', () => {
  expect(
    getIds({ capacity: 3, events: buildWeeklyClasses('2027-02-01T18:00', 4) }),
  ).toEqual([
    'event-class-0-1d',
    'event-class-1-1d',
    'top-up-2027-02-12T08:00',
  ]);
});
