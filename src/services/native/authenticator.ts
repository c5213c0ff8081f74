import type { Authenticator } from '../Authenticator';

export function createNativeAuthenticator(): Authenticator {
  return {};
}
