import { Platform } from 'react-native';

import { createNativeBilling } from '../billing';
import NativeBilling from '../specs/NativeBilling';

jest.mock('../specs/NativeBilling', () => ({
  getOffers: jest.fn(),
  getOwnedProductIds: jest.fn(),
  onPurchasesChanged: jest.fn(),
  purchase: jest.fn(),
  syncPurchases: jest.fn(),
}));

const nativeModule = jest.mocked(NativeBilling);
const billing = createNativeBilling();
const BASE_OFFER = { price: '$19.99', token: 'base', trialPeriod: null };
const TRIAL_OFFER = { price: '$19.99', token: 'trial', trialPeriod: 'P1W' };
const LIFETIME_OFFER = { price: '$39.99', token: null, trialPeriod: null };

function setAnnualOffers(offers) {
  nativeModule.getOffers.mockImplementation(async (_, isSubscription) =>
    isSubscription ? offers : [LIFETIME_OFFER],
  );
}

function resolveAfter(delayMs, value) {
  return () => new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('getProducts', () => {
  test('returns both products with the store prices', async () => {
    setAnnualOffers([BASE_OFFER]);

    expect(await billing.getProducts()).toEqual([
      { id: 'annual', price: '$19.99', trialDays: null },
      { id: 'lifetime', price: '$39.99', trialDays: null },
    ]);
  });

  test.each([
    ['P3D', 3],
    ['P1W', 7],
    ['P1W3D', 10],
    ['P1M', 30],
  ])('converts trialPeriod %s to %i days', async (trialPeriod, trialDays) => {
    setAnnualOffers([BASE_OFFER, { ...TRIAL_OFFER, trialPeriod }]);

    const [annual] = await billing.getProducts();

    expect(annual.trialDays).toBe(trialDays);
  });

  test('rejects when the store has no offer for a product', async () => {
    setAnnualOffers([]);

    await expect(billing.getProducts()).rejects.toThrow(
      'The store returned no offer for daykeep.pro.annual',
    );
  });
});

describe('purchase', () => {
  test.each([
    ['annual', [BASE_OFFER, TRIAL_OFFER], 'daykeep.pro.annual', 'trial'],
    ['annual', [BASE_OFFER], 'daykeep.pro.annual', 'base'],
    ['lifetime', [], 'daykeep.pro.lifetime', null],
  ])(
    'passes the token of the selected offer for %s (case %#)',
    async (productId, annualOffers, storeProductId, token) => {
      setAnnualOffers(annualOffers);

      await billing.purchase(productId);

      expect(nativeModule.purchase).toHaveBeenCalledWith(storeProductId, token);
    },
  );

  test('returns a pending result unchanged', async () => {
    setAnnualOffers([BASE_OFFER]);
    nativeModule.purchase.mockResolvedValue('pending');

    expect(await billing.purchase('annual')).toBe('pending');
  });
});

describe('getEntitlement', () => {
  test.each([
    [[], 'none'],
    [['daykeep.unknown'], 'none'],
    [['daykeep.pro.annual'], 'annual'],
    [['daykeep.pro.annual', 'daykeep.pro.lifetime'], 'lifetime'],
  ])('maps owned ids %j to %s', async (ownedIds, entitlement) => {
    nativeModule.getOwnedProductIds.mockResolvedValue(ownedIds);

    expect(await billing.getEntitlement()).toBe(entitlement);
  });

  test('rejects instead of returning none when the query fails', async () => {
    nativeModule.getOwnedProductIds.mockRejectedValue(new Error('offline'));

    await expect(billing.getEntitlement()).rejects.toThrow('offline');
  });

  test('does not sync, which can prompt for a sign-in', async () => {
    nativeModule.getOwnedProductIds.mockResolvedValue([]);

    await billing.getEntitlement();

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  test('reads the entitlement after the sync completes', async () => {
    nativeModule.getOwnedProductIds.mockResolvedValue([]);
    nativeModule.syncPurchases.mockImplementation(async () => {
      await Promise.resolve();
      nativeModule.getOwnedProductIds.mockResolvedValue(['daykeep.pro.annual']);
    });

    expect(await billing.restore()).toBe('annual');
  });

  test('rejects when the sync fails', async () => {
    nativeModule.syncPurchases.mockRejectedValue(new Error('offline'));

    await expect(billing.restore()).rejects.toThrow('offline');
  });
});

describe('subscribe', () => {
  test('forwards store changes until the listener is removed', () => {
    const handlers = new Set();
    nativeModule.onPurchasesChanged.mockImplementation((handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
    const listener = jest.fn();

    const unsubscribe = billing.subscribe(listener);
    handlers.forEach((handler) => handler());
    unsubscribe();
    handlers.forEach((handler) => handler());

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('getManagementUrl', () => {
  test.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    [
      'android',
      'https://play.google.com/store/account/subscriptions?sku=daykeep.pro.annual&package=com.daykeep.app',
    ],
  ])('returns the subscription page on %s', (platform, url) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(billing.getManagementUrl()).toBe(url);
  });
});

describe('getTermsUrl', () => {
  test.each([
    [
      'ios',
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    ],
    ['android', 'https://play.google.com/about/play-terms/'],
  ])('returns the terms of use on %s', (platform, url) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(billing.getTermsUrl()).toBe(url);
  });
});

describe('the purchase timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('rejects without opening the sheet when the offer query exceeds 15 s', async () => {
    nativeModule.getOffers.mockImplementation(
      resolveAfter(15_001, [BASE_OFFER]),
    );

    const result = billing.purchase('annual').catch((error) => error.message);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toBe('The store query timed out after 15000 ms.');
    expect(nativeModule.purchase).not.toHaveBeenCalled();
  });

  test('excludes the time in the purchase sheet', async () => {
    setAnnualOffers([BASE_OFFER]);
    nativeModule.purchase.mockImplementation(
      resolveAfter(300_000, 'purchased'),
    );

    const result = billing.purchase('annual');
    await jest.advanceTimersByTimeAsync(300_000);

    expect(await result).toBe('purchased');
  });
});
