import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../createNetwork';
import type { Network } from '../network';

export function createPhoneNetwork(): Network {
  const network = createNetwork();
  // NetInfo's reachability check polls a Google address, which a private logbook must not do.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => network.setOnline(isConnected !== false));
  return network;
}
