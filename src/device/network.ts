export interface Network {
  /** The last known state. It is true until the system reports otherwise. */
  isOnline: () => boolean;
  /** Calls `listener` after each change, until the returned function is called. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
