import { Info } from 'luxon';

import { MILLISECONDS_PER_DAY } from './localDate';
import {
  fromWallClockMinutes,
  MILLISECONDS_PER_MINUTE,
  toWallClockMinutes,
  type LocalDateTime,
} from './localDateTime';

// These conversions call Intl and are slow. Keep them out of loops over records.

function getOffsetMilliseconds(instant: number, timeZone: string): number {
  return Info.normalizeZone(timeZone).offset(instant) * MILLISECONDS_PER_MINUTE;
}

/** `instant` is in epoch milliseconds and `timeZone` is an IANA name. */
export function toLocalDateTime(
  instant: number,
  timeZone: string,
): LocalDateTime {
  const wallClock = instant + getOffsetMilliseconds(instant, timeZone);
  return fromWallClockMinutes(Math.floor(wallClock / MILLISECONDS_PER_MINUTE));
}

/**
 * Returns epoch milliseconds. A time in a DST gap moves forward, and a time in
 * an overlap is its first occurrence. luxon's own conversion is not used
 * because it resolves an overlap by the current season.
 */
export function toInstant(dateTime: LocalDateTime, timeZone: string): number {
  const wallClock = toWallClockMinutes(dateTime) * MILLISECONDS_PER_MINUTE;
  const applyOffsetAt = (instant: number): number =>
    wallClock - getOffsetMilliseconds(instant, timeZone);

  const withEarlierOffset = applyOffsetAt(wallClock - MILLISECONDS_PER_DAY);
  if (applyOffsetAt(withEarlierOffset) === withEarlierOffset) {
    return withEarlierOffset;
  }
  const withLaterOffset = applyOffsetAt(wallClock + MILLISECONDS_PER_DAY);
  const isInGap = applyOffsetAt(withLaterOffset) !== withLaterOffset;
  return isInGap ? withEarlierOffset : withLaterOffset;
}

/** Elapsed minutes, which differ from wall-clock minutes across DST. */
export function countMinutesBetween(
  from: LocalDateTime,
  to: LocalDateTime,
  timeZone: string,
): number {
  const milliseconds = toInstant(to, timeZone) - toInstant(from, timeZone);
  return milliseconds / MILLISECONDS_PER_MINUTE;
}
