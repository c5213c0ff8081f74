import fc from 'fast-check';
import { DateTime } from 'luxon';

import {
  dateArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../test/propertyOptions';
import { addDays } from '../../time/localDate';
import { getDefaultUntilDate, listOccurrenceDates } from '../recurrence';

const parseInChicago = (date) =>
  DateTime.fromISO(`${date}T18:00`, { zone: 'America/Chicago' });

test('monthly from January 31 gives February 28, then March 31', () => {
  const rule = { frequency: 'monthly', untilDate: '2027-03-31', weekdays: [] };
  expect(listOccurrenceDates('2027-01-31', rule)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('monthly from January 30 lands on the leap day', () => {
  const rule = { frequency: 'monthly', untilDate: '2028-03-01', weekdays: [] };
  expect(listOccurrenceDates('2028-01-30', rule)).toEqual([
    '2028-01-30',
    '2028-02-29',
  ]);
});

test('weekly keeps the first date when its weekday is not chosen', () => {
  const rule = {
    frequency: 'weekly',
    untilDate: '2027-01-21',
    weekdays: [1, 4],
  };
  expect(listOccurrenceDates('2027-01-12', rule)).toEqual([
    '2027-01-12',
    '2027-01-14',
    '2027-01-18',
    '2027-01-21',
  ]);
});

test('monthly dates agree with luxon across month ends and leap years', () => {
  fc.assert(
    fc.property(dateArbitrary, (firstDate) => {
      const rule = {
        frequency: 'monthly',
        untilDate: addDays(firstDate, 1500),
        weekdays: [],
      };
      const dates = listOccurrenceDates(firstDate, rule);
      expect(dates).toEqual(
        Array.from({ length: 50 }, (_, months) =>
          parseInChicago(firstDate).plus({ months }).toISODate(),
        ),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});

test('dates every 2, 3 or 4 weeks agree with luxon across DST', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.constantFrom(2, 3, 4), (firstDate, weeks) => {
      const untilDate = addDays(firstDate, weeks * 7 * 26);
      const dates = listOccurrenceDates(firstDate, {
        frequency: `every${weeks}Weeks`,
        untilDate,
        weekdays: [],
      });
      expect(dates).toEqual(
        Array.from({ length: 27 }, (_, index) =>
          parseInChicago(firstDate)
            .plus({ weeks: weeks * index })
            .toISODate(),
        ),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 50 },
  );
});

test('weekly dates are exactly the chosen weekdays in the range', () => {
  const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], {
    minLength: 1,
  });
  fc.assert(
    fc.property(dateArbitrary, weekdaysArbitrary, (firstDate, weekdays) => {
      const laterDates = Array.from({ length: 90 }, (_, index) =>
        addDays(firstDate, index + 1),
      );
      const rule = { frequency: 'weekly', untilDate: laterDates[89], weekdays };
      expect(listOccurrenceDates(firstDate, rule)).toEqual([
        firstDate,
        ...laterDates.filter((date) =>
          weekdays.includes(new Date(date).getUTCDay()),
        ),
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['2027-09-02', '2027-09-02'],
  ['2026-12-01', '2028-01-12'],
  [null, '2028-01-12'],
])('with term end %s the default until date is %s', (termEndDate, expected) => {
  expect(getDefaultUntilDate('2027-01-12', termEndDate)).toBe(expected);
});
