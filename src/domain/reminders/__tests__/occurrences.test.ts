import { getLastOccurrence, getNextOccurrence } from '../occurrences';

test.each([
  ['daily', '2027-01-14T06:29', '2027-01-13T06:30', '2027-01-14T06:30'],
  ['daily', '2027-01-14T06:30', '2027-01-14T06:30', '2027-01-15T06:30'],
  ['daily', '2027-01-11T09:00', '2027-01-12T06:30', '2027-01-12T06:30'],
  ['weekly', '2027-01-25T09:00', '2027-01-19T06:30', '2027-01-26T06:30'],
  [null, '2027-01-25T09:00', '2027-01-12T06:30', '2027-01-12T06:30'],
] as const)(
  'repeat %s from 2027-01-12T06:30 at %s has last %s and next %s',
  (repeat, now, last, next) => {
    const trigger = { fireAt: '2027-01-12T06:30', repeat };
    expect(getLastOccurrence(trigger, now)).toBe(last);
    expect(getNextOccurrence(trigger, now)).toBe(next);
  },
);
