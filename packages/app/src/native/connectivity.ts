import type NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../ports/device';

export function createConnectivity(netInfo: typeof NetInfo): Connectivity {
  // Left on, this asks Google whether the internet is there. With it off, only `isConnected` means anything.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return { watch: (listener) => netInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)) };
}
