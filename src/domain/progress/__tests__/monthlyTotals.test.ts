import { buildPayment, buildServiceEntry } from '../../../../test/builders';
import { formatRoundedAmount, getMonthlyTotals } from '../monthlyTotals';

test('records are totaled by calendar month for the last six months', () => {
  const entries = [
    buildServiceEntry({ date: '2026-07-31', hours: 8 }),
    buildServiceEntry({ date: '2026-08-01', hours: 2.5 }),
    buildServiceEntry({ date: '2026-08-31', hours: 4 }),
  ];
  const payments = [
    buildPayment({ amountCents: 4500, date: '2026-12-31' }),
    buildPayment({ amountCents: 1999, date: '2027-01-01' }),
  ];
  expect(getMonthlyTotals(entries, payments, '2027-01')).toEqual([
    { hours: 6.5, month: '2026-08', paidCents: 0 },
    { hours: 0, month: '2026-09', paidCents: 0 },
    { hours: 0, month: '2026-10', paidCents: 0 },
    { hours: 0, month: '2026-11', paidCents: 0 },
    { hours: 0, month: '2026-12', paidCents: 4500 },
    { hours: 0, month: '2027-01', paidCents: 1999 },
  ]);
});

test.each([
  [0, '$0'],
  [16_549, '$165'],
  [99_950, '$1k'],
  [125_000, '$1.3k'],
  [12_500_000, '$125k'],
  [99_950_000, '$1M'],
  [9_999_999_999, '$100M'],
])('%i cents is rounded to %s', (cents, expected) => {
  expect(formatRoundedAmount(cents)).toBe(expected);
});
