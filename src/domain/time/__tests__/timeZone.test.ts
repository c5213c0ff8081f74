import { countMinutesBetween, toInstant, toLocalDateTime } from '../timeZone';

const CHICAGO = 'America/Chicago';

test('toLocalDateTime keeps an evening in Los Angeles on its local date', () => {
  const instant = Date.parse('2027-01-13T05:30Z');
  expect(toLocalDateTime(instant, 'America/Los_Angeles')).toBe(
    '2027-01-12T21:30',
  );
});

test('toInstant moves a time in a DST gap forward', () => {
  const instant = toInstant('2027-03-14T02:30', CHICAGO);
  expect(toLocalDateTime(instant, CHICAGO)).toBe('2027-03-14T03:30');
});

test('toInstant resolves a DST overlap to its first occurrence', () => {
  expect(toInstant('2027-11-07T01:30', CHICAGO)).toBe(
    Date.parse('2027-11-07T06:30Z'),
  );
});

test('toInstant uses the new offset after a transition', () => {
  expect(toInstant('2027-03-14T09:00', CHICAGO)).toBe(
    Date.parse('2027-03-14T14:00Z'),
  );
});

test('countMinutesBetween leaves out the hour that DST skips', () => {
  expect(
    countMinutesBetween('2027-03-13T22:00', '2027-03-14T08:00', CHICAGO),
  ).toBe(540);
});
