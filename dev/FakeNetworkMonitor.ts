import type { NetworkMonitor } from '@/services/NetworkMonitor';

import { Emitter } from './Emitter';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly reconnects = new Emitter();
  isConnected = true;

  subscribeToReconnect = this.reconnects.subscribe;

  isOnline = (): Promise<boolean> => Promise.resolve(this.isConnected);

  setConnected(isConnected: boolean): void {
    const isReconnect = isConnected && !this.isConnected;
    this.isConnected = isConnected;
    if (isReconnect) {
      this.reconnects.emit();
    }
  }
}
