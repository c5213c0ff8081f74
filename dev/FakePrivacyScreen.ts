export class FakePrivacyScreen {
  readonly name = 'PrivacyScreen';
}
