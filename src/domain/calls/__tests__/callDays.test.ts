import { changeCallWeekdays, isCallDay } from '../callDays';

const SATURDAY_BEFORE = '2027-01-09';
const SATURDAY_AFTER = '2027-01-16';
const WEEKDAYS_FROM_JANUARY_12 = changeCallWeekdays(
  [],
  '2027-01-12',
  [1, 2, 3, 4, 5],
);

test('a change applies from its effective date', () => {
  expect(isCallDay(WEEKDAYS_FROM_JANUARY_12, SATURDAY_AFTER)).toBe(false);
});

test('a change leaves earlier dates as they were', () => {
  expect(isCallDay(WEEKDAYS_FROM_JANUARY_12, SATURDAY_BEFORE)).toBe(true);
});

test('a second change on the same date replaces the first', () => {
  expect(
    changeCallWeekdays(WEEKDAYS_FROM_JANUARY_12, '2027-01-12', [1]),
  ).toEqual([{ effectiveDate: '2027-01-12', weekdays: [1] }]);
});

test('unchanged weekdays add no change', () => {
  expect(
    changeCallWeekdays(WEEKDAYS_FROM_JANUARY_12, '2027-02-01', [1, 2, 3, 4, 5]),
  ).toHaveLength(1);
});
