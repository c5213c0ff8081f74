export type NetworkMonitor = object;
