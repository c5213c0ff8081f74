import { buildEvent, buildSettings } from '../../../../test/builders';
import type { EventRecord } from '../../records/event';
import type { Settings } from '../../records/settings';
import { getEventTriggers } from '../eventTriggers';

function getFireTimes(
  event: Partial<EventRecord>,
  settings?: Partial<Settings>,
) {
  return getEventTriggers(
    buildEvent(event),
    buildSettings(settings),
    '2027-01-12T06:42',
  ).map(({ fireAt }) => fireAt);
}

test('offsets are calendar days across a DST change', () => {
  expect(getFireTimes({ startsAt: '2027-03-17T09:00' })).toEqual([
    '2027-03-10T09:00',
    '2027-03-14T09:00',
    '2027-03-16T09:00',
    '2027-03-17T08:00',
    '2027-03-17T09:00',
  ]);
});

test('an offset at the current minute is skipped', () => {
  expect(getFireTimes({ startsAt: '2027-01-13T06:42' })).toEqual([
    '2027-01-13T06:42',
  ]);
});

test('the morning reminder is skipped when it is after the event', () => {
  expect(
    getFireTimes({ startsAt: '2027-01-22T07:30' }, { offsets: ['morning'] }),
  ).toEqual([]);
});

test.each<[Settings['offsets']]>([[['morning', 'atTime']], [['morning']]])(
  'one reminder fires for an event at the morning time with offsets %j',
  (offsets) => {
    expect(getFireTimes({ startsAt: '2027-01-22T08:00' }, { offsets })).toEqual(
      ['2027-01-22T08:00'],
    );
  },
);

test.each([
  ['weekly', 'class', 3],
  ['weekly', 'courtDate', 5],
  ['every2Weeks', 'class', 5],
] as const)('a %s %s has %i reminders', (frequency, kind, count) => {
  expect(getFireTimes({ frequency, kind })).toHaveLength(count);
});

test.each(['attended', 'missed', 'rescheduled', 'cancelled'] as const)(
  'an event with status %s has no reminders',
  (status) => {
    expect(getFireTimes({ status })).toEqual([]);
  },
);
