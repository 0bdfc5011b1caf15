import type { AppThunk } from '@/app/store';
import { recordReceived } from '@/redux/cache/cacheSlice';
import { occurrenceSelectors } from './occurrences';

/** Replaces an occurrence's `delivery_summary` with its deliveries, which then stay in the cache. */
export function loadDeliveryDetails(
  occurrenceId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const getCachedRecord = () =>
      occurrenceSelectors.selectServerRecord(getState(), occurrenceId);
    const cachedRecord = getCachedRecord();
    if (!cachedRecord?.delivery_summary) {
      return;
    }
    const record = await api.call('get', '/occurrences/{occurrence_id}', {
      path: { occurrence_id: occurrenceId },
    });
    if (getCachedRecord() === cachedRecord) {
      dispatch(recordReceived({ entity: 'occurrences', record }));
    } else {
      // A pull has changed or deleted the record, so the response may be outdated.
      await dispatch(loadDeliveryDetails(occurrenceId));
    }
  };
}
