import type { ApiClient } from '@/services/api/ApiClient';
import type { Schemas } from '@/services/api/types';
import { sendQueuedWrites } from '@/redux/sync/sendQueuedWrites';
import type { AppThunk } from '@/app/store';

export function shareExport(
  body: Schemas['ExportCreate'],
): AppThunk<Promise<void>> {
  return shareServerFile(api => api.call('post', '/exports', { body }));
}

export function shareHistoryReport(
  body: Schemas['HistoryReportCreate'],
): AppThunk<Promise<void>> {
  return shareServerFile(api => api.call('post', '/history-reports', { body }));
}

/** Has the server build a file, and opens the share sheet with it. */
function shareServerFile(
  requestFile: (api: ApiClient) => Promise<Schemas['ExportRecord']>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, platform }) => {
    await dispatch(sendQueuedWrites());
    const file = await requestFile(api);
    await platform.shareSheet.shareFile({
      url: api.baseUrl + file.url,
      fileName: file.file_name,
      mimeType: file.media_type,
    });
  };
}
