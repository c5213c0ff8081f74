export interface PrivacyScreen {
  /** While `enabled`, the app switcher shows none of the app's content. */
  setEnabled: (enabled: boolean) => void;
}
