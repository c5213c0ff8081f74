export class FakeAuthenticator {
  readonly name = 'Authenticator';
}
