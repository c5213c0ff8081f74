import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createNativeSecureStorage } from '../secureStorage';

const mockItemsByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockItemsByService.get(service) ?? false,
  ),
  resetGenericPassword: async ({ service }) =>
    mockItemsByService.delete(service),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockItemsByService.set(service, { password, username });
    return { service };
  }),
}));

const storage = createNativeSecureStorage();

afterEach(() => mockItemsByService.clear());

test('returns null for a key without an item', async () => {
  expect(await storage.getItem('appLockOn')).toBeNull();
});

test('removes one key and keeps the other', async () => {
  await storage.setItem('appLockOn', 'true');
  await storage.setItem('proEntitlement', 'lifetime');

  await storage.removeItem('appLockOn');

  expect(await storage.getItem('appLockOn')).toBeNull();
  expect(await storage.getItem('proEntitlement')).toBe('lifetime');
});

test('stores an item that is readable while the device is locked', async () => {
  await storage.setItem('appLockOn', 'true');

  expect(setGenericPassword).toHaveBeenLastCalledWith('appLockOn', 'true', {
    accessible: 'AccessibleAfterFirstUnlock',
    service: 'com.daykeep.app.appLockOn',
  });
});

test('rejects when an item cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  await expect(storage.getItem('appLockOn')).rejects.toThrow('E_CRYPTO_FAILED');
});
