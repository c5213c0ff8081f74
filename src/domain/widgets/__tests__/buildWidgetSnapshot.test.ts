import { buildCall, buildEvent, buildProfile } from '../../../../test/builders';
import { buildWidgetSnapshot, findCurrentEntry } from '../buildWidgetSnapshot';
import { buildInput, getContentAt, NOW, PENDING_TEST } from './widgetInput';

const TESTED_TODAY = { '2027-01-12': buildCall({ outcome: 'tested' }) };
const RECORDS = {
  callsByDate: TESTED_TODAY,
  events: [buildEvent()],
  hours: { done: 6.5, required: 100 },
  profile: buildProfile({ endDate: '2027-01-21', startDate: '2027-01-01' }),
  showDetails: true,
};
const TWO_EVENTS = [
  buildEvent({ id: 'first', startsAt: '2027-01-14T09:00' }),
  buildEvent({ id: 'second', startsAt: '2027-01-14T15:30' }),
];

test('has the current values in its top-level fields', () => {
  expect(buildWidgetSnapshot(buildInput(RECORDS), NOW)).toMatchObject({
    hoursDone: 6.5,
    hoursRequired: 100,
    nextDeadlineAt: '2027-01-22T14:00',
    nextDeadlineTitle: 'Review hearing',
    termPercent: 55,
    todayOutcome: 'tested',
    updatedAt: '2027-01-12T06:42',
  });
});

test.each([
  ['2027-01-12T23:59', 'Tested', 'In 10 days', '9 days left'],
  ['2027-01-13T00:00', 'Not logged', 'In 9 days', '8 days left'],
])('rolls over at midnight: %s', (time, label, countdown, caption) => {
  expect(getContentAt(RECORDS, time)).toMatchObject({
    call: { label },
    deadline: { countdown },
    term: { caption },
  });
});

test.each([
  ['2027-01-14T08:59', 'daykeep://event/first'],
  ['2027-01-14T09:00', 'daykeep://event/second'],
  ['2027-01-14T15:30', 'daykeep://timeline'],
])('replaces a passed deadline: at %s the link is %s', (time, url) => {
  expect(getContentAt({ events: TWO_EVENTS }, time)?.deadline.url).toBe(url);
});

test('skips an event that is not scheduled', () => {
  const events = [buildEvent({ status: 'cancelled' })];

  expect(getContentAt({ events })?.deadline.countdown).toBe('No dates');
});

test('counts down to an event after the last entry', () => {
  const events = [buildEvent({ startsAt: '2027-04-22T09:00' })];

  expect(getContentAt({ events }, '2027-02-11T12:00')?.deadline).toMatchObject({
    countdown: 'In 70 days',
    time: 'Apr 22, 9:00 AM',
  });
});

test.each([
  ['2027-01-12T16:59', 'Tue, 5:00 PM'],
  ['2027-01-12T17:00', 'Thu, 9:00 AM'],
])('counts a pending test as a deadline: %s shows %s', (time, expected) => {
  const input = { events: TWO_EVENTS, pendingTests: [PENDING_TEST] };

  expect(getContentAt(input, time)?.deadline.time).toBe(expected);
});

test.each([
  ['2027-03-13', '2027-03-14', '2027-03-15'],
  ['2027-11-06', '2027-11-07', '2027-11-08'],
])('starts entries at wall-clock midnight across DST from %s', (...dates) => {
  const { entries } = buildWidgetSnapshot(buildInput(), `${dates[0]}T22:00`);

  expect(entries.slice(0, 3).map((entry) => entry.startsAt)).toEqual(
    dates.map((date) => `${date}T00:00`),
  );
});

test('keeps a passed deadline for a zone in which it is still ahead', () => {
  const input = buildInput({ events: TWO_EVENTS });
  const snapshot = buildWidgetSnapshot(input, '2027-01-14T09:30');

  const entry = findCurrentEntry(snapshot, '2027-01-14T07:30');

  expect(entry?.content?.deadline.time).toBe('Thu, 9:00 AM');
});

test('has one entry for a deadline at midnight', () => {
  const events = [buildEvent({ startsAt: '2027-01-13T00:00' })];

  const { entries } = buildWidgetSnapshot(buildInput({ events }), NOW);

  expect(entries).toHaveLength(32);
});

test('ends with the open-app notice after 30 days', () => {
  const { entries } = buildWidgetSnapshot(buildInput(RECORDS), NOW);

  expect(entries.at(-1)).toMatchObject({
    content: null,
    notice: { title: 'Open Daykeep', url: 'daykeep://today' },
    startsAt: '2027-02-12T00:00',
  });
});

test('holds only a paywall notice for a free user', () => {
  const input = buildInput({ ...RECORDS, isPro: false });

  expect(buildWidgetSnapshot(input, NOW)).toEqual({
    entries: [
      {
        content: null,
        notice: {
          icon: 'lock',
          message: 'Widgets come with Daykeep Pro.',
          title: 'Get Pro',
          url: 'daykeep://paywall',
        },
        startsAt: '1970-01-01T00:00',
      },
    ],
    hoursDone: null,
    hoursRequired: null,
    nextDeadlineAt: null,
    nextDeadlineTitle: null,
    termPercent: null,
    todayOutcome: null,
    updatedAt: NOW,
  });
});

test('has no revealing word in any entry when details are hidden', () => {
  const input = buildInput({
    callsByDate: TESTED_TODAY,
    events: [buildEvent({ location: 'Court 4', title: 'Probation review' })],
    pendingTests: [{ ...PENDING_TEST, callDate: '2027-01-13' }],
  });

  const { entries, nextDeadlineTitle } = buildWidgetSnapshot(input, NOW);

  expect(JSON.stringify([entries, nextDeadlineTitle])).not.toMatch(
    /court|probation|test/i,
  );
});
