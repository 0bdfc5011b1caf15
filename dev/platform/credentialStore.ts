import type {
  CredentialStore,
  RevocationStore,
} from '@/platform/credentialStore';

export const CREDENTIALS_KEY = 'credentials';
const REVOCATIONS_KEY = 'revocations';

export const credentialStore: CredentialStore = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  writeCredentials: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

export const revocationStore: RevocationStore = {
  readTokens: async () =>
    JSON.parse(localStorage.getItem(REVOCATIONS_KEY) ?? '[]'),
  writeTokens: async tokens =>
    localStorage.setItem(REVOCATIONS_KEY, JSON.stringify(tokens)),
};
