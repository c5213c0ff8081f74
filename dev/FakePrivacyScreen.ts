import type { PrivacyScreen } from '@/services/PrivacyScreen';

export class FakePrivacyScreen implements PrivacyScreen {
  isEnabled = false;

  setEnabled = (enabled: boolean): void => {
    this.isEnabled = enabled;
  };
}
