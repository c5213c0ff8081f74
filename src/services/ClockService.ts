export interface ClockService {
  /** Epoch milliseconds. The user can set this clock to anything. */
  getInstant: () => number;
  /** Milliseconds that never go back, but may pause while the device sleeps. */
  getMonotonicTime: () => number;
  /** The device's current IANA zone. */
  getTimeZone: () => string;
  /** Calls `listener` at the start of each minute. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
  uses24HourClock: () => boolean;
}
