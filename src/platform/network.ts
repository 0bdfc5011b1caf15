export interface Network {
  /** Calls `listener` with the current state and after every change. */
  addConnectivityListener(listener: (isOnline: boolean) => void): void;
  /** Reads the state again, because the system reports no change to a suspended app. */
  refreshState(): Promise<void>;
}
