import { weakMapMemoize } from '@reduxjs/toolkit';
import { AppState, type AppStateStatus } from 'react-native';
import { overridePhoneTimeZone } from '@/domain/time';
import type { PlatformServices } from '@/platform';
import { ApiClient } from '@/services/api/ApiClient';
import { AccountSync } from '@/redux/sync/AccountSync';
import { connectionChanged } from '@/redux/sync/connectionSlice';
import { isUnsent } from '@/redux/sync/writes';
import { configureLocale } from '@/text/locale';
import { saveConversationOnChange } from '@/redux/assistant/conversationStorage';
import { phoneTimeZoneChanged } from '@/redux/cache/cacheSlice';
import { refreshPhoneCalendars } from '@/redux/calendar/phoneCalendars';
import { applyAppState } from '@/redux/account/lock';
import { checkNotificationPermission } from '@/redux/notifications/notificationPermission';
import { NotificationSync } from '@/redux/notifications/NotificationSync';
import {
  loadPreferences,
  updatePreferences,
} from '@/redux/account/preferences';
import { retryRevocations } from '@/redux/account/revocations';
import { endSession, restoreSession } from '@/redux/account/session';
import { createStore, type AppStore, type ThunkServices } from './store';

export class Services implements ThunkServices {
  readonly platform: PlatformServices;
  readonly store: AppStore;
  readonly api: ApiClient;
  readonly accountSync: AccountSync;
  readonly notificationSync: NotificationSync;
  /** Resolves once the preferences, the session and its cache are loaded, or have failed to load. */
  ready: Promise<void>;
  private timeZone: string;

  constructor(platform: PlatformServices) {
    configureLocale(platform.device);
    this.platform = platform;
    this.timeZone = platform.device.getTimeZone();
    this.store = createStore(this);
    const { dispatch } = this.store;
    // After a 401 the queue of an existing account stays, so that it is sent at its next sign-in.
    this.api = new ApiClient(platform.apiUrl, platform.imageStore, errorCode =>
      dispatch(
        endSession(
          errorCode === 'account_deleted'
            ? { deletesQueue: true, reason: 'accountDeleted' }
            : { deletesQueue: false, reason: 'sessionEnded' },
        ),
      ),
    );
    this.accountSync = new AccountSync(
      this.store,
      this.api,
      platform.storage,
      () => this.notificationSync.prepareSync(),
    );
    platform.network.addConnectivityListener(isOnline => {
      dispatch(connectionChanged({ isOnline }));
      if (isOnline) {
        this.restoreConnections();
      }
    });
    dispatch(applyAppState(AppState.currentState));
    AppState.addEventListener('change', status =>
      this.handleAppStateChange(status),
    );
    this.ready = this.loadStoredState();
    this.notificationSync = new NotificationSync(this);
    this.notificationSync.start();
    platform.backgroundJobs.setJobHandler(() => this.runBackgroundSync());
    saveConversationOnChange(this.store, platform.storage);
  }

  /** iOS can start the process before the phone's first unlock, when the keychain and storage are unreadable. */
  retryFailedLoad(): Promise<void> {
    this.ready = this.ready.then(async () => {
      if (this.store.getState().session.status === 'failed') {
        await this.loadStoredState();
      }
    });
    return this.ready;
  }

  async scheduleQueueJob(): Promise<void> {
    if (this.store.getState().cache.mutations.some(isUnsent)) {
      await this.platform.backgroundJobs.scheduleNetworkJob();
    }
  }

  private handleAppStateChange(status: AppStateStatus): void {
    const { dispatch } = this.store;
    if (status === 'active') {
      this.refreshDeviceState();
      this.retryFailedLoad();
      this.restoreConnections();
      if (this.store.getState().phoneCalendars.status !== 'unread') {
        dispatch(refreshPhoneCalendars());
      }
    } else if (status === 'background') {
      this.scheduleQueueJob();
    }
    dispatch(applyAppState(status));
  }

  private async loadStoredState(): Promise<void> {
    const { dispatch } = this.store;
    // The app can start with the defaults of both.
    await Promise.allSettled([
      dispatch(loadPreferences()),
      dispatch(checkNotificationPermission()),
    ]);
    await dispatch(restoreSession());
  }

  private async runBackgroundSync(): Promise<void> {
    await this.retryFailedLoad();
    this.refreshDeviceState();
    await this.notificationSync.restoreTriggers();
    await this.platform.network.refreshState();
    await this.accountSync.syncNow();
    await this.notificationSync.flushUpdates();
    const { connection, session } = this.store.getState();
    if (session.userId === null) {
      return;
    }
    if (!connection.isOnline) {
      await this.platform.backgroundJobs.scheduleNetworkJob();
    } else if (connection.hasSyncFailed) {
      await this.scheduleQueueJob();
    } else {
      const lastBackgroundSyncAt = this.platform.clock.now();
      await this.store.dispatch(updatePreferences({ lastBackgroundSyncAt }));
    }
  }

  private restoreConnections(): void {
    this.api.socketChecks.forEach(checkConnection => checkConnection());
    this.store.dispatch(retryRevocations());
  }

  /** Reads again what can change while the app is in the background. */
  private refreshDeviceState(): void {
    const { device } = this.platform;
    configureLocale(device);
    if (device.getTimeZone() !== this.timeZone) {
      this.timeZone = device.getTimeZone();
      overridePhoneTimeZone(this.timeZone);
      this.store.dispatch(phoneTimeZoneChanged());
    }
  }
}

/** Returns the one instance per process, which the user interface and background tasks share. */
export const getServices = weakMapMemoize(
  (platform: PlatformServices) => new Services(platform),
);
