import { isUnanswered, UNANSWERED_LABEL } from '../../events/unanswered';
import { formatFullDate } from '../../format/dates';
import { formatAmount, formatNumber } from '../../format/numbers';
import { formatTime } from '../../format/times';
import { sumHours } from '../../progress/hours';
import { sumPayments } from '../../progress/payments';
import { CALL_OUTCOME_LABELS, type ColorCall } from '../../records/call';
import {
  EVENT_KIND_LABELS,
  getStatusLabel,
  type EventRecord,
} from '../../records/event';
import { PAYMENT_CATEGORY_LABELS, type Payment } from '../../records/payment';
import type { ServiceEntry } from '../../records/serviceEntry';
import { getDate, getTime } from '../../time/localDateTime';
import type { Column, TableRow, TableSection } from '../document';
import type { SummaryInput } from '../entries';
import { formatBackfillDate } from './backfill';

const DATE_COLUMN: Column = { heading: 'Date', width: 126 };
const BACKFILL_COLUMN: Column = { heading: 'Entered later', width: 104 };

/** Adds the entry count, with `total` in the last column. */
function appendTotalRow(rows: TableRow[], total = ''): TableRow[] {
  const [firstRow] = rows;
  if (!firstRow) {
    return rows;
  }
  const label = `${formatNumber(rows.length)} ${rows.length === 1 ? 'entry' : 'entries'}`;
  const emptyCells = firstRow.cells.slice(2).map(() => '');
  return [...rows, { cells: [label, ...emptyCells, total], isTotal: true }];
}

/** A not-called day is listed only when its note is printed. */
export function buildCallSection(
  calls: readonly ColorCall[],
  { clock, includesNotes }: SummaryInput,
): TableSection {
  const listedCalls = calls.filter(
    ({ note, outcome }) =>
      outcome !== 'notCalled' || (includesNotes && note !== null),
  );
  return {
    columns: [
      DATE_COLUMN,
      { heading: 'Time of call', width: 140 },
      { heading: 'Outcome', width: 350 },
      BACKFILL_COLUMN,
    ],
    description: listedCalls.some(({ outcome }) => outcome === 'notCalled')
      ? 'Also lists each not called day that has a note.'
      : undefined,
    rows: appendTotalRow(
      listedCalls.map(({ calledAt, createdAt, date, note, outcome }) => ({
        cells: [
          formatFullDate(date),
          calledAt === null ? '' : formatTime(calledAt, clock.uses24HourClock),
          CALL_OUTCOME_LABELS[outcome],
          formatBackfillDate(date, createdAt),
        ],
        note: includesNotes ? note : null,
      })),
    ),
    title: 'Tested, missed and excused days',
  };
}

/** Names the kind in the one section that mixes kinds. */
function formatEventTitle({ kind, title }: EventRecord): string {
  const kindLabel = EVENT_KIND_LABELS[kind];
  const isKindKnown =
    kind === 'officerMeeting' || kind === 'courtDate' || title === kindLabel;
  return isKindKnown ? title : `${kindLabel}: ${title}`;
}

export function buildEventSection(
  title: string,
  events: readonly EventRecord[],
  { clock, includesNotes, range }: SummaryInput,
): TableSection {
  const laterCount = events.filter(
    ({ startsAt }) => getDate(startsAt) > range.to,
  ).length;
  return {
    columns: [
      DATE_COLUMN,
      { heading: 'Time', width: 76 },
      { heading: 'Title and location', width: 318 },
      { heading: 'Status', width: 96 },
      BACKFILL_COLUMN,
    ],
    description:
      laterCount > 0
        ? `Includes ${formatNumber(laterCount)} upcoming, after the date range.`
        : undefined,
    rows: appendTotalRow(
      events.map((event) => ({
        cells: [
          formatFullDate(getDate(event.startsAt)),
          formatTime(getTime(event.startsAt), clock.uses24HourClock),
          [formatEventTitle(event), event.location].filter(Boolean).join('\n'),
          isUnanswered(event, clock.now)
            ? UNANSWERED_LABEL
            : getStatusLabel(event.status, event.kind),
          formatBackfillDate(getDate(event.startsAt), event.createdAt),
        ],
        note: includesNotes ? event.notes : null,
      })),
    ),
    title,
  };
}

export function buildServiceSection(
  entries: readonly ServiceEntry[],
  { includesNotes }: SummaryInput,
): TableSection {
  return {
    columns: [
      DATE_COLUMN,
      { heading: 'Organization', width: 370 },
      BACKFILL_COLUMN,
      { heading: 'Hours', isNumeric: true, width: 120 },
    ],
    rows: appendTotalRow(
      entries.map(({ createdAt, date, hours, notes, organization }) => ({
        cells: [
          formatFullDate(date),
          organization ?? '',
          formatBackfillDate(date, createdAt),
          hours.toFixed(2),
        ],
        note: includesNotes ? notes : null,
      })),
      sumHours(entries).toFixed(2),
    ),
    title: 'Service hours',
  };
}

export function buildPaymentSection(
  payments: readonly Payment[],
  { includesNotes }: SummaryInput,
): TableSection {
  return {
    columns: [
      DATE_COLUMN,
      { heading: 'Category', width: 120 },
      { heading: 'Reference', width: 250 },
      BACKFILL_COLUMN,
      { heading: 'Amount', isNumeric: true, width: 120 },
    ],
    rows: appendTotalRow(
      payments.map((payment) => ({
        cells: [
          formatFullDate(payment.date),
          PAYMENT_CATEGORY_LABELS[payment.category],
          payment.reference ?? '',
          formatBackfillDate(payment.date, payment.createdAt),
          formatAmount(payment.amountCents),
        ],
        note: includesNotes ? payment.notes : null,
      })),
      formatAmount(sumPayments(payments)),
    ),
    title: 'Payments',
  };
}
