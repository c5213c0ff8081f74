import { formatCount, formatNumber } from '../format/numbers';
import type { ServiceEntry } from '../records/serviceEntry';

export interface HoursProgress {
  done: number;
  required: number | null;
}

export function sumHours(entries: readonly ServiceEntry[]): number {
  return entries.reduce((total, entry) => total + entry.hours, 0);
}

/** "6.5 / 100", or "6.5" when no hours are required. */
export function formatHoursProgress({ done, required }: HoursProgress): string {
  return required === null
    ? formatNumber(done)
    : `${formatNumber(done)} / ${formatNumber(required)}`;
}

/** "35.5 hours to go", or the excess. */
export function formatHoursRemainder(done: number, required: number): string {
  if (done === required) {
    return 'You have logged all your required hours';
  }
  return done < required
    ? `${formatCount(required - done, 'hour')} to go`
    : `${formatCount(done - required, 'hour')} more than required`;
}
