import type { NotificationPermission } from '@/platform/notifications';
import { Services } from '@/app/services';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { MemoryNotificationCenter } from './MemoryNotificationCenter';
import { MemoryStorage } from './MemoryStorage';
import { createTestPlatform } from './platform';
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
    this.services = new Services(
      createTestPlatform({
        clock: { now: () => this.now },
        notificationCenter: this.center,
        notificationPermissions: {
          checkPermission: async () => this.permission,
        },
        storage: this.storage,
      }),
    );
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
