import { getChunkKey } from './tables';
import type { RootState } from '@/app/store';
import { selectUnsentWrite } from '@/redux/sync/writeQueue';

/** Whether a record of any entity has this id. */
export function selectHasRecord(state: RootState, id: string): boolean {
  return (
    selectUnsentWrite(state, id) !== undefined ||
    Object.values(state.cache.tables).some(
      table => table[getChunkKey(id)]?.[id],
    )
  );
}
