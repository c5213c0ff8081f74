import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecureKey, SecureStorage } from '../SecureStorage';

function getService(key: SecureKey): string {
  return `com.daykeep.app.${key}`;
}

export function createNativeSecureStorage(): SecureStorage {
  return {
    getItem: async (key) => {
      const item = await getGenericPassword({ service: getService(key) });
      return item === false ? null : item.password;
    },
    removeItem: async (key) => {
      await resetGenericPassword({ service: getService(key) });
    },
    setItem: async (key, value) => {
      // A notification action can start the app while the device is locked.
      await setGenericPassword(key, value, {
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
        service: getService(key),
      });
    },
  };
}
