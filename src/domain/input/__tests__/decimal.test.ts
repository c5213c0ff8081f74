import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../../test/propertyOptions';
import { formatDollars } from '../../format/numbers';
import { parseAmount, parseHoursWorked, parseRequiredHours } from '../decimal';

describe('parseAmount', () => {
  test.each([
    ['12.50', 1250],
    ['12,50', 1250],
    ['12.5', 1250],
    ['$12.50', 1250],
    [' $ 12.50 ', 1250],
    ['12.50$', 1250],
    ['１２．５０', 1250],
    ['12', 1200],
    ['12.', 1200],
    ['.5', 50],
    ['19.99', 1999],
    ['1,250', 125_000],
    ['1,250.00', 125_000],
    ['1.250,00', 125_000],
    ['99,999,999.99', 9_999_999_999],
  ])('parses %j as %d cents', (text, cents) => {
    expect(parseAmount(text)).toEqual({ isValid: true, value: cents });
  });

  test.each([
    ['', 'Enter an amount.'],
    ['0', 'Enter an amount above $0.'],
    ['-5', 'Leave out the minus sign.'],
    ['−5', 'Leave out the minus sign.'],
    ['1.250', 'Use up to 2 decimal places, like 12.50.'],
    ['0,250', 'Use up to 2 decimal places, like 12.50.'],
    ['12 50', 'Leave out spaces. Write it like 12.50.'],
    ['1e3', 'Use numbers, like 12.50.'],
    ['.', 'Use numbers, like 12.50.'],
    ['100,000,000', 'The most you can enter is $99,999,999.99.'],
  ])('rejects %j with its cause', (text, error) => {
    expect(parseAmount(text)).toEqual({ error, isValid: false });
  });

  test('round-trips every storable amount', () => {
    fc.assert(
      fc.property(fc.integer({ max: 9_999_999_999, min: 1 }), (cents) => {
        expect(parseAmount(formatDollars(cents))).toEqual({
          isValid: true,
          value: cents,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseHoursWorked', () => {
  test.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    ['2.50', 2.5],
    ['2:30', 2.5],
    ['2.5 hrs', 2.5],
    ['.25', 0.25],
    ['24', 24],
  ])('parses %j as %d hours', (text, hours) => {
    expect(parseHoursWorked(text)).toEqual({ isValid: true, value: hours });
  });

  test.each([
    ['0', 'Enter at least 0.25 hours.'],
    ['1.1', 'Use quarter hours, like 1.25, 1.5 or 1.75.'],
    ['24.25', 'One entry can hold up to 24 hours.'],
  ])('rejects %j with its cause', (text, error) => {
    expect(parseHoursWorked(text)).toEqual({ error, isValid: false });
  });
});

describe('parseRequiredHours', () => {
  test.each([
    ['100', 100],
    ['37.5', 37.5],
    ['1,000', 1000],
  ])('parses %j as %d hours', (text, hours) => {
    expect(parseRequiredHours(text)).toEqual({ isValid: true, value: hours });
  });

  test.each([
    ['0', 'Enter more than 0 hours, or leave this empty.'],
    ['10,001', 'The most you can enter is 10,000 hours.'],
  ])('rejects %j with its cause', (text, error) => {
    expect(parseRequiredHours(text)).toEqual({ error, isValid: false });
  });
});
