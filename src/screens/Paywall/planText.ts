import { formatCount } from '@/domain/format/numbers';
import type { Product } from '@/services/Billing';

interface PlanText {
  caption: string;
  purchaseLabel: string;
  /** The price and renewal terms, shown under the purchase button. */
  terms: string;
  title: string;
  trialLabel?: string;
}

export function getPlanText({ id, price, trialDays }: Product): PlanText {
  if (id === 'lifetime') {
    return {
      caption: 'Pay once. Same features.',
      purchaseLabel: 'Buy lifetime',
      terms: `One payment of ${price}. It does not renew.`,
      title: 'Lifetime',
    };
  }
  const annualText = {
    caption: 'Renews yearly. Cancel any time.',
    title: 'Annual',
  };
  if (trialDays === null) {
    return {
      ...annualText,
      purchaseLabel: 'Subscribe',
      terms: `${price} a year. Renews until you cancel in the store, at least 24 hours before the year ends.`,
    };
  }
  const trialLabel = `${formatCount(trialDays, 'day')} free`;
  return {
    ...annualText,
    purchaseLabel: 'Start free trial',
    terms: `${trialLabel}, then ${price} a year. Renews until you cancel in the store, at least 24 hours before the trial or year ends.`,
    trialLabel,
  };
}
