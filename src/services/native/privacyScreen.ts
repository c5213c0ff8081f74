import type { PrivacyScreen } from '../PrivacyScreen';
import NativePrivacyScreen from './specs/NativePrivacyScreen';

export function createNativePrivacyScreen(): PrivacyScreen {
  return { setEnabled: (enabled) => NativePrivacyScreen.setEnabled(enabled) };
}
