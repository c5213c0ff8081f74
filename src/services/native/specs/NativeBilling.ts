import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** One way for this user to buy a product. */
export type StoreOffer = {
  /** The localized price after any introductory period. */
  price: string;
  /** Selects a Google Play subscription offer; null for every other offer. */
  token: string | null;
  /** The free trial as an ISO 8601 duration, such as P1W. */
  trialPeriod: string | null;
};

export interface Spec extends TurboModule {
  /** Resolves an empty list when the store does not sell `productId`. */
  getOffers: (
    productId: string,
    isSubscription: boolean,
  ) => Promise<StoreOffer[]>;
  /** Omits pending, suspended, expired and refunded purchases. */
  getOwnedProductIds: () => Promise<string[]>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
  /** `offerToken` comes from the latest `getOffers` call for `productId`. */
  purchase: (
    productId: string,
    offerToken: string | null,
  ) => Promise<'cancelled' | 'pending' | 'purchased'>;
  /** May ask the user to sign in to the store. */
  syncPurchases: () => Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing');
