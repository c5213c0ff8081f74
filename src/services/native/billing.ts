import { Duration } from 'luxon';
import { Platform } from 'react-native';

import type { Entitlement } from '@/domain/records/settings';
import type { Billing, Product, ProductId } from '@/services/Billing';
import { withStoreTimeout } from '@/services/storeTimeout';

import NativeBilling, { type StoreOffer } from './specs/NativeBilling';

const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  annual: 'daykeep.pro.annual',
  lifetime: 'daykeep.pro.lifetime',
};
const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_MANAGEMENT_URL = `https://play.google.com/store/account/subscriptions?sku=${STORE_PRODUCT_IDS.annual}&package=com.daykeep.app`;
const APP_STORE_TERMS_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';
const GOOGLE_PLAY_TERMS_URL = 'https://play.google.com/about/play-terms/';

/** Prefers a free trial. The paywall and the purchase use the same offer. */
async function selectOffer(productId: ProductId): Promise<StoreOffer> {
  const storeProductId = STORE_PRODUCT_IDS[productId];
  const offers = await NativeBilling.getOffers(
    storeProductId,
    productId === 'annual',
  );
  const offer = offers.find(({ trialPeriod }) => trialPeriod) ?? offers[0];
  if (!offer) {
    throw new Error(`The store returned no offer for ${storeProductId}`);
  }
  return offer;
}

async function getProduct(productId: ProductId): Promise<Product> {
  const { price, trialPeriod } = await selectOffer(productId);
  return {
    id: productId,
    price,
    trialDays: trialPeriod ? Duration.fromISO(trialPeriod).as('days') : null,
  };
}

async function getEntitlement(): Promise<Entitlement> {
  const ownedIds = await NativeBilling.getOwnedProductIds();
  if (ownedIds.includes(STORE_PRODUCT_IDS.lifetime)) {
    return 'lifetime';
  }
  return ownedIds.includes(STORE_PRODUCT_IDS.annual) ? 'annual' : 'none';
}

export function createNativeBilling(): Billing {
  return {
    getEntitlement,
    getManagementUrl: () =>
      Platform.OS === 'ios'
        ? APP_STORE_MANAGEMENT_URL
        : GOOGLE_PLAY_MANAGEMENT_URL,
    getProducts: () =>
      Promise.all([getProduct('annual'), getProduct('lifetime')]),
    getTermsUrl: () =>
      Platform.OS === 'ios' ? APP_STORE_TERMS_URL : GOOGLE_PLAY_TERMS_URL,
    purchase: async (productId) => {
      // The offer query has a timeout; the purchase sheet has none.
      const { token } = await withStoreTimeout(selectOffer(productId));
      return NativeBilling.purchase(STORE_PRODUCT_IDS[productId], token);
    },
    restore: async () => {
      await NativeBilling.syncPurchases();
      return getEntitlement();
    },
    subscribe: (listener) => {
      const subscription = NativeBilling.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
