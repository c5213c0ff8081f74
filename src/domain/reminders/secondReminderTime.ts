import type { Settings } from '../records/settings';
import { createTime, getHour, type LocalTime } from '../time/localDateTime';

const DEFAULT_DELAY_HOURS = 2;

/** The stored second time, or a later one if the daily time has reached it. */
export function getSecondReminderTime({
  dailyReminderTime,
  secondReminderTime,
}: Pick<Settings, 'dailyReminderTime' | 'secondReminderTime'>): LocalTime {
  if (secondReminderTime > dailyReminderTime) {
    return secondReminderTime;
  }
  const hour = getHour(dailyReminderTime) + DEFAULT_DELAY_HOURS;
  return hour < 24 ? createTime(hour, 0) : '23:59';
}
