import type { AppThunk } from '@/app/store';
import { ApiError } from '@/services/api/ApiError';
import { heldMutationsReleased } from '@/redux/cache/cacheSlice';

/** Precedes a request that works on the server's records, which would otherwise differ from what the app shows. */
export function sendQueuedWrites(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accountSync }) => {
    dispatch(heldMutationsReleased());
    await accountSync.syncNow();
    if (getState().connection.hasSyncFailed) {
      throw new ApiError(null);
    }
  };
}
