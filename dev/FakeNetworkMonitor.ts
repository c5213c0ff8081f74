export class FakeNetworkMonitor {
  readonly name = 'NetworkMonitor';
}
