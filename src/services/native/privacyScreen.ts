import type { PrivacyScreen } from '../PrivacyScreen';

export function createNativePrivacyScreen(): PrivacyScreen {
  return {};
}
