import type { PlatformServices } from '../platform';
import type { NotificationPermission } from '../platform/notifications';
import { Services } from '../redux/services';
import { pageReceived } from '../services/sync/cacheSlice';
import { MemoryImageStore } from './MemoryImageStore';
import { MemoryNotificationCenter } from './MemoryNotificationCenter';
import { MemoryStorage } from './MemoryStorage';
import { buildSyncPage, TEST_NOW } from './store';

/** A signed-in phone without a connection. Its storage and notifications outlive a process. */
export class TestDevice {
  readonly center = new MemoryNotificationCenter();
  permission: NotificationPermission = {
    status: 'granted',
    allowsExactAlarms: true,
  };
  services!: Services;
  private readonly storage = new MemoryStorage();
  private now = TEST_NOW;

  /** Returns without waiting for `services.ready`. */
  startProcess(): void {
    const platform: {
      [Name in keyof PlatformServices]?: Partial<PlatformServices[Name]>;
    } = {
      apiUrl: 'http://localhost',
      clock: { now: () => this.now },
      credentialStore: {
        readCredentials: async () => ({ userId: 'maya', token: 'token' }),
        deleteCredentials: async () => {},
      },
      device: { locale: 'en-GB', region: 'GB', uses24HourClock: true },
      imageStore: new MemoryImageStore(),
      network: { addConnectivityListener: listener => listener(false) },
      notificationCenter: this.center,
      notificationPermissions: { checkPermission: async () => this.permission },
      storage: this.storage,
    };
    this.services = new Services(platform as PlatformServices);
  }

  receiveRecords(records: Parameters<typeof buildSyncPage>[0]): Promise<void> {
    this.services.store.dispatch(pageReceived(buildSyncPage(records)));
    return this.flushPromises();
  }

  /** Moves the clock, and fires the triggers that are due unless `delaysTriggers` is set. */
  async setTime(
    isoInstant: string,
    { delaysTriggers = false } = {},
  ): Promise<void> {
    this.now = Date.parse(isoInstant);
    if (!delaysTriggers) {
      await this.center.fireDueTriggers(this.now);
    }
  }

  flushPromises(): Promise<void> {
    return jest.advanceTimersByTimeAsync(0);
  }
}
