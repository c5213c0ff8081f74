import type { EventRecord } from '../records/event';
import {
  REMINDER_OFFSETS,
  type ReminderOffset,
  type Settings,
} from '../records/settings';
import {
  createDateTime,
  getDate,
  type LocalDateTime,
} from '../time/localDateTime';
import { shiftByDays } from './occurrences';

export type EventTiming = Pick<
  EventRecord,
  'frequency' | 'kind' | 'startsAt' | 'status'
>;

export interface EventTrigger {
  fireAt: LocalDateTime;
  offset: ReminderOffset;
}

type OffsetSettings = Pick<Settings, 'morningTime' | 'offsets'>;

/** Null when `offset` does not apply to `event`. */
function getFireTime(
  { frequency, kind, startsAt }: EventTiming,
  offset: ReminderOffset,
  { morningTime, offsets }: OffsetSettings,
): LocalDateTime | null {
  switch (offset) {
    case '1d':
      return shiftByDays(startsAt, -1);
    case '3d':
    case '7d':
      // These would fire around the previous occurrence of a weekly series.
      return frequency === 'weekly' && kind !== 'courtDate'
        ? null
        : shiftByDays(startsAt, offset === '7d' ? -7 : -3);
    case 'atTime':
      return startsAt;
    case 'morning': {
      const fireAt = createDateTime(getDate(startsAt), morningTime);
      const isDuplicate = fireAt === startsAt && offsets.includes('atTime');
      return fireAt > startsAt || isDuplicate ? null : fireAt;
    }
  }
}

/** The reminder times of `event` that are after `now`, earliest first. */
export function getEventTriggers(
  event: EventTiming,
  settings: OffsetSettings,
  now: LocalDateTime,
): EventTrigger[] {
  const triggers: EventTrigger[] = [];
  for (const offset of REMINDER_OFFSETS) {
    const fireAt =
      event.status === 'scheduled' && settings.offsets.includes(offset)
        ? getFireTime(event, offset, settings)
        : null;
    if (fireAt !== null && fireAt > now) {
      triggers.push({ fireAt, offset });
    }
  }
  return triggers;
}
