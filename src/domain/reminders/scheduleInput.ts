import type { CallsByDate, PendingTest } from '../records/call';
import type { EventRecord } from '../records/event';
import type { CallWeekdaysChange } from '../records/profile';
import type { Settings } from '../records/settings';
import type { LocalDateTime } from '../time/localDateTime';

/** Everything that the reminder schedule depends on. */
export interface ScheduleInput {
  callsByDate: CallsByDate;
  callWeekdaysChanges: readonly CallWeekdaysChange[];
  /** The most reminders that the schedule may hold. */
  capacity: number;
  events: readonly EventRecord[];
  now: LocalDateTime;
  pendingTests: readonly PendingTest[];
  settings: Settings;
  uses24HourClock: boolean;
}
