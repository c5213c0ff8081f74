import {
  PAYMENT_CATEGORIES,
  type Payment,
  type PaymentCategory,
} from '../records/payment';
import type { Profile } from '../records/profile';

export interface CategoryBalance {
  category: PaymentCategory;
  /** 0 without an amount owed. */
  leftCents: number;
  /** 0 without an amount owed. */
  overpaidCents: number;
  owedCents: number | null;
  paidCents: number;
}

export function sumPayments(payments: readonly Payment[]): number {
  return payments.reduce((total, payment) => total + payment.amountCents, 0);
}

/** One balance for each category that has a payment or an amount owed. */
export function getCategoryBalances(
  payments: readonly Payment[],
  owedCentsByCategory: Profile['owedCents'],
): CategoryBalance[] {
  return PAYMENT_CATEGORIES.map((category) => {
    const owedCents = owedCentsByCategory[category];
    const paidCents = sumPayments(
      payments.filter((payment) => payment.category === category),
    );
    const differenceCents = owedCents === null ? 0 : owedCents - paidCents;
    return {
      category,
      leftCents: Math.max(0, differenceCents),
      overpaidCents: Math.max(0, -differenceCents),
      owedCents,
      paidCents,
    };
  }).filter((balance) => balance.owedCents !== null || balance.paidCents > 0);
}
