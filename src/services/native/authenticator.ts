import ReactNativeBiometrics from 'react-native-biometrics';

import type { Authenticator, PromptFailure } from '../Authenticator';

// The library rejects with text only: the description of an LAError on iOS, and
// the system's message on Android. An unrecognized message is a plain failure.
const LOCKOUT_MESSAGE = /Code=-8\b|too many attempts/i;
const SYSTEM_CANCEL_MESSAGE = /Code=-[49]\b|cancell?ed/i;

function toPromptFailure(error: unknown): PromptFailure {
  const message = String(error);
  if (LOCKOUT_MESSAGE.test(message)) {
    return 'lockedOut';
  }
  return SYSTEM_CANCEL_MESSAGE.test(message) ? 'cancelled' : 'failed';
}

export function createNativeAuthenticator(): Authenticator {
  // The prompt is bound to no key, so re-enrolled biometrics invalidate nothing.
  const biometrics = new ReactNativeBiometrics({
    allowDeviceCredentials: true,
  });
  return {
    authenticate: (message) =>
      biometrics
        .simplePrompt({ promptMessage: message })
        .then(
          ({ success }) => (success ? 'success' : 'cancelled'),
          toPromptFailure,
        ),
    hasPasscode: async () => (await biometrics.isSensorAvailable()).available,
  };
}
