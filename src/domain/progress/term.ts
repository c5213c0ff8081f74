import { formatCount } from '../format/numbers';
import type { Profile } from '../records/profile';
import { countDaysBetween, type LocalDate } from '../time/localDate';

export interface TermProgress {
  /** 0 on and after the end date. */
  daysLeft: number;
  endDate: LocalDate;
  percent: number;
}

/** Null unless the profile has both dates. */
export function getTermProgress(
  { endDate, startDate }: Pick<Profile, 'endDate' | 'startDate'>,
  today: LocalDate,
): TermProgress | null {
  if (startDate === null || endDate === null) {
    return null;
  }
  const fraction =
    countDaysBetween(startDate, today) / countDaysBetween(startDate, endDate);
  return {
    daysLeft: Math.max(0, countDaysBetween(today, endDate)),
    endDate,
    percent: Math.round(Math.min(Math.max(fraction, 0), 1) * 100),
  };
}

/** Only an authority can say that supervision has ended, so 0 stays a count. */
export function formatDaysLeft({ daysLeft }: TermProgress): string {
  return `${formatCount(daysLeft, 'day')} left`;
}
