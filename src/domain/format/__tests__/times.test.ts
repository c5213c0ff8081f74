import { formatCountdown, formatDateTime } from '../times';

const CLOCK = {
  now: '2027-01-12T06:42',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
};

test.each([
  ['2027-01-12T06:43', 'In 1 minute'],
  ['2027-01-12T17:00', 'In 10 hours'],
  ['2027-01-13T00:05', 'Tomorrow'],
  ['2027-01-14T06:00', 'In 2 days'],
])('formatCountdown to %s is %j', (target, expected) => {
  expect(formatCountdown(target, CLOCK)).toBe(expected);
});

test('formatDateTime follows the 24-hour setting', () => {
  expect(formatDateTime('2027-01-22T14:00', '2027-01-12', true)).toBe(
    'Fri, Jan 22 · 14:00',
  );
});

test('formatDateTime names the year when it differs from today’s', () => {
  expect(formatDateTime('2028-01-21T00:00', '2027-01-12', false)).toBe(
    'Fri, Jan 21, 2028 · 12:00 AM',
  );
});
