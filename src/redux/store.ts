import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform';
import type { ApiClient } from '../services/api/ApiClient';
import type { AccountSync } from '../services/sync/AccountSync';
import { cacheSlice } from '../services/sync/cacheSlice';
import { connectionSlice } from '../services/sync/connectionSlice';
import { assistantSlice } from './assistant';
import { exchangeRatesSlice } from './exchangeRates';
import { lockSlice } from './lock';
import { notificationPermissionSlice } from './notificationPermission';
import { pendingLinkSlice } from './pendingLink';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

export interface ThunkServices {
  platform: PlatformServices;
  api: ApiClient;
  accountSync: AccountSync;
}

const rootReducer = combineSlices(
  assistantSlice,
  cacheSlice,
  connectionSlice,
  exchangeRatesSlice,
  lockSlice,
  notificationPermissionSlice,
  pendingLinkSlice,
  preferencesSlice,
  sessionSlice,
);

export function createStore(services: ThunkServices) {
  return configureStore({
    reducer: rootReducer,
    // The development checks traverse the whole cache on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
