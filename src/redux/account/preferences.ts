import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccentName } from '@/theme/colors';
import type { AppThunk } from '@/app/store';

export type SetupStep = 'notifications' | 'alarms' | 'biometrics';
export type SignOutReason = 'sessionEnded' | 'accountDeleted';

/** The currency of the last expense that was entered in a space. */
export interface LastCurrency {
  currency: string;
  baseCurrency: string;
  /** Undefined if the expense had the daily rate. */
  rate?: string;
  enteredOn: string;
}

/** Settings of this device, which are not synced. */
export interface Preferences {
  colorScheme: 'system' | 'light' | 'dark';
  accentName: AccentName;
  textScale: number;
  hasSeenIntro: boolean;
  /** The step that is open after a sign-in. */
  setupStep: SetupStep | null;
  /** Why the last session ended, if the user did not end it on this device. */
  signOutReason: SignOutReason | null;
  /** The phone's zone for which the user chose not to move their reminders. */
  declinedTimeZone: string | null;
  /** Whether another of the account's phones may show notifications, as of the last device report. */
  hasOtherNotifyingDevice: boolean;
  lastBackgroundSyncAt: number | null;
  testReminderAt: number | null;
  /** The name of a filter of the Tasks screen, or a list's id. */
  taskFilter: string;
  taskOrder: 'priority' | 'dueDate';
  noteColumnCount: 1 | 2;
  /** The latest query first. */
  recentSearches: string[];
  /** The phone's calendars that the app shows. */
  phoneCalendarIds: string[];
  lastCurrenciesBySpaceId: Record<string, LastCurrency>;
}

const STORAGE_KEY = 'preferences';

const initialState: Preferences = {
  colorScheme: 'system',
  accentName: 'green',
  textScale: 1,
  hasSeenIntro: false,
  setupStep: null,
  signOutReason: null,
  declinedTimeZone: null,
  hasOtherNotifyingDevice: false,
  lastBackgroundSyncAt: null,
  testReminderAt: null,
  taskFilter: 'all',
  taskOrder: 'priority',
  noteColumnCount: 2,
  recentSearches: [],
  phoneCalendarIds: [],
  lastCurrenciesBySpaceId: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...action.payload }),
  },
});

const { preferencesChanged } = preferencesSlice.actions;

export function loadPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    for (const [, json] of await platform.storage.readEntries(STORAGE_KEY)) {
      dispatch(preferencesChanged(JSON.parse(json)));
    }
  };
}

export function updatePreferences(
  changes: Partial<Preferences>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { platform }) => {
    dispatch(preferencesChanged(changes));
    return platform.storage.writeEntries([
      [STORAGE_KEY, JSON.stringify(getState().preferences)],
    ]);
  };
}
