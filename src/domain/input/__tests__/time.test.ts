import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../../test/propertyOptions';
import { createTime } from '../../time/localDateTime';
import { parseTime, toTimeInput } from '../time';

describe('parseTime in 12-hour mode', () => {
  test.each([
    ['9:30', 'AM', '09:30'],
    ['930', 'AM', '09:30'],
    ['09:30', 'AM', '09:30'],
    ['9.30', 'PM', '21:30'],
    ['9', 'PM', '21:00'],
    ['10', 'AM', '10:00'],
    ['1030', 'AM', '10:30'],
    ['12:00', 'AM', '00:00'],
    ['12:00', 'PM', '12:00'],
    ['14:00', null, '14:00'],
    ['14:00', 'AM', '14:00'],
    ['2pm', 'AM', '14:00'],
    ['2:00\u202FP.M.', null, '14:00'],
    ['Noon', null, '12:00'],
  ])('parses %j with switch %s as %s', (text, meridiem, time) => {
    expect(parseTime({ meridiem, text }, false)).toEqual({
      isValid: true,
      value: time,
    });
  });

  test.each([
    ['25:00', 'There is no hour 25.'],
    ['9:75', 'Minutes go from 00 to 59.'],
    ['2:00', 'Choose AM or PM.'],
    ['9:3', 'Write the time like 9:30.'],
    ['14:00 am', 'Hour 14 is not in the AM.'],
  ])('rejects %j with its cause', (text, error) => {
    expect(parseTime({ meridiem: null, text }, false)).toEqual({
      error,
      isValid: false,
    });
  });
});

describe('parseTime in 24-hour mode', () => {
  test.each([
    ['14:00', '14:00'],
    ['2:00', '02:00'],
    ['2:00 pm', '14:00'],
  ])('parses %j as %s', (text, time) => {
    expect(parseTime({ meridiem: null, text }, true)).toEqual({
      isValid: true,
      value: time,
    });
  });
});

test('every stored time round-trips in both clock modes', () => {
  fc.assert(
    fc.property(
      fc.nat(23),
      fc.nat(59),
      fc.boolean(),
      (hour, minute, is24Hour) => {
        const time = createTime(hour, minute);
        expect(parseTime(toTimeInput(time, is24Hour), is24Hour)).toEqual({
          isValid: true,
          value: time,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
