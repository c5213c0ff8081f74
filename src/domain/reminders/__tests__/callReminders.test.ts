import { buildCall, buildSettings } from '../../../../test/builders';
import { buildScheduleInput } from '../../../../test/reminderBuilders';
import { buildReminderSchedule } from '../buildReminderSchedule';
import type { ScheduleInput } from '../scheduleInput';

const DAILY = buildSettings({ dailyReminderOn: true });
const TWICE = buildSettings({ dailyReminderOn: true, secondReminderOn: true });
const PENDING_TEST = {
  callDate: '2027-01-12',
  createdAt: '2027-01-12T06:10',
  dueAt: '2027-01-12T17:00',
};

function createChanges(weekdays: number[]) {
  return [{ effectiveDate: '2027-01-01', weekdays }];
}

function getTriggers(fields: Partial<ScheduleInput>) {
  return buildReminderSchedule(buildScheduleInput(fields)).map(
    ({ fireAt, repeat }) => `${fireAt} ${repeat ?? 'once'}`,
  );
}

test('the default settings schedule no call reminder', () => {
  expect(getTriggers({})).toEqual([]);
});

test('seven call weekdays use one daily trigger', () => {
  expect(getTriggers({ settings: DAILY })).toEqual(['2027-01-13T06:30 daily']);
});

test('the daily trigger starts today when its time is still ahead', () => {
  expect(getTriggers({ now: '2027-01-12T06:29', settings: DAILY })).toEqual([
    '2027-01-12T06:30 daily',
  ]);
});

test('fewer call weekdays use one weekly trigger each', () => {
  expect(
    getTriggers({
      callWeekdaysChanges: createChanges([2, 5]),
      settings: DAILY,
    }),
  ).toEqual(['2027-01-15T06:30 weekly', '2027-01-19T06:30 weekly']);
});

test('no call weekdays schedule no call reminder', () => {
  expect(
    getTriggers({ callWeekdaysChanges: createChanges([]), settings: TWICE }),
  ).toEqual([]);
});

test('the second reminder covers the next three call days', () => {
  const triggers = getTriggers({
    callWeekdaysChanges: createChanges([2, 5]),
    settings: TWICE,
  });
  expect(triggers.filter((trigger) => trigger.endsWith('once'))).toEqual([
    '2027-01-12T12:00 once',
    '2027-01-15T12:00 once',
    '2027-01-19T12:00 once',
  ]);
});

test.each([
  ['an outcome', { callsByDate: { '2027-01-12': buildCall() } }],
  ['a pending test', { pendingTests: [PENDING_TEST] }],
])('%s removes the second reminder of its date', (_name, records) => {
  expect(getTriggers({ ...records, settings: TWICE })).not.toContain(
    '2027-01-12T12:00 once',
  );
});

test('a second reminder at the daily time moves to a later hour', () => {
  expect(
    getTriggers({ settings: { ...TWICE, secondReminderTime: '06:30' } }),
  ).toEqual([
    '2027-01-12T08:00 once',
    '2027-01-13T06:30 daily',
    '2027-01-13T08:00 once',
    '2027-01-14T08:00 once',
  ]);
});

test.each([
  [false, true],
  [true, false],
])('appLockOn %s gives hasAllClearAction %s', (appLockOn, expected) => {
  const schedule = buildReminderSchedule(
    buildScheduleInput({ settings: { ...TWICE, appLockOn } }),
  );
  expect(schedule.map(({ hasAllClearAction }) => hasAllClearAction)).toEqual([
    expected,
    expected,
    expected,
    expected,
  ]);
});

test('a pending test has reminders 2 hours and 1 hour before', () => {
  expect(getTriggers({ pendingTests: [PENDING_TEST] })).toEqual([
    '2027-01-12T15:00 once',
    '2027-01-12T16:00 once',
  ]);
});
