import { hasRecord } from './tables';
import type { RootState } from '@/app/store';
import { selectUnsentMutation } from '@/redux/sync/writeQueue';

/** Whether a record of any entity has this id. */
export function selectHasRecord(state: RootState, id: string): boolean {
  return (
    selectUnsentMutation(state, id) !== undefined ||
    hasRecord(state.cache.tables, id)
  );
}
