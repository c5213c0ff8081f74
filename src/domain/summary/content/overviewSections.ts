import { isUnanswered, UNANSWERED_LABEL } from '../../events/unanswered';
import { formatDateWithYear } from '../../format/dates';
import { formatAmount, formatNumber } from '../../format/numbers';
import { sumHours } from '../../progress/hours';
import {
  getCategoryBalances,
  sumPayments,
  type CategoryBalance,
} from '../../progress/payments';
import { formatDaysLeft, getTermProgress } from '../../progress/term';
import { CALL_OUTCOME_LABELS, CALL_OUTCOMES } from '../../records/call';
import { getStatusLabel, type EventRecord } from '../../records/event';
import { PAYMENT_CATEGORY_LABELS, type Payment } from '../../records/payment';
import { SUPERVISION_TYPE_LABELS } from '../../records/profile';
import type { ServiceEntry } from '../../records/serviceEntry';
import { getDate } from '../../time/localDateTime';
import { formatRange } from '../dateRange';
import type { TableSection } from '../document';
import type { SummaryInput } from '../entries';
import { CONTENT_WIDTH } from '../layout/metrics';
import type { CallCalendar } from './callCalendar';

const NOT_SET = 'Not set';
const COUNTED_STATUSES = [
  'attended',
  'missed',
  'rescheduled',
  'cancelled',
  'scheduled',
] as const;

/** A table of one row, from pairs of heading and value. */
function buildFigureSection(
  title: string,
  description: string,
  figures: readonly (readonly [string, number | string])[],
): TableSection {
  const cells = figures.map(([, value]) =>
    typeof value === 'number' ? formatNumber(value) : value,
  );
  return {
    columns: figures.map(([heading]) => ({
      heading,
      width: CONTENT_WIDTH / figures.length,
    })),
    description,
    rows: [{ cells, isTotal: true }],
    title,
  };
}

export function buildProfileSection(input: SummaryInput): TableSection {
  const { profile } = input.records;
  const { endDate, startDate, type } = profile;
  const today = getDate(input.clock.now);
  const term = getTermProgress(profile, today);
  const details = [
    ['Name', profile.fullName],
    ['Case number', profile.caseNumber],
    ['Supervision', type && SUPERVISION_TYPE_LABELS[type]],
    ['Term start', startDate ? formatDateWithYear(startDate) : NOT_SET],
    ['Term end', endDate ? formatDateWithYear(endDate) : NOT_SET],
    [
      'Term progress',
      term &&
        `${term.percent}%, ${formatDaysLeft(term)} as of ${formatDateWithYear(today)}`,
    ],
    ['Date range', formatRange(input.range)],
    ['Notes', input.includesNotes ? 'Included' : 'Not included'],
  ] as const;
  return {
    columns: [
      { heading: '', width: 120 },
      { heading: '', width: 600 },
    ],
    description:
      'Entered by the person who keeps this record, and not checked by any officer, court or agency.\nAn entry marked * was entered on a later day than its date.',
    rows: details.flatMap(([label, value]) =>
      value === null ? [] : [{ cells: [label, value] }],
    ),
    title: 'About this record',
  };
}

export function buildCallOverview({ dayCounts }: CallCalendar): TableSection {
  return buildFigureSection(
    'Test line calls in the date range',
    'Not called means no test that day. Days with no entry are past call days within the term.',
    [
      ...CALL_OUTCOMES.map(
        (outcome) =>
          [CALL_OUTCOME_LABELS[outcome], dayCounts[outcome]] as const,
      ),
      ...(dayCounts.pendingTest > 0
        ? [['Test pending', dayCounts.pendingTest] as const]
        : []),
      ['Days with no entry', dayCounts.noEntry],
    ],
  );
}

export function buildCheckInOverview(
  checkIns: readonly EventRecord[],
  { clock }: SummaryInput,
): TableSection {
  const answered = checkIns.filter((event) => !isUnanswered(event, clock.now));
  return buildFigureSection(
    'Check-ins in the date range',
    `Meetings with an officer. ${UNANSWERED_LABEL} means that the time has passed and no status was entered.`,
    [
      ...COUNTED_STATUSES.map(
        (status) =>
          [
            getStatusLabel(status, 'officerMeeting'),
            answered.filter((event) => event.status === status).length,
          ] as const,
      ),
      [UNANSWERED_LABEL, checkIns.length - answered.length],
    ],
  );
}

export function buildServiceOverview(
  entriesInRange: readonly ServiceEntry[],
  { records }: SummaryInput,
): TableSection {
  const done = sumHours(records.serviceEntries);
  const required = records.profile.requiredServiceHours;
  const remainderHeading =
    required !== null && done > required ? 'Over required' : 'Left';
  return buildFigureSection(
    'Service hour totals',
    'Figures marked “all dates” include any entries outside the date range.',
    [
      ['In the date range', sumHours(entriesInRange)],
      ['Logged, all dates', done],
      ['Required', required ?? NOT_SET],
      [
        `${remainderHeading}, all dates`,
        required === null ? '–' : Math.abs(required - done),
      ],
    ],
  );
}

function formatBalanceCells(
  balances: readonly CategoryBalance[],
  paymentsInRange: readonly Payment[],
): string[] {
  const formatSum = (key: Exclude<keyof CategoryBalance, 'category'>): string =>
    formatAmount(
      balances.reduce((total, balance) => total + (balance[key] ?? 0), 0),
    );
  const hasOwedAmount = balances.some(({ owedCents }) => owedCents !== null);
  return [
    formatAmount(sumPayments(paymentsInRange)),
    formatSum('paidCents'),
    hasOwedAmount ? formatSum('owedCents') : NOT_SET,
    hasOwedAmount ? formatSum('leftCents') : '–',
  ];
}

export function buildPaymentOverview(
  paymentsInRange: readonly Payment[],
  { records }: SummaryInput,
): TableSection {
  const balances = getCategoryBalances(
    records.payments,
    records.profile.owedCents,
  );
  const rows = balances.map((balance) => ({
    cells: [
      PAYMENT_CATEGORY_LABELS[balance.category],
      ...formatBalanceCells(
        [balance],
        paymentsInRange.filter(({ category }) => category === balance.category),
      ),
    ],
    note:
      balance.overpaidCents > 0
        ? `Paid ${formatAmount(balance.overpaidCents)} more than the amount owed.`
        : null,
  }));
  const totalRow = {
    cells: ['Total', ...formatBalanceCells(balances, paymentsInRange)],
    isTotal: true,
  };
  return {
    columns: [
      { heading: 'Category', width: 120 },
      ...[
        'Paid in the date range',
        'Paid, all dates',
        'Owed',
        'Left, all dates',
      ].map((heading) => ({ heading, isNumeric: true, width: 150 })),
    ],
    description: 'Based on the entries in this record. No interest is added.',
    rows: rows.length === 0 ? [] : [...rows, totalRow],
    title: 'Payment totals',
  };
}

export function buildConditionSection({ records }: SummaryInput): TableSection {
  return {
    columns: [
      { heading: '', width: 32 },
      { heading: '', width: 688 },
    ],
    rows: records.conditions
      .filter(({ tracked }) => tracked)
      .map(({ text }, index) => ({ cells: [`${index + 1}.`, text] })),
    title: 'Tracked conditions',
  };
}
