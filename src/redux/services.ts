import { weakMapMemoize } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import type { PlatformServices } from '../platform';
import { ApiClient } from '../services/api/ApiClient';
import { AccountSync } from '../services/sync/AccountSync';
import { connectionChanged } from '../services/sync/connectionSlice';
import { configureLocale } from '../text/locale';
import { applyAppState } from './lock';
import { checkNotificationPermission } from './notificationPermission';
import { NotificationSync } from './NotificationSync';
import { loadPreferences } from './preferences';
import { endSession, restoreSession } from './session';
import { createStore, type AppStore, type ThunkServices } from './store';

export class Services implements ThunkServices {
  readonly platform: PlatformServices;
  readonly store: AppStore;
  readonly api: ApiClient;
  readonly accountSync: AccountSync;
  /** Resolves once the preferences, the session and its cache are loaded. */
  readonly ready: Promise<void>;

  constructor(platform: PlatformServices) {
    configureLocale(platform.device);
    this.platform = platform;
    this.store = createStore(this);
    const { dispatch } = this.store;
    // After a 401 the cache of an existing account stays, so that its queued writes are sent at its next sign-in.
    this.api = new ApiClient(platform.apiUrl, platform.imageStore, errorCode =>
      dispatch(endSession({ deletesCache: errorCode === 'account_deleted' })),
    );
    this.accountSync = new AccountSync(this.store, this.api, platform.storage);
    platform.network.addConnectivityListener(isOnline =>
      dispatch(connectionChanged({ isOnline })),
    );
    dispatch(applyAppState(AppState.currentState));
    AppState.addEventListener('change', status =>
      dispatch(applyAppState(status)),
    );
    this.ready = Promise.all([
      dispatch(loadPreferences()),
      dispatch(checkNotificationPermission()),
    ]).then(() => dispatch(restoreSession()));
    new NotificationSync(this).start();
  }
}

/** Returns the one instance per process, which the user interface and background tasks share. */
export const getServices = weakMapMemoize(
  (platform: PlatformServices) => new Services(platform),
);
