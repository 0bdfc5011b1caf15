import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppStateStatus } from 'react-native';
import { MINUTE_MS } from '@/domain/time';
import type { BiometricResult } from '@/platform/biometrics';
import type { StoredLock } from '@/platform/credentialStore';
import type { AppThunk, RootState } from '@/app/store';

export const MAX_FAILURE_COUNT = 3;
export const LOCK_TIMEOUT_MINUTES = 5;

interface LockState {
  isEnabled: boolean;
  isLocked: boolean;
  failureCount: number;
  /** When the app entered the background, or null while it is in the foreground. */
  backgroundedAt: number | null;
}

const initialState: LockState = {
  isEnabled: false,
  isLocked: false,
  failureCount: 0,
  backgroundedAt: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockRestored(state, { payload }: PayloadAction<StoredLock | undefined>) {
      state.isEnabled = payload !== undefined;
      state.isLocked = state.isEnabled;
      state.failureCount = payload?.failureCount ?? 0;
    },
    lockToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isEnabled = isEnabled;
    },
    unlockFailed(state) {
      state.failureCount += 1;
    },
    unlockSucceeded(state) {
      state.isLocked = false;
      state.failureCount = 0;
    },
    appBackgrounded(state, { payload: now }: PayloadAction<number>) {
      state.backgroundedAt ??= now;
    },
    appResumed(state, { payload: now }: PayloadAction<number>) {
      // The difference is negative if the phone's clock was set back.
      const elapsedMs = Math.abs(now - (state.backgroundedAt ?? now));
      if (state.isEnabled && elapsedMs >= LOCK_TIMEOUT_MINUTES * MINUTE_MS) {
        state.isLocked = true;
      }
      state.backgroundedAt = null;
    },
  },
});

export const { lockRestored } = lockSlice.actions;
const {
  appBackgrounded,
  appResumed,
  lockToggled,
  unlockFailed,
  unlockSucceeded,
} = lockSlice.actions;

/** Content is also hidden in the background, so that no frame shows it when the app resumes and locks. */
export function selectIsContentHidden({ lock }: RootState): boolean {
  return lock.isLocked || (lock.isEnabled && lock.backgroundedAt !== null);
}

export function applyAppState(status: AppStateStatus): AppThunk {
  return (dispatch, _getState, { platform }) => {
    if (status === 'background') {
      dispatch(appBackgrounded(platform.clock.now()));
    } else if (status === 'active') {
      dispatch(appResumed(platform.clock.now()));
    }
  };
}

/** Enables the lock only after a successful prompt, which proves that the user can open it. */
export function enableLock(): AppThunk<Promise<BiometricResult>> {
  return async (dispatch, _getState, { platform }) => {
    const result = await platform.biometrics.authenticateUser('Lock Belfry');
    if (result === 'succeeded') {
      dispatch(lockToggled(true));
      await dispatch(saveLock());
    }
    return result;
  };
}

export function disableLock(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(lockToggled(false));
    return dispatch(saveLock());
  };
}

export function unlockWithBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    if (getState().lock.failureCount >= MAX_FAILURE_COUNT) {
      return;
    }
    const result = await platform.biometrics.authenticateUser('Unlock Belfry');
    if (result !== 'cancelled') {
      dispatch(result === 'succeeded' ? unlockSucceeded() : unlockFailed());
      await dispatch(saveLock());
    }
  };
}

export function unlockWithCode(
  address: string,
  code: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.call('post', '/account/reauthentication', {
      body: { address, code },
    });
    dispatch(unlockSucceeded());
    await dispatch(saveLock());
  };
}

function saveLock(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { platform: { credentialStore } }) => {
    const credentials = await credentialStore.readCredentials();
    const { isEnabled, failureCount } = getState().lock;
    if (credentials) {
      await credentialStore.writeCredentials({
        ...credentials,
        lock: isEnabled ? { failureCount } : undefined,
      });
    }
  };
}
