import {
  buildCall,
  buildEvent,
  buildPayment,
  buildServiceEntry,
} from '../../../../test/builders';
import {
  buildSummaryInput,
  type SummaryFields,
} from '../../../../test/buildSummaryInput';
import { buildSummaryDocument } from '../buildSummaryDocument';
import type { TableSection } from '../document';
import { CONTENT_WIDTH } from '../layout/metrics';

function buildTables(fields: SummaryFields) {
  return buildSummaryDocument(buildSummaryInput(fields)).sections.filter(
    (section) => 'rows' in section,
  );
}

function getTable(title: string, fields: SummaryFields) {
  return buildTables(fields).find(
    (table) => table.title === title,
  ) as TableSection;
}

function getCells(title: string, fields: SummaryFields) {
  return getTable(title, fields).rows.map(({ cells }) => cells.join('|'));
}

const payments = [
  buildPayment({ amountCents: 5000, date: '2026-12-31' }),
  buildPayment({ amountCents: 1999, date: '2027-01-01', reference: 'R-1' }),
  buildPayment({ amountCents: 125_001, category: 'fine', date: '2027-01-12' }),
];
const serviceEntries = [
  buildServiceEntry({ date: '2026-12-31', hours: 8 }),
  buildServiceEntry({ createdAt: '2027-01-11T09:00', hours: 2.5 }),
];
const owedCents = {
  courtCost: null,
  fine: null,
  restitution: 10_000,
  supervisionFee: null,
};
const notedRecords = {
  calls: [buildCall({ note: 'secret' })],
  events: [buildEvent({ notes: 'secret' })],
  payments: [buildPayment({ notes: 'secret' })],
  serviceEntries: [buildServiceEntry({ notes: 'secret' })],
};

test('the columns of every table add up to CONTENT_WIDTH', () => {
  const widths = buildTables({}).map(({ columns }) =>
    columns.reduce((total, { width }) => total + width, 0),
  );
  expect(new Set(widths)).toEqual(new Set([CONTENT_WIDTH]));
});

test('payments on both ends of the range are listed and totaled', () => {
  expect(getCells('Payments', { payments })).toEqual([
    'Fri, Jan 1, 2027|Restitution|R-1||$19.99',
    'Tue, Jan 12, 2027|Fines|||$1,250.01',
    '2 entries||||$1,270.00',
  ]);
});

test('the amount left counts payments outside the range', () => {
  expect(
    getCells('Payment totals', { payments, profile: { owedCents } }),
  ).toEqual([
    'Restitution|$19.99|$69.99|$100.00|$30.01',
    'Fines|$1,250.01|$1,250.01|Not set|–',
    'Total|$1,270.00|$1,320.00|$100.00|$30.01',
  ]);
});

test('an overpayment is stated as text with nothing left', () => {
  const { rows } = getTable('Payment totals', {
    payments: [buildPayment({ amountCents: 12_000 })],
    profile: { owedCents },
  });
  expect(rows[0]).toEqual({
    cells: ['Restitution', '$120.00', '$120.00', '$100.00', '$0.00'],
    note: 'Paid $20.00 more than the amount owed.',
  });
});

test.each([
  [100, '2.5|10.5|100|89.5', 'Left, all dates'],
  [10, '2.5|10.5|10|0.5', 'Over required, all dates'],
  [null, '2.5|10.5|Not set|–', 'Left, all dates'],
])(
  'with %s required hours the totals are %s',
  (requiredServiceHours, expectedCells, expectedHeading) => {
    const { columns, rows } = getTable('Service hour totals', {
      profile: { requiredServiceHours },
      serviceEntries,
    });
    expect(rows[0]?.cells.join('|')).toBe(expectedCells);
    expect(columns[3]?.heading).toBe(expectedHeading);
  },
);

test('a backfilled entry shows the date on which it was created', () => {
  expect(getCells('Service hours', { serviceEntries })).toEqual([
    'Sat, Jan 9, 2027|Food bank|* Jan 11, 2027|2.50',
    '1 entry|||2.50',
  ]);
});

test('a past scheduled check-in is counted apart from a future one', () => {
  const kind = 'officerMeeting';
  const events = [
    buildEvent({ kind, startsAt: '2027-01-04T09:00', status: 'attended' }),
    buildEvent({ kind, startsAt: '2027-01-05T09:00' }),
    buildEvent({ kind, startsAt: '2027-01-06T09:00' }),
    buildEvent({ kind, startsAt: '2027-01-12T09:00' }),
    buildEvent({ kind, startsAt: '2027-01-13T09:00' }),
  ];
  expect(getCells('Check-ins in the date range', { events })).toEqual([
    '1|0|0|0|1|2',
  ]);
});

test('court dates include upcoming ones but no past one outside the range', () => {
  const fields = {
    events: ['2026-12-15', '2027-01-05', '2027-03-17'].map((date) =>
      buildEvent({ createdAt: '2026-11-01T09:00', startsAt: `${date}T14:00` }),
    ),
    range: { from: '2026-12-01', to: '2026-12-31' },
  };
  expect(getCells('Court dates', fields)).toEqual([
    'Tue, Dec 15, 2026|2:00 PM|Review hearing|Not answered|',
    'Wed, Mar 17, 2027|2:00 PM|Review hearing|Scheduled|',
    '2 entries||||',
  ]);
  expect(getTable('Court dates', fields).description).toBe(
    'Includes 1 upcoming, after the date range.',
  );
});

test('an attended report deadline reads Submitted', () => {
  const event = buildEvent({
    kind: 'reportDeadline',
    startsAt: '2027-01-05T17:00',
    status: 'attended',
    title: 'Pay stub',
  });
  expect(
    getCells('Treatment, classes and reports', { events: [event] })[0],
  ).toBe('Tue, Jan 5, 2027|5:00 PM|Report deadline: Pay stub|Submitted|');
});

test('only tracked conditions are listed', () => {
  const conditions = [
    { id: '1', text: 'Keep a job', tracked: false },
    { id: '2', text: 'Call daily', tracked: true },
  ];
  expect(getCells('Tracked conditions', { conditions })).toEqual([
    '1.|Call daily',
  ]);
});

test('no note is in the document when includesNotes is false', () => {
  expect(JSON.stringify(buildTables(notedRecords))).not.toContain('secret');
});

test("includesNotes adds every note, a not-called day's too", () => {
  const tables = buildTables({ ...notedRecords, includesNotes: true });
  expect(JSON.stringify(tables).match(/secret/g)).toHaveLength(4);
});
