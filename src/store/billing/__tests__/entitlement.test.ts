import { deleteAllData } from '@/store/persistence/thunks';
import { getRuntime } from '@/store/runtime';

import { buildEvent } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import { readStoredRow } from '../../../../test/readStoredRow';
import { purchaseProduct } from '../storeRequests';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

async function advanceTime(milliseconds = 100) {
  await jest.advanceTimersByTimeAsync(milliseconds);
}

async function launchRuntime(services) {
  const { store } = getRuntime(services);
  await advanceTime();
  return store;
}

function getEntitlement(services) {
  return getRuntime(services).store.getState().settings.proEntitlement;
}

function getKeychainItem(services) {
  return services.secureStorage.items.get('proEntitlement');
}

/** The settings cache `annual`, and the store account owns nothing. */
function createExpiredServices(device = {}) {
  const services = createTestServices({ ...device, entitlement: 'annual' });
  services.billing.entitlement = 'none';
  return services;
}

describe('recheck', () => {
  test('writes the store response to the settings and the keychain on launch', async () => {
    const services = createTestServices();
    services.billing.entitlement = 'annual';

    await launchRuntime(services);

    expect(readStoredRow(services, 'settings')).toMatchObject({
      entitlementCheckedAt: '2027-01-12T06:42',
      proEntitlement: 'annual',
    });
    expect(getKeychainItem(services)).toBe('annual');
  });

  test('lowers both caches after an expiry', async () => {
    const services = createExpiredServices();
    services.secureStorage.items.set('proEntitlement', 'annual');

    await launchRuntime(services);

    expect(readStoredRow(services, 'settings').proEntitlement).toBe('none');
    expect(getKeychainItem(services)).toBe('none');
  });

  test('keeps the records after an expiry', async () => {
    const events = [buildEvent()];
    const services = createExpiredServices({ events });

    await launchRuntime(services);

    expect(getEntitlement(services)).toBe('none');
    expect(readStoredRow(services, 'events').items).toEqual(events);
  });

  test('keeps the cached entitlement while offline', async () => {
    const services = createExpiredServices();
    services.networkMonitor.setConnected(false);

    await launchRuntime(services);

    expect(getEntitlement(services)).toBe('annual');
  });

  test('keeps the cached entitlement when the query rejects', async () => {
    const services = createExpiredServices();
    services.billing.outcome = 'unavailable';

    await launchRuntime(services);

    expect(readStoredRow(services, 'settings')).toMatchObject({
      entitlementCheckedAt: null,
      proEntitlement: 'annual',
    });
  });

  test('runs on reconnect', async () => {
    const services = createExpiredServices();
    services.networkMonitor.setConnected(false);
    await launchRuntime(services);

    services.networkMonitor.setConnected(true);
    await advanceTime();

    expect(getEntitlement(services)).toBe('none');
  });

  test('runs on a return to the foreground', async () => {
    const services = createTestServices();
    await launchRuntime(services);
    services.billing.entitlement = 'lifetime';

    services.lifecycle.setState('background');
    services.lifecycle.setState('active');
    await advanceTime();

    expect(getEntitlement(services)).toBe('lifetime');
  });

  test('runs when the store reports a change', async () => {
    const services = createTestServices({ entitlement: 'lifetime' });
    await launchRuntime(services);

    services.billing.reportEntitlement('none');
    await advanceTime();

    expect(getEntitlement(services)).toBe('none');
  });

  test('applies a response that takes 60 s', async () => {
    const services = createTestServices();
    services.billing.entitlement = 'lifetime';
    services.billing.responseDelayMs = 60_000;
    await launchRuntime(services);

    await advanceTime(60_000);

    expect(getEntitlement(services)).toBe('lifetime');
  });

  test('does not block synchronize while the store is slow', async () => {
    const services = createTestServices();
    services.billing.responseDelayMs = 60_000;
    const onSynchronized = jest.fn();

    void getRuntime(services).synchronize().then(onSynchronized);
    await advanceTime();

    expect(onSynchronized).toHaveBeenCalled();
  });

  test.each([
    [
      'a purchase',
      (services) =>
        getRuntime(services).store.dispatch(purchaseProduct('lifetime')),
    ],
    [
      'a later recheck',
      (services) => services.billing.reportEntitlement('lifetime'),
    ],
  ])('discards a response that predates %s', async (_, grantLifetime) => {
    const services = createTestServices();
    services.billing.responseDelayMs = 10_000;
    await launchRuntime(services);
    services.billing.responseDelayMs = 0;

    void grantLifetime(services);
    await advanceTime(10_000);

    expect(getEntitlement(services)).toBe('lifetime');
  });
});

describe('caches', () => {
  test.each([
    ['none', 'lifetime', 'lifetime'],
    ['annual', 'lifetime', 'lifetime'],
    ['lifetime', 'annual', 'lifetime'],
    ['annual', 'none', 'annual'],
    ['none', 'corrupt', 'none'],
  ])(
    'resolves settings %s and keychain %s to %s while offline',
    async (entitlement, keychainItem, expected) => {
      const services = createTestServices({ entitlement });
      services.secureStorage.items.set('proEntitlement', keychainItem);
      services.networkMonitor.setConnected(false);

      await launchRuntime(services);

      expect(readStoredRow(services, 'settings').proEntitlement).toBe(expected);
    },
  );

  test('rechecks when the keychain read rejects', async () => {
    const services = createTestServices();
    services.secureStorage.failsReads = true;
    services.billing.entitlement = 'annual';

    await launchRuntime(services);

    expect(getEntitlement(services)).toBe('annual');
  });

  test.each(['secureStorage', 'storage'])(
    'keeps a purchase across an offline restart when %s rejects the write',
    async (storageName) => {
      const services = createTestServices();
      const store = await launchRuntime(services);
      services[storageName].failsWrites = true;
      await store.dispatch(purchaseProduct('lifetime'));

      getRuntime(services).stop();
      services.networkMonitor.setConnected(false);
      await launchRuntime(services);

      expect(getEntitlement(services)).toBe('lifetime');
    },
  );

  test('keeps a purchase in both caches after Delete all data', async () => {
    const services = createTestServices();
    const store = await launchRuntime(services);
    await store.dispatch(purchaseProduct('lifetime'));
    services.networkMonitor.setConnected(false);

    await store.dispatch(deleteAllData({ removeCalendarItems: true }));
    await advanceTime();

    expect(readStoredRow(services, 'settings').proEntitlement).toBe('lifetime');
    expect(getKeychainItem(services)).toBe('lifetime');
  });
});
