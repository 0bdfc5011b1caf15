import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { NotificationEvent } from '@/platform/notifications';
import { DeviceNotifier } from '@/services/notifications/DeviceNotifier';
import { DeviceReporter } from './DeviceReporter';
import {
  addLocalNotices,
  buildSnoozeRefusalNotice,
  buildUnsavedNotice,
  buildUnsentNotice,
  selectHasUnsentAnswer,
  selectHasUnsentReminder,
} from './localNotices';
import {
  applyNotificationEvent,
  markDeviceNotificationRead,
  selectSnoozeRefusal,
} from './notificationEvents';
import { checkNotificationPermission } from './notificationPermission';
import {
  buildNotificationPlan,
  selectNotificationItem,
  selectPlanInputs,
} from './notificationPlan';
import type { Services } from '@/app/services';

/** iOS suspends the app 15 seconds after a notification's button, which is before a request times out. */
const ANSWER_TIMEOUT_MS = 8000;

/** Keeps the system's notifications consistent with the store, and handles their events. It needs no user interface. */
export class NotificationSync {
  private readonly services: Services;
  private readonly notifier: DeviceNotifier;
  private readonly reporter: DeviceReporter;
  private lastUpdate: Promise<void>;
  private isUpdateQueued = false;

  constructor(services: Services) {
    const { notificationCenter, storage } = services.platform;
    this.services = services;
    this.notifier = new DeviceNotifier(notificationCenter, storage);
    this.reporter = new DeviceReporter(services, this.notifier);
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
    // Loading the cache changes the inputs, and a plan built in the same task would delay Home's first frame.
    const launchEnd = this.services.ready.then(
      () => new Promise<void>(resolve => setTimeout(resolve, 0)),
    );
    let inputs: unknown[] = [];
    store.subscribe(() => {
      const previousInputs = inputs;
      const state = store.getState();
      inputs = [
        ...selectPlanInputs(state),
        selectHasUnsentAnswer(state),
        state.preferences.testReminderAt,
      ];
      if (shallowEqual(inputs, previousInputs)) {
        return;
      }
      // Android suspends the timer of `launchEnd` in the background.
      if (AppState.currentState === 'background') {
        this.requestUpdate();
      } else {
        launchEnd.then(() => this.requestUpdate());
      }
    });
  }

  /** Resolves once the notifications match the store, and the server knows of them if it is reachable. */
  async flushUpdates(): Promise<void> {
    await this.requestUpdate();
    await this.reporter.requestReport();
  }

  /** Checks the permission and schedules every trigger again, which needs no network. */
  async restoreTriggers(): Promise<void> {
    await this.services.store.dispatch(checkNotificationPermission());
    this.notifier.invalidateTriggers();
    await this.requestUpdate();
  }

  /** The server would log a queued reminder as missed unless it first learns that its trigger has fired. */
  async prepareSync(): Promise<void> {
    const report = this.reporter.requestReport();
    const { platform, store } = this.services;
    // An answer alone does not wait, because the next channel may be about to start.
    if (
      selectHasUnsentReminder(store.getState()) &&
      (await this.notifier.hasFiredSinceReport(platform.clock.now()))
    ) {
      await report;
    }
  }

  /** Resolves once the event's write is stored, and sent if the server is reachable. */
  private async handleEvent(event: NotificationEvent): Promise<void> {
    const { accountSync, platform, store } = this.services;
    await this.services.retryFailedLoad();
    const isAnswer = event.type === 'done' || event.type === 'snooze';
    if (isAnswer && store.getState().session.status === 'failed') {
      return platform.notificationCenter.displayNotification(
        buildUnsavedNotice(event.notification),
      );
    }
    const snoozeRefusal =
      event.type === 'snooze' &&
      selectSnoozeRefusal(
        store.getState(),
        event.notification,
        platform.clock.now(),
      );
    if (snoozeRefusal) {
      await platform.notificationCenter.displayNotification(
        buildSnoozeRefusalNotice(event.notification, snoozeRefusal),
      );
    } else if (event.type !== 'delivered') {
      const { id } = event.notification;
      store.dispatch(applyNotificationEvent(event));
      await platform.notificationCenter.dismissNotification(id);
      // The server's record of a trigger that fired while the app was closed arrives with this sync.
      await (event.type === 'tap'
        ? accountSync.syncNow()
        : this.sendAnswer(event));
      store.dispatch(markDeviceNotificationRead(id));
    }
    await accountSync.syncNow();
    await this.flushUpdates();
    // A process that a notification started forgets the job that an earlier process scheduled.
    await this.services.scheduleQueueJob();
  }

  /** The sync engine's retry timer stops when the system suspends the app, so a job is scheduled first. */
  private async sendAnswer(event: NotificationEvent): Promise<void> {
    const { accountSync, platform } = this.services;
    await platform.backgroundJobs.scheduleNetworkJob();
    await platform.network.refreshState();
    const sync = accountSync.syncNow();
    await waitWithTimeout(sync, ANSWER_TIMEOUT_MS);
    await this.warnIfUnsent(event);
    await sync;
  }

  private async warnIfUnsent(event: NotificationEvent): Promise<void> {
    const { platform, store } = this.services;
    const state = store.getState();
    const item = selectNotificationItem(state, event.notification);
    const canEscalate = item?.reminder.channels.some(
      channel => channel !== 'push',
    );
    if (canEscalate && selectHasUnsentAnswer(state)) {
      await platform.notificationCenter.displayNotification(
        buildUnsentNotice(event),
      );
    }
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
      const plan = buildNotificationPlan(state, platform.clock.now());
      await this.notifier.applyPlan(addLocalNotices(plan, state));
      // A slow request must not delay the next update.
      this.reporter.requestReport();
    }
  }
}

/** Resolves when `promise` settles, or after `timeoutMs`. */
function waitWithTimeout(
  promise: Promise<void>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve, resolve).finally(() => clearTimeout(timer));
  });
}
