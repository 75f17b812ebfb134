import { useSyncExternalStore } from 'react';

import { useDevice } from './useDevice';

export function useIsOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
