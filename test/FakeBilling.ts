import { entitlementSchema, type Entitlement } from '@/domain/records/settings';
import type {
  Billing,
  Product,
  ProductId,
  PurchaseResult,
} from '@/services/Billing';

import { Emitter } from '../dev/Emitter';

export const STORE_OUTCOMES = [
  'success',
  'cancelled',
  'pending',
  'unavailable',
] as const;

interface EntitlementStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
}

const STORAGE_KEY = 'fakeBilling/entitlement';

/** A store account with fixed products. */
export class FakeBilling implements Billing {
  private readonly changes = new Emitter();
  private accountEntitlement: Entitlement = 'none';
  private storage: EntitlementStorage | null = null;

  isTrialEligible = true;
  /** How a purchase ends. With `unavailable`, every request rejects. */
  outcome: (typeof STORE_OUTCOMES)[number] = 'success';
  pendingProductId: ProductId | null = null;
  /** Each response is delayed by this, as by a slow store or an open sheet. */
  responseDelayMs = 0;

  subscribe = this.changes.subscribe;

  /** What the account owns. Assigning it reports no change to the app. */
  get entitlement(): Entitlement {
    return this.accountEntitlement;
  }

  set entitlement(entitlement: Entitlement) {
    this.accountEntitlement = entitlement;
    this.storage?.setItem(STORAGE_KEY, entitlement);
  }

  /** Resolves to the entitlement at the time of the call, however late. */
  getEntitlement = async (): Promise<Entitlement> => {
    const { entitlement } = this;
    await this.waitForResponse();
    return entitlement;
  };

  getManagementUrl = (): string => 'https://store.example/subscriptions';

  getProducts = async (): Promise<Product[]> => {
    await this.waitForResponse();
    return [
      {
        id: 'annual',
        price: '$19.99',
        trialDays: this.isTrialEligible ? 7 : null,
      },
      { id: 'lifetime', price: '$39.99', trialDays: null },
    ];
  };

  getTermsUrl = (): string => 'https://store.example/terms';

  purchase = async (productId: ProductId): Promise<PurchaseResult> => {
    await this.waitForResponse();
    if (this.outcome === 'cancelled') {
      return 'cancelled';
    }
    if (this.outcome === 'pending') {
      this.pendingProductId = productId;
      return 'pending';
    }
    this.completePurchase(productId);
    return 'purchased';
  };

  restore = async (): Promise<Entitlement> => {
    await this.waitForResponse();
    return this.entitlement;
  };

  approvePendingPurchase(): void {
    if (this.pendingProductId !== null) {
      this.completePurchase(this.pendingProductId);
      this.changes.emit();
    }
  }

  /** Loads the entitlement from `storage`, and writes each change to it. */
  persistIn(storage: EntitlementStorage): void {
    this.storage = storage;
    this.entitlement = entitlementSchema
      .catch('none')
      .parse(storage.getItem(STORAGE_KEY));
  }

  /** An expiry, a refund, or a purchase on another device. */
  reportEntitlement(entitlement: Entitlement): void {
    this.entitlement = entitlement;
    this.changes.emit();
  }

  private completePurchase(productId: ProductId): void {
    this.entitlement = productId;
    this.pendingProductId = null;
    if (productId === 'annual') {
      this.isTrialEligible = false;
    }
  }

  private async waitForResponse(): Promise<void> {
    if (this.responseDelayMs > 0) {
      await new Promise<void>((resolve) =>
        setTimeout(resolve, this.responseDelayMs),
      );
    }
    if (this.outcome === 'unavailable') {
      throw new Error('The store is unavailable.');
    }
  }
}
