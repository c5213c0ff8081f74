import { getTimeZone } from 'react-native-localize';

import { createNativeClockService } from '../clockService';

jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(),
  uses24HourClock: jest.fn(),
}));

beforeEach(() =>
  jest.useFakeTimers({ now: Date.parse('2027-01-12T23:59:45Z') }),
);
afterEach(() => jest.useRealTimers());

test('ticks at the start of each minute', () => {
  const tickTimes = [];
  createNativeClockService().subscribe(() =>
    tickTimes.push(new Date().toISOString()),
  );
  jest.advanceTimersByTime(80_000);
  expect(tickTimes).toEqual([
    '2027-01-13T00:00:00.000Z',
    '2027-01-13T00:01:00.000Z',
  ]);
});

test('stops ticking after unsubscribing', () => {
  const listener = jest.fn();
  createNativeClockService().subscribe(listener)();
  jest.advanceTimersByTime(80_000);
  expect(listener).not.toHaveBeenCalled();
});

test('asks the platform for the zone on each call', () => {
  getTimeZone
    .mockReturnValueOnce('America/Chicago')
    .mockReturnValueOnce('America/New_York');
  const clock = createNativeClockService();
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'America/Chicago',
    'America/New_York',
  ]);
});
