import { formatDateWithYear } from '../../format/dates';
import type { LocalDate } from '../../time/localDate';
import { getDate, type LocalDateTime } from '../../time/localDateTime';

export function isBackfilled(
  date: LocalDate,
  createdAt: LocalDateTime,
): boolean {
  return getDate(createdAt) > date;
}

/** The text of the "Entered later" column. */
export function formatBackfillDate(
  date: LocalDate,
  createdAt: LocalDateTime,
): string {
  return isBackfilled(date, createdAt)
    ? `* ${formatDateWithYear(getDate(createdAt))}`
    : '';
}
