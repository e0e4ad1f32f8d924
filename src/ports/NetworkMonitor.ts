// Connectivity, for the destination search.

export interface NetworkMonitor {
  /** False only when the phone reports no connection. Sends no request of its own. */
  isOnline(): Promise<boolean>;
}
