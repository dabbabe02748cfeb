import { endpoints } from '@hemlore/contract';
import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './platformServices';

export function createNetInfoMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo probes a Google address by default, starting with its first subscriber.
  NetInfo.configure({
    reachabilityUrl: apiUrl + endpoints.getHealth.path,
    reachabilityTest: async (response) => response.ok,
  });
  return { subscribe: (listener) => NetInfo.addEventListener(listener) };
}
