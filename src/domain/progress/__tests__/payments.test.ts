import { buildPayment } from '../../../../test/builders';
import { EMPTY_PROFILE } from '../../records/profile';
import { getCategoryBalances } from '../payments';

const NOTHING_OWED = EMPTY_PROFILE.owedCents;

test('the amount left is the amount owed minus the payments of its category', () => {
  const payments = [
    buildPayment({ amountCents: 1999, category: 'restitution' }),
    buildPayment({ amountCents: 1, category: 'restitution' }),
    buildPayment({ amountCents: 500, category: 'fine' }),
  ];
  const [balance] = getCategoryBalances(payments, {
    ...NOTHING_OWED,
    restitution: 10_000,
  });
  expect(balance).toEqual({
    category: 'restitution',
    leftCents: 8000,
    overpaidCents: 0,
    owedCents: 10_000,
    paidCents: 2000,
  });
});

test('an overpayment leaves 0 and reports the excess', () => {
  const payments = [buildPayment({ amountCents: 12_000, category: 'fine' })];
  expect(
    getCategoryBalances(payments, { ...NOTHING_OWED, fine: 10_000 }),
  ).toMatchObject([{ leftCents: 0, overpaidCents: 2000 }]);
});

test('a category without an amount owed has only a total paid', () => {
  const payments = [buildPayment({ amountCents: 4500, category: 'fine' })];
  expect(getCategoryBalances(payments, NOTHING_OWED)).toMatchObject([
    { leftCents: 0, overpaidCents: 0, owedCents: null, paidCents: 4500 },
  ]);
});

test('an amount owed without payments is left in full', () => {
  expect(
    getCategoryBalances([], { ...NOTHING_OWED, courtCost: 30_000 }),
  ).toMatchObject([{ category: 'courtCost', leftCents: 30_000, paidCents: 0 }]);
});

test('a category without payments or an amount owed has no balance', () => {
  expect(getCategoryBalances([], NOTHING_OWED)).toEqual([]);
});
