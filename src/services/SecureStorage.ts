export type SecureKey = 'appLockOn' | 'proEntitlement';

/**
 * The platform keychain. An item can outlive an iOS uninstall, and a read can
 * reject after an Android restore.
 */
export interface SecureStorage {
  getItem: (key: SecureKey) => Promise<string | null>;
  removeItem: (key: SecureKey) => Promise<void>;
  setItem: (key: SecureKey, value: string) => Promise<void>;
}
