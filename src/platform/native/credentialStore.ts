import * as Keychain from 'react-native-keychain';
import type { CredentialStore, RevocationStore } from '../credentialStore';

const service = 'app.belfry.session';
const REVOCATION_SERVICE = 'app.belfry.revocations';

export const credentialStore: CredentialStore = {
  async readCredentials() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry
      ? { userId: entry.username, ...JSON.parse(entry.password) }
      : null;
  },
  async writeCredentials({ userId, ...secrets }) {
    // A notification's buttons need the token while the phone is locked.
    await Keychain.setGenericPassword(userId, JSON.stringify(secrets), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteCredentials() {
    await Keychain.resetGenericPassword({ service });
  },
};

export const revocationStore: RevocationStore = {
  async readTokens() {
    const entry = await Keychain.getGenericPassword({
      service: REVOCATION_SERVICE,
    });
    return entry ? JSON.parse(entry.password) : [];
  },
  async writeTokens(tokens) {
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service: REVOCATION_SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
};
