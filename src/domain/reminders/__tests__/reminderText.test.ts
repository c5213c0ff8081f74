import { buildEvent, buildSettings } from '../../../../test/builders';
import { buildScheduleInput } from '../../../../test/reminderBuilders';
import { buildReminderSchedule } from '../buildReminderSchedule';
import type { ScheduleInput } from '../scheduleInput';

const events = [buildEvent({ location: 'County Courthouse' })];

function getTexts(fields: Partial<ScheduleInput>) {
  return buildReminderSchedule(buildScheduleInput({ events, ...fields })).map(
    ({ body, title }) => `${title}: ${body}`,
  );
}

test('discreet text gives only the day and the time', () => {
  expect(getTexts({})).toEqual([
    'Appointment in 7 days: Fri, Jan 22 at 2:00 PM.',
    'Appointment in 3 days: Fri, Jan 22 at 2:00 PM.',
    'Appointment tomorrow: Fri, Jan 22 at 2:00 PM. How will you get there?',
    'Appointment today: Fri, Jan 22 at 2:00 PM.',
    'Appointment now: Fri, Jan 22 at 2:00 PM.',
  ]);
});

test('detailed text gives the title and the location', () => {
  expect(
    getTexts({
      settings: buildSettings({ offsets: ['1d'], showDetails: true }),
    }),
  ).toEqual([
    'Review hearing tomorrow: Fri, Jan 22 at 2:00 PM · County Courthouse · How will you get there?',
  ]);
});

test('text follows the 24-hour setting', () => {
  expect(getTexts({ uses24HourClock: true })).toContain(
    'Appointment now: Fri, Jan 22 at 14:00.',
  );
});

test('no kind of reminder has a revealing word by default', () => {
  const texts = getTexts({
    capacity: 7,
    events: [...events, buildEvent({ id: 'event-2' })],
    pendingTests: [
      {
        callDate: '2027-01-11',
        createdAt: '2027-01-11T18:00',
        dueAt: '2027-01-12T17:00',
      },
    ],
    settings: buildSettings({ dailyReminderOn: true, secondReminderOn: true }),
  });
  expect(texts).toHaveLength(7);
  expect(texts.join(' ')).not.toMatch(
    /color|court|hearing|parole|probation|test/i,
  );
});
