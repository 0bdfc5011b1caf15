import type { CacheState, MutationUpdate } from '@/redux/cache/cacheSlice';
import { hasRecord } from '@/redux/cache/tables';
import { clearReferences, listReferences } from './references';
import { listChanges } from './writes';

/** Retries without it each mutation that was rejected for an optional reference to a deleted record. */
export function clearMissingReferences({
  tables,
  mutations,
}: CacheState): MutationUpdate[] {
  const isMissing = (recordId: string) =>
    !hasRecord(tables, recordId) &&
    !mutations
      .flatMap(listChanges)
      .some(({ id, kind }) => id === recordId && kind === 'create');

  return mutations
    .filter(
      ({ status, errorCode }) =>
        status === 'rejected' && errorCode === 'not_found',
    )
    .flatMap(({ id, errorField, writes }): MutationUpdate[] => {
      const missingIds = new Set(
        writes
          .flatMap(listReferences)
          .filter(
            ({ field, kind }) => field === errorField && kind === 'optional',
          )
          .map(reference => reference.id)
          .filter(isMissing),
      );
      return missingIds.size > 0
        ? [
            {
              id,
              status: 'pending',
              writes: writes.map(write => clearReferences(write, missingIds)),
            },
          ]
        : [];
    });
}
