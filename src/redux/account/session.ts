import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Credentials } from '@/platform/credentialStore';
import {
  deleteConversation,
  loadConversation,
} from '@/redux/assistant/conversationStorage';
import { deleteUnqueuedImages } from '@/redux/images/images';
import { lockRestored } from './lock';
import { updatePreferences, type SignOutReason } from './preferences';
import { revokeSession } from './revocations';
import type { AppThunk } from '@/app/store';

interface SessionState {
  status: 'restoring' | 'restored' | 'failed';
  userId: string | null;
}

const initialState: SessionState = { status: 'restoring', userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restoreStarted: () => initialState,
    restoreFailed(state) {
      state.status = 'failed';
    },
    userChanged: (
      _state,
      action: PayloadAction<string | null>,
    ): SessionState => ({
      status: 'restored',
      userId: action.payload,
    }),
  },
});

const { restoreFailed, restoreStarted, userChanged } = sessionSlice.actions;

/** Never rejects: a failure sets the status to `failed` and leaves the stored data unchanged. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(restoreStarted());
    try {
      await dispatch(loadSession());
    } catch (error) {
      console.error('session restore failed', error);
      dispatch(restoreFailed());
    }
  };
}

function loadSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform, api, accountSync }) => {
    const credentials = await platform.credentialStore.readCredentials();
    dispatch(lockRestored(credentials?.lock));
    if (credentials) {
      api.token = credentials.token;
      // This throws if the storage is unreadable, before the defaults could replace the stored preferences.
      await accountSync.start(credentials.userId);
      // These end before a screen can use their data, and a failure must not prevent the start.
      await Promise.allSettled([
        // On iOS the credentials survive a reinstall, and the preferences don't.
        !getState().preferences.hasSeenIntro &&
          dispatch(updatePreferences({ hasSeenIntro: true })),
        dispatch(deleteUnqueuedImages(credentials.userId)),
        dispatch(loadConversation(credentials.userId)),
      ]);
    }
    dispatch(userChanged(credentials?.userId ?? null));
  };
}

export function startSession(
  credentials: Credentials,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    await dispatch(
      updatePreferences({ setupStep: 'notifications', signOutReason: null }),
    );
    await platform.credentialStore.writeCredentials(credentials);
    await dispatch(loadSession());
  };
}

/** Ends the session on this device only, and deletes the account's records from it. */
export function endSession({
  deletesQueue,
  reason,
}: {
  deletesQueue: boolean;
  reason?: SignOutReason;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform, api, accountSync }) => {
    const { userId } = getState().session;
    api.token = null;
    dispatch(userChanged(null));
    dispatch(lockRestored(undefined));
    await Promise.all([
      accountSync.stop({ deletesCache: true, keepsQueue: !deletesQueue }),
      dispatch(
        updatePreferences({
          signOutReason: reason ?? null,
          phoneCalendarIds: [],
          recentSearches: [],
        }),
      ),
      platform.imageStore.clearDownloadCache(),
      dispatch(deleteConversation()),
      platform.credentialStore.deleteCredentials(),
    ]);
    if (deletesQueue && userId) {
      await dispatch(deleteUnqueuedImages(userId));
    }
  };
}

/** Ends the session on this device and, as soon as it can be reached, on the server. */
export function signOut(
  options = { deletesQueue: true },
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const revocation = api.token && dispatch(revokeSession(api.token));
    await dispatch(endSession(options));
    await revocation;
  };
}

export function deleteAccount(
  address: string,
  code: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.call('post', '/account/deletion', { body: { address, code } });
    await dispatch(endSession({ deletesQueue: true }));
  };
}
