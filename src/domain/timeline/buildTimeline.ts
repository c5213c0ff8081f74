import { findFirstFutureIndex } from '../events/upcoming';
import type { EventRecord } from '../records/event';
import type { Payment } from '../records/payment';
import type { ServiceEntry } from '../records/serviceEntry';
import { getMonth, type LocalMonth } from '../time/localDate';
import type { LocalDateTime } from '../time/localDateTime';
import type { TimelineRecords } from './filterRecords';

const UNFOLDED_UPCOMING_COUNT = 3;

export interface MonthHeader {
  hours: number;
  month: LocalMonth;
  paidCents: number;
  type: 'monthHeader';
}

interface UpcomingHeader {
  /** How many upcoming events lie beyond the nearest three. */
  foldableCount: number;
  type: 'upcomingHeader';
}

export type RecordItem =
  | { record: EventRecord; type: 'event' }
  | { record: Payment; type: 'payment' }
  | { record: ServiceEntry; type: 'serviceEntry' };

export type TimelineItem = MonthHeader | RecordItem | UpcomingHeader;

/** Cancelled events do not count, so that they cannot fold a scheduled one away. */
function countUnfoldedEvents(events: readonly EventRecord[]): number {
  const lastShownEvent = events
    .filter(({ status }) => status === 'scheduled')
    .slice(0, UNFOLDED_UPCOMING_COUNT)
    .pop();
  const scheduledEnd = lastShownEvent ? events.indexOf(lastShownEvent) + 1 : 0;
  return Math.max(scheduledEnd, UNFOLDED_UPCOMING_COUNT);
}

function buildUpcomingItems(
  events: readonly EventRecord[],
  isUnfolded: boolean,
): TimelineItem[] {
  if (events.length === 0) {
    return [];
  }
  const unfoldedCount = countUnfoldedEvents(events);
  const shownEvents = isUnfolded ? events : events.slice(0, unfoldedCount);
  return [
    {
      foldableCount: Math.max(0, events.length - unfoldedCount),
      type: 'upcomingHeader',
    },
    ...shownEvents
      .map((record): RecordItem => ({ record, type: 'event' }))
      .reverse(),
  ];
}

/**
 * Latest first: upcoming events, then each month under a header with its totals.
 * The three lists are already sorted, so this merges them from their ends.
 */
export function buildTimeline(
  { events, payments, serviceEntries }: TimelineRecords,
  now: LocalDateTime,
  isUnfolded: boolean,
): TimelineItem[] {
  const firstFutureIndex = findFirstFutureIndex(events, now);
  const items = buildUpcomingItems(events.slice(firstFutureIndex), isUnfolded);
  let header: MonthHeader | undefined;

  function startMonth(date: string): MonthHeader {
    if (header === undefined || date < header.month) {
      header = {
        hours: 0,
        month: getMonth(date),
        paidCents: 0,
        type: 'monthHeader',
      };
      items.push(header);
    }
    return header;
  }

  let eventIndex = firstFutureIndex - 1;
  let entryIndex = serviceEntries.length - 1;
  let paymentIndex = payments.length - 1;
  while (eventIndex >= 0 || entryIndex >= 0 || paymentIndex >= 0) {
    const event = events[eventIndex];
    const entry = serviceEntries[entryIndex];
    const payment = payments[paymentIndex];
    const entryDate = entry?.date ?? '';
    const paymentDate = payment?.date ?? '';
    if (event && event.startsAt > entryDate && event.startsAt > paymentDate) {
      startMonth(event.startsAt);
      items.push({ record: event, type: 'event' });
      eventIndex -= 1;
    } else if (entry && entryDate >= paymentDate) {
      startMonth(entryDate).hours += entry.hours;
      items.push({ record: entry, type: 'serviceEntry' });
      entryIndex -= 1;
    } else if (payment) {
      startMonth(paymentDate).paidCents += payment.amountCents;
      items.push({ record: payment, type: 'payment' });
      paymentIndex -= 1;
    }
  }
  return items;
}
