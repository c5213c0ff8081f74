import {
  EVENT_KIND_LABELS,
  type EventKind,
  type EventRecord,
} from '../records/event';
import { PAYMENT_CATEGORY_LABELS, type Payment } from '../records/payment';
import type { ServiceEntry } from '../records/serviceEntry';
import { foldText } from '../search';

export type TimelineFilter = 'all' | 'payment' | 'serviceEntry' | EventKind;

/** Each list is in date order, as stored. */
export interface TimelineRecords {
  events: readonly EventRecord[];
  payments: readonly Payment[];
  serviceEntries: readonly ServiceEntry[];
}

type TimelineRecord = EventRecord | Payment | ServiceEntry;

/** Records are immutable, so each one's text is folded once, not once a keystroke. */
const searchTextCache = new WeakMap<TimelineRecord, string>();

function listSearchFields(record: TimelineRecord): (string | null)[] {
  if ('title' in record) {
    return [
      record.title,
      EVENT_KIND_LABELS[record.kind],
      record.location,
      record.notes,
    ];
  }
  return 'hours' in record
    ? [record.organization, record.notes]
    : [
        PAYMENT_CATEGORY_LABELS[record.category],
        record.reference,
        record.notes,
      ];
}

function getSearchText(record: TimelineRecord): string {
  const text =
    searchTextCache.get(record) ?? foldText(listSearchFields(record).join(' '));
  searchTextCache.set(record, text);
  return text;
}

/** Keeps the records of the filter's kind that contain every word of `query`. */
export function filterRecords(
  { events, payments, serviceEntries }: TimelineRecords,
  filter: TimelineFilter,
  query: string,
): TimelineRecords {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  const search = <Item extends TimelineRecord>(
    items: readonly Item[],
  ): readonly Item[] =>
    terms.length === 0
      ? items
      : items.filter((item) => {
          const text = getSearchText(item);
          return terms.every((term) => text.includes(term));
        });
  const isAll = filter === 'all';
  return {
    events: search(
      isAll ? events : events.filter(({ kind }) => kind === filter),
    ),
    payments: isAll || filter === 'payment' ? search(payments) : [],
    serviceEntries:
      isAll || filter === 'serviceEntry' ? search(serviceEntries) : [],
  };
}
