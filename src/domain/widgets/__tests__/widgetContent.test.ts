import { buildCall, buildEvent, buildProfile } from '../../../../test/builders';
import { getContentAt, PENDING_TEST } from './widgetInput';

const WEEKENDS_ONLY = buildProfile({
  callWeekdaysChanges: [{ effectiveDate: '2027-01-01', weekdays: [0, 6] }],
});

describe('call', () => {
  test('links an unlogged call day to the call sheet', () => {
    expect(getContentAt({})?.call).toEqual({
      icon: 'phone',
      label: 'Not logged',
      url: 'daykeep://log-call',
    });
  });

  test('does not ask for a call on a day outside the call weekdays', () => {
    expect(getContentAt({ profile: WEEKENDS_ONLY })?.call.label).toBe(
      'No call today',
    );
  });

  test('shows a call that was logged outside the call weekdays', () => {
    const callsByDate = { '2027-01-12': buildCall() };

    const content = getContentAt({ callsByDate, profile: WEEKENDS_ONLY });

    expect(content?.call.label).toBe('Logged');
  });

  test.each([
    ['notCalled', true, 'check', 'Not called'],
    ['tested', true, 'check', 'Tested'],
    ['excused', true, 'minus', 'Excused'],
    ['missed', true, 'cross', 'Missed'],
    ['tested', false, 'check', 'Logged'],
    ['missed', false, 'check', 'Logged'],
  ] as const)(
    'shows %s with showDetails %s as %s and "%s"',
    (outcome, showDetails, icon, label) => {
      const callsByDate = { '2027-01-12': buildCall({ outcome }) };

      const content = getContentAt({ callsByDate, showDetails });

      expect(content?.call).toEqual({ icon, label, url: 'daykeep://today' });
    },
  );

  test.each([
    [true, 'Test due', 'Test due'],
    [false, 'To do', 'Appointment'],
  ])(
    'words a pending test with showDetails %s',
    (showDetails, label, title) => {
      expect(
        getContentAt({ pendingTests: [PENDING_TEST], showDetails }),
      ).toMatchObject({ call: { label }, deadline: { title } });
    },
  );

  test('asks for the next call while a test from the day before is pending', () => {
    const pendingTests = [{ ...PENDING_TEST, dueAt: '2027-01-13T17:00' }];

    expect(getContentAt({ pendingTests }, '2027-01-13T06:00')).toMatchObject({
      call: { label: 'Not logged' },
      deadline: { countdown: 'Today', time: 'Wed, 5:00 PM' },
    });
  });
});

describe('deadline', () => {
  test.each([
    ['2027-01-12T14:00', 'Today', 'Tue, 2:00 PM'],
    ['2027-01-13T00:30', 'Tomorrow', 'Wed, 12:30 AM'],
    ['2027-01-18T09:00', 'In 6 days', 'Mon, 9:00 AM'],
    ['2027-01-19T09:00', 'In 7 days', 'Jan 19, 9:00 AM'],
  ])('shows %s as "%s" and "%s"', (startsAt, countdown, time) => {
    const content = getContentAt({ events: [buildEvent({ startsAt })] });

    expect(content?.deadline).toMatchObject({ countdown, time });
  });

  test('follows the 24-hour setting', () => {
    const input = { events: [buildEvent()], uses24HourClock: true };

    expect(getContentAt(input)?.deadline.time).toBe('Jan 22, 14:00');
  });
});

test.each([
  [6.5, 100, '6.5 / 100', 6],
  [29, 100, '29 / 100', 29],
  [99.75, 100, '99.75 / 100', 99],
  [120, 100, '120 / 100', 100],
  [6.5, null, '6.5', null],
])('shows %s of %s hours as "%s"', (done, required, value, percent) => {
  expect(getContentAt({ hours: { done, required } })?.hours).toMatchObject({
    percent,
    value,
  });
});

test('has no term percentage without both dates', () => {
  expect(getContentAt({})?.term).toMatchObject({
    caption: 'Add your dates',
    percent: null,
  });
});
