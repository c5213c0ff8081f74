import type { LocalDateTime } from './localDateTime';

/** One reading of the device's clock and its settings. */
export interface Clock {
  now: LocalDateTime;
  /** An IANA zone name. */
  timeZone: string;
  uses24HourClock: boolean;
}
