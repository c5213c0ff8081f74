import { shouldLock } from '../lockTimeout';

test.each([
  ['stays open after 59.999 s', 59_999, 59_999, false],
  ['locks after 60 s', 60_000, 60_000, true],
  ['locks when sleep paused the monotonic clock', 3_600_000, 5000, true],
  ['locks when the wall clock is before the start', -60_000, 10_000, true],
  ['locks when the wall clock lost part of the interval', 5000, 40_000, true],
  ['stays open after a 1 s network time correction', 9000, 10_000, false],
])('%s', (_title, wallElapsed, monotonicElapsed, expected) => {
  expect(
    shouldLock(
      { instant: 1_000_000, monotonicTime: 500 },
      {
        instant: 1_000_000 + wallElapsed,
        monotonicTime: 500 + monotonicElapsed,
      },
    ),
  ).toBe(expected);
});
