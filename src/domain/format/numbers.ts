import { padTwoDigits } from '../time/localDate';

/** "1,250" or "37.5", with at most two decimals. */
export function formatNumber(value: number): string {
  const rounded = Math.round(value * 100) / 100;
  return rounded < 1000
    ? String(rounded)
    : String(rounded).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** "1 day" or "2 days". `noun` takes a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "1,250.00" */
export function formatDollars(cents: number): string {
  return `${formatNumber(Math.floor(cents / 100))}.${padTwoDigits(cents % 100)}`;
}

/** "$1,250.00" */
export function formatAmount(cents: number): string {
  return `$${formatDollars(cents)}`;
}

/** "A", "A and B" or "A, B and C" */
export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.slice(-1).join('')}`;
}
