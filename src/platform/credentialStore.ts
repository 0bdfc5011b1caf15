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

/** Holds the tokens of signed-out sessions until the server has revoked them. */
export interface RevocationStore {
  readTokens(): Promise<string[]>;
  writeTokens(tokens: string[]): Promise<void>;
}
