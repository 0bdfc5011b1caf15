import type { AppThunk } from '@/app/store';
import { ApiClient } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiError';

/** Ends the session of `token` on the server: now, or once it can be reached. Never rejects. */
export function revokeSession(token: string): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { platform: { revocationStore } }) => {
    await Promise.allSettled([
      revocationStore
        .readTokens()
        .then(tokens => revocationStore.writeTokens([...tokens, token])),
    ]);
    return Promise.allSettled([dispatch(sendRevocation(token))]);
  };
}

/** Never rejects: a token stays stored until the server has answered. */
export function retryRevocations(): AppThunk<Promise<unknown>> {
  return (dispatch, _getState, { platform: { revocationStore } }) => {
    async function sendRevocations(): Promise<void> {
      for (const token of await revocationStore.readTokens()) {
        await dispatch(sendRevocation(token));
      }
    }
    return Promise.allSettled([sendRevocations()]);
  };
}

function sendRevocation(token: string): AppThunk<Promise<void>> {
  return async (
    _dispatch,
    _getState,
    { platform: { apiUrl, imageStore, revocationStore } },
  ) => {
    const api = new ApiClient(apiUrl, imageStore, () => {});
    api.token = token;
    try {
      await api.call('delete', '/auth/session', {});
    } catch (error) {
      const isAlreadyRevoked =
        error instanceof ApiError && error.status === 401;
      if (!isAlreadyRevoked) {
        throw error;
      }
    }
    const tokens = await revocationStore.readTokens();
    await revocationStore.writeTokens(tokens.filter(other => other !== token));
  };
}
