import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Credentials } from '@/platform/credentialStore';
import {
  deleteConversation,
  loadConversation,
} from '@/redux/assistant/conversationStorage';
import { deleteUnqueuedImages } from '@/redux/images/images';
import { lockRestored } from './lock';
import { updatePreferences } from './preferences';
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
      // On iOS the credentials survive a reinstall, and the preferences don't.
      if (!getState().preferences.hasSeenIntro) {
        await dispatch(updatePreferences({ hasSeenIntro: true }));
      }
      api.token = credentials.token;
      await accountSync.start(credentials.userId);
      // These end before a screen can use their data, and a failure must not prevent the start.
      await Promise.allSettled([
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
    await dispatch(updatePreferences({ setupStep: 'notifications' }));
    await platform.credentialStore.writeCredentials(credentials);
    await dispatch(loadSession());
  };
}

/** Ends the session on this device only. */
export function endSession(options: {
  deletesCache: boolean;
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform, api, accountSync }) => {
    const { userId } = getState().session;
    api.token = null;
    dispatch(userChanged(null));
    dispatch(lockRestored(undefined));
    await Promise.all([
      accountSync.stop(options),
      dispatch(deleteConversation()),
      platform.credentialStore.deleteCredentials(),
    ]);
    if (options.deletesCache && userId) {
      await dispatch(deleteUnqueuedImages(userId));
      await platform.imageStore.clearDownloadCache();
    }
  };
}

/** Revokes the session if the server is reachable, and by default removes the account's data from the device. */
export function signOut(
  options = { deletesCache: true },
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const revocation = Promise.allSettled([
      api.call('delete', '/auth/session', {}),
    ]);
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
    await dispatch(endSession({ deletesCache: true }));
  };
}
