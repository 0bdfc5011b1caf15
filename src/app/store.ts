import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { PlatformServices } from '@/platform';
import type { ApiClient } from '@/services/api/ApiClient';
import type { AccountSync } from '@/redux/sync/AccountSync';
import { cacheSlice } from '@/redux/cache/cacheSlice';
import { phoneCalendarsSlice } from '@/redux/calendar/phoneCalendars';
import { connectionSlice } from '@/redux/sync/connectionSlice';
import { mutationMiddleware } from '@/redux/sync/mutationMiddleware';
import { assistantSlice } from '@/redux/assistant/assistant';
import { messageDraftsSlice } from '@/redux/messages/drafts';
import { exchangeRatesSlice } from '@/redux/money/exchangeRates';
import { lockSlice } from '@/redux/account/lock';
import { notificationPermissionSlice } from '@/redux/notifications/notificationPermission';
import { pendingLinkSlice } from '@/redux/account/pendingLink';
import { preferencesSlice } from '@/redux/account/preferences';
import { quickAddInputSlice } from '@/redux/tasks/quickAddInput';
import { sessionSlice } from '@/redux/account/session';
import { usageSlice } from '@/redux/account/usage';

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
  messageDraftsSlice,
  notificationPermissionSlice,
  pendingLinkSlice,
  phoneCalendarsSlice,
  preferencesSlice,
  quickAddInputSlice,
  sessionSlice,
  usageSlice,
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
      }).prepend(mutationMiddleware),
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
