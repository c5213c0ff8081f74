import fc from 'fast-check';

import {
  dateArbitrary,
  PROPERTY_OPTIONS,
} from '../../../../test/propertyOptions';
import { parseDate, parsePastDate, toDateInput } from '../date';

describe('parseDate', () => {
  test.each([
    '1/5/2027',
    '01/05/2027',
    '01052027',
    '010527',
    '1-5-27',
    '1.5.2027',
    '1–5–27',
    '2027-01-05',
    ' 1 / 5 / 2027 ',
    'Jan 5, 2027',
    'Tuesday, January 5, 2027',
    'Tue 1/5/27',
    'January 5th 2027',
  ])('parses %j as January 5, 2027', (text) => {
    expect(parseDate(text)).toEqual({ isValid: true, value: '2027-01-05' });
  });

  test('reads a two-digit year from 70 on as the 1900s', () => {
    expect(parseDate('3/1/98')).toEqual({ isValid: true, value: '1998-03-01' });
  });

  test.each([
    ['2/30/2027', 'February 2027 has days 1 to 28.'],
    ['2/29/2027', 'February 2027 has days 1 to 28.'],
    ['13/5/2027', 'Start with the month, from 1 to 12.'],
    ['122027', 'Add slashes, like 1/5/2027.'],
    ['1/5', 'Use month/day/year, like 1/5/2027.'],
    ['1/5/2207', 'Use a year from 1970 to 2099.'],
  ])('rejects %j with its cause', (text, error) => {
    expect(parseDate(text)).toEqual({ error, isValid: false });
  });

  test('round-trips every stored date', () => {
    fc.assert(
      fc.property(dateArbitrary, (date) => {
        expect(parseDate(toDateInput(date))).toEqual({
          isValid: true,
          value: date,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parsePastDate', () => {
  test('rejects a date after today', () => {
    expect(parsePastDate('1/13/2027', '2027-01-12')).toEqual({
      error: 'This date is in the future. Use today or earlier.',
      isValid: false,
    });
  });

  test('accepts the stored date after a zone change moved today before it', () => {
    expect(parsePastDate('1/13/2027', '2027-01-12', '2027-01-13')).toEqual({
      isValid: true,
      value: '2027-01-13',
    });
  });
});
