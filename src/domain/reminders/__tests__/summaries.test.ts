import { buildEvent, buildSettings } from '../../../../test/builders';
import type { ReminderOffset } from '../../records/settings';
import {
  describeEventReminders,
  describeOffsets,
  describePendingTestReminders,
} from '../summaries';

const CLOCK = {
  now: '2027-01-12T06:42',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
};

test.each<[ReminderOffset[], string]>([
  [
    ['7d', '3d', '1d', 'morning', 'atTime'],
    '7, 3 and 1 day, morning, start time',
  ],
  [['7d', '3d'], '7 and 3 days'],
  [['atTime'], 'Start time'],
  [[], 'All off'],
])('offsets %j are described as "%s"', (offsets, expected) => {
  expect(describeOffsets(offsets)).toBe(expected);
});

test.each([
  ['2027-01-22T14:00', '5 reminders, first on Fri, Jan 15'],
  ['2027-01-14T14:00', '3 reminders, first tomorrow'],
  ['2027-01-12T07:30', 'No early reminder, only one at 7:30 AM'],
  ['2027-01-12T06:42', 'No reminders. This time has passed.'],
])('an event at %s is described as "%s"', (startsAt, expected) => {
  expect(
    describeEventReminders(buildEvent({ startsAt }), buildSettings(), CLOCK),
  ).toBe(expected);
});

test.each<[ReminderOffset[], string]>([
  [['1d'], '1 reminder, on Thu, Jan 21 at 2:00 PM'],
  [[], 'No reminders. Check Deadline reminders in Settings.'],
])('an event with offsets %j is described as "%s"', (offsets, expected) => {
  expect(
    describeEventReminders(buildEvent(), buildSettings({ offsets }), CLOCK),
  ).toBe(expected);
});

test.each([
  ['2027-01-12T17:00', 'Reminders at 3:00 PM and 4:00 PM.'],
  ['2027-01-13T10:00', 'Reminders at 8:00 AM and 9:00 AM tomorrow.'],
  ['2027-01-12T08:30', 'Reminder at 7:30 AM.'],
  ['2027-01-12T07:30', 'No more reminders for this test.'],
])('a pending test due %s is described as "%s"', (dueAt, expected) => {
  const pendingTest = { callDate: '2027-01-12', createdAt: CLOCK.now, dueAt };
  expect(describePendingTestReminders(pendingTest, CLOCK)).toBe(expected);
});
