import type { PlatformServices } from '@/platform';
import { MemoryImageStore } from './MemoryImageStore';
import { MemoryNotificationCenter } from './MemoryNotificationCenter';
import { MemoryPhoneCalendars } from './MemoryPhoneCalendars';
import { MemoryStorage } from './MemoryStorage';
import { TEST_USER } from './records';
import { TEST_NOW } from './store';

type PartialPlatform = {
  [Name in keyof PlatformServices]?:
    PlatformServices[Name] | Partial<PlatformServices[Name]>;
};

/** Creates what `Services` needs of a phone. By default it is signed in and has no connection. */
export function createTestPlatform(
  overrides: PartialPlatform = {},
): PlatformServices {
  let revokedTokens: string[] = [];
  const platform: PartialPlatform = {
    apiUrl: 'http://localhost',
    appearance: { setColorScheme() {} },
    backgroundJobs: { setJobHandler() {}, async scheduleNetworkJob() {} },
    clock: { now: () => TEST_NOW },
    credentialStore: {
      readCredentials: async () => ({ userId: TEST_USER.id, token: 'token' }),
      writeCredentials: async () => {},
      deleteCredentials: async () => {},
    },
    device: {
      locale: 'en-GB',
      region: 'GB',
      uses24HourClock: true,
      getTimeZone: () => 'Europe/London',
    },
    haptics: { playFeedback() {} },
    imageStore: new MemoryImageStore(),
    network: {
      addConnectivityListener: listener => listener(false),
      async refreshState() {},
    },
    notificationCenter: new MemoryNotificationCenter(),
    notificationPermissions: {
      checkPermission: async () => ({
        status: 'granted',
        allowsExactAlarms: true,
      }),
      checkRestrictions: async () => ({
        isBatteryOptimized: null,
        bypassesDoNotDisturb: null,
        allowsBackgroundSync: true,
      }),
    },
    phoneCalendars: new MemoryPhoneCalendars(),
    revocationStore: {
      readTokens: async () => revokedTokens,
      async writeTokens(tokens) {
        revokedTokens = tokens;
      },
    },
    storage: new MemoryStorage(),
    ...overrides,
  };
  return platform as PlatformServices;
}
