export interface NetworkMonitor {
  /** True only when the device is known to have no connection. */
  isOffline: () => Promise<boolean>;
}
