import type { FakeClock } from './FakeClock';

export class FakeNotifier {
  constructor(readonly clock: FakeClock) {}
}
