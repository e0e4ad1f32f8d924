// NetworkMonitor on NetInfo, with its requests to a reachability host turned off.
import { configure, fetch as fetchNetworkState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../ports/NetworkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  configure({ reachabilityShouldRun: () => false });
  return { isOnline: async () => (await fetchNetworkState()).isConnected !== false };
}
