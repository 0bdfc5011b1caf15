export interface Network {
  /** Calls `listener` with the current state and after every change. */
  addConnectivityListener(listener: (isOnline: boolean) => void): void;
}
