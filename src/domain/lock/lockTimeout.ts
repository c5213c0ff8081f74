const LOCK_TIMEOUT_MS = 60_000;

/** Network time corrections move the wall clock back by less than this. */
const CLOCK_TOLERANCE_MS = 2000;

/** One reading of both device clocks, in milliseconds. */
export interface Timestamp {
  instant: number;
  monotonicTime: number;
}

/**
 * Neither clock is enough alone: the user can set the wall clock, and the
 * monotonic clock pauses while the device sleeps.
 */
export function shouldLock(
  backgroundedAt: Timestamp,
  resumedAt: Timestamp,
): boolean {
  const wallElapsed = resumedAt.instant - backgroundedAt.instant;
  const monotonicElapsed =
    resumedAt.monotonicTime - backgroundedAt.monotonicTime;
  const isClockSetBack = wallElapsed < monotonicElapsed - CLOCK_TOLERANCE_MS;
  return (
    isClockSetBack || Math.max(wallElapsed, monotonicElapsed) >= LOCK_TIMEOUT_MS
  );
}
