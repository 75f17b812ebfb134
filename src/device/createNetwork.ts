import { createStore } from 'zustand';

import type { Network } from './network';

/** Creates a `Network` whose state the caller reports through `setOnline`. */
export function createNetwork(): Network & { setOnline: (isOnline: boolean) => void } {
  const store = createStore(() => true);
  return {
    isOnline: store.getState,
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => store.setState(isOnline),
  };
}
