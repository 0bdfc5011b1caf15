import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { NotificationEvent } from '@/platform/notifications';
import { DeviceNotifier } from '@/services/notifications/DeviceNotifier';
import {
  applyNotificationEvent,
  markDeviceNotificationRead,
} from './notificationEvents';
import { checkNotificationPermission } from './notificationPermission';
import { buildNotificationPlan, selectPlanInputs } from './notificationPlan';
import type { Services } from '@/app/services';

/** Keeps the system's notifications consistent with the store, and handles their events. It needs no user interface. */
export class NotificationSync {
  private readonly services: Services;
  private readonly notifier: DeviceNotifier;
  private lastUpdate: Promise<void>;
  private isUpdateQueued = false;

  constructor(services: Services) {
    const { notificationCenter, storage } = services.platform;
    this.services = services;
    this.notifier = new DeviceNotifier(notificationCenter, storage);
    this.lastUpdate = services.ready;
  }

  start(): void {
    const { platform, store } = this.services;
    platform.notificationCenter.setEventHandler(event =>
      this.handleEvent(event),
    );
    AppState.addEventListener('change', async () => {
      await store.dispatch(checkNotificationPermission());
      await this.requestUpdate();
    });
    let inputs: unknown[] = [];
    store.subscribe(() => {
      const previousInputs = inputs;
      inputs = selectPlanInputs(store.getState());
      if (!shallowEqual(inputs, previousInputs)) {
        this.requestUpdate();
      }
    });
  }

  /** Resolves once the event's write is stored, and sent if the server is reachable. */
  private async handleEvent(event: NotificationEvent): Promise<void> {
    const { accountSync, platform, ready, store } = this.services;
    await ready;
    if (event.type !== 'delivered') {
      const { id } = event.notification;
      store.dispatch(applyNotificationEvent(event));
      await platform.notificationCenter.dismissNotification(id);
      // The server's record of a trigger that fired while the app was closed arrives with this sync.
      await accountSync.syncNow();
      store.dispatch(markDeviceNotificationRead(id));
    }
    await accountSync.syncNow();
    await this.requestUpdate();
  }

  /** Resolves after an update that starts after this call. */
  private requestUpdate(): Promise<void> {
    if (!this.isUpdateQueued) {
      this.isUpdateQueued = true;
      this.lastUpdate = this.lastUpdate
        .then(() => this.updateNotifications())
        .catch(error => console.error('notification update failed', error));
    }
    return this.lastUpdate;
  }

  private async updateNotifications(): Promise<void> {
    this.isUpdateQueued = false;
    const { platform, store } = this.services;
    const state = store.getState();
    if (state.session.status === 'restored' && state.session.userId === null) {
      await this.notifier.clearNotifications();
    } else if (state.cache.hasSynced) {
      await this.notifier.applyPlan(
        buildNotificationPlan(state, platform.clock.now()),
      );
    }
  }
}
