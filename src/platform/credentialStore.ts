export interface Credentials {
  userId: string;
  token: string;
}

export interface CredentialStore {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}
