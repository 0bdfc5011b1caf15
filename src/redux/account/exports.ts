import { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { heldMutationsReleased } from '@/redux/cache/cacheSlice';
import type { AppThunk } from '@/app/store';

/** Has the server build a report, and opens the share sheet with it. */
export function shareExport(
  body: Schemas['ExportCreate'],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accountSync, api, platform }) => {
    // Without the queued writes, the file would differ from what the app shows.
    dispatch(heldMutationsReleased());
    await accountSync.syncNow();
    if (getState().connection.hasSyncFailed) {
      throw new ApiError(null);
    }
    const file = await api.call('post', '/exports', { body });
    await platform.shareSheet.shareFile({
      url: api.baseUrl + file.url,
      fileName: file.file_name,
      mimeType: file.media_type,
    });
  };
}
