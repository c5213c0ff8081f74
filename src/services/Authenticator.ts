export type PromptFailure = 'cancelled' | 'failed' | 'lockedOut';

export type PromptResult = 'success' | PromptFailure;

/** The system's biometric prompt, which falls back to the device passcode. */
export interface Authenticator {
  /**
   * Never rejects. The prompt makes an iOS app inactive, and its passcode
   * screen can send an Android app to background.
   */
  authenticate: (message: string) => Promise<PromptResult>;
  /** Biometrics cannot be enrolled without a passcode. */
  hasPasscode: () => Promise<boolean>;
}
