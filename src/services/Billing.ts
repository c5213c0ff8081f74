import type { Entitlement } from '@/domain/records/settings';

export type ProductId = 'annual' | 'lifetime';

export interface Product {
  id: ProductId;
  price: string;
  /** null when there is no trial or this user is not eligible */
  trialDays: number | null;
}

export type PurchaseResult = 'cancelled' | 'pending' | 'purchased';

/** Every promise rejects when the store is unreachable or refuses. */
export interface Billing {
  getEntitlement: () => Promise<Entitlement>;
  /** The store's subscription page. */
  getManagementUrl: () => string;
  getProducts: () => Promise<Product[]>;
  /** The terms of use that apply to a purchase in this store. */
  getTermsUrl: () => string;
  /** Stays pending while the store's purchase sheet is open. */
  purchase: (productId: ProductId) => Promise<PurchaseResult>;
  /** May show the store's sign-in sheet, and rejects if the user cancels it. */
  restore: () => Promise<Entitlement>;
  /** Calls `listener` when the store reports a change. */
  subscribe: (listener: () => void) => () => void;
}
