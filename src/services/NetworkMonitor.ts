/** The operating system's connection state. Reading it sends no request. */
export interface NetworkMonitor {
  isOnline: () => Promise<boolean>;
  /** Calls `listener` each time the device goes from offline to online. */
  subscribeToReconnect: (listener: () => void) => () => void;
}
