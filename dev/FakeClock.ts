import type { LocalDateTime } from '@/domain/time/localDateTime';
import { toInstant } from '@/domain/time/timeZone';
import type { ClockService } from '@/services/ClockService';

import { Emitter } from './Emitter';

/** A clock that can be moved. It follows `readBaseTime` between moves. */
export class FakeClock implements ClockService {
  private readonly ticks = new Emitter();
  private elapsedOffset = 0;
  private settingOffset = 0;
  private is24Hour = false;

  subscribe = this.ticks.subscribe;

  constructor(
    private timeZone: string,
    private readonly readBaseTime: () => number = () => 0,
  ) {}

  getInstant = (): number => this.getMonotonicTime() + this.settingOffset;
  getMonotonicTime = (): number => this.readBaseTime() + this.elapsedOffset;
  getTimeZone = (): string => this.timeZone;
  uses24HourClock = (): boolean => this.is24Hour;

  /** Time passes. */
  advance(milliseconds: number): void {
    this.elapsedOffset += milliseconds;
    this.tick();
  }

  /** The user sets the clock, which leaves the monotonic time alone. */
  setLocalTime(dateTime: LocalDateTime): void {
    this.settingOffset +=
      toInstant(dateTime, this.timeZone) - this.getInstant();
    this.tick();
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    this.tick();
  }

  set24HourClock(is24Hour: boolean): void {
    this.is24Hour = is24Hour;
    this.tick();
  }

  tick(): void {
    this.ticks.emit();
  }
}
