import type { CredentialStore } from '@/platform/credentialStore';

export const CREDENTIALS_KEY = 'credentials';

export const credentialStore: CredentialStore = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  writeCredentials: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
