export interface StoredLock {
  failureCount: number;
}

export interface Credentials {
  userId: string;
  token: string;
  /** Present while the biometric lock is enabled. It is stored here because iOS keeps the token across a reinstall. */
  lock?: StoredLock;
}

export interface CredentialStore {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
