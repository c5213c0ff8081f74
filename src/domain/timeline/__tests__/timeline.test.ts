import {
  buildEvent,
  buildPayment,
  buildServiceEntry,
} from '../../../../test/builders';
import { buildTimeline } from '../buildTimeline';
import { filterRecords } from '../filterRecords';

const NOW = '2027-01-12T06:42';
const RECORDS = {
  events: [
    buildEvent({
      id: 'december',
      notes: 'Saw Judge Peña',
      startsAt: '2026-12-31T09:00',
    }),
    buildEvent({
      id: 'meeting',
      kind: 'officerMeeting',
      startsAt: '2027-01-05T10:30',
      title: 'Check-in',
    }),
  ],
  payments: [
    buildPayment({
      date: '2027-01-08',
      id: 'payment',
      reference: 'Receipt 20418',
    }),
  ],
  serviceEntries: [
    buildServiceEntry({
      date: '2027-01-01',
      hours: 2.5,
      id: 'park',
      organization: 'St. Mary’s',
    }),
    buildServiceEntry({ date: '2027-01-09', hours: 4, id: 'food' }),
  ],
};
const UPCOMING_RECORDS = {
  events: [13, 14, 15, 16, 17].map((day) =>
    buildEvent({ id: `day-${day}`, startsAt: `2027-01-${day}T09:00` }),
  ),
  payments: [],
  serviceEntries: [],
};

const listKeys = (items) =>
  items.map((item) => item.record?.id ?? item.month ?? item.type);
const listIds = (records) =>
  Object.values(records).flatMap((items) => items.map(({ id }) => id));

describe('buildTimeline', () => {
  test('merges the kinds in reverse order under month headers', () => {
    expect(listKeys(buildTimeline(RECORDS, NOW, false))).toEqual([
      '2027-01',
      'food',
      'payment',
      'meeting',
      'park',
      '2026-12',
      'december',
    ]);
  });

  test('totals the hours and payments of a month', () => {
    expect(buildTimeline(RECORDS, NOW, false)[0]).toMatchObject({
      hours: 6.5,
      paidCents: 12_000,
    });
  });

  test('does not fold a scheduled event away behind cancelled ones', () => {
    const events = UPCOMING_RECORDS.events.map((event) =>
      event.id === 'day-17' ? event : { ...event, status: 'cancelled' },
    );
    expect(
      listKeys(buildTimeline({ ...UPCOMING_RECORDS, events }, NOW, false)),
    ).toContain('day-17');
  });

  test('folds upcoming events beyond the nearest three', () => {
    expect(listKeys(buildTimeline(UPCOMING_RECORDS, NOW, false))).toEqual([
      'upcomingHeader',
      'day-15',
      'day-14',
      'day-13',
    ]);
  });
});

describe('filterRecords', () => {
  test.each([
    ['courtDate', ['december']],
    ['serviceEntry', ['park', 'food']],
    ['payment', ['payment']],
  ])('filter %s keeps only that kind', (filter, ids) => {
    expect(listIds(filterRecords(RECORDS, filter, ''))).toEqual(ids);
  });

  test.each([
    ['CHECK-IN', ['meeting']],
    ['pena judge', ['december']],
    ["mary's", ['park']],
    [' 20418 ', ['payment']],
    ['.*', []],
  ])('query %j matches %j', (query, ids) => {
    expect(listIds(filterRecords(RECORDS, 'all', query))).toEqual(ids);
  });
});
