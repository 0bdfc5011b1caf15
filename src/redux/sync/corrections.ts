// An edit of a record whose save was rejected amends that save, which would otherwise block it.
import type { AppThunk } from '@/app/store';
import { resolveSetChanges } from '@/domain/setChanges';
import { mutationsUpdated } from '@/redux/cache/cacheSlice';
import { selectMutations } from './writeQueue';
import { isReverted, listChanges, type Mutation, type Write } from './writes';

/** A mutation stays correctable until it is sent again, because one Save can correct several of its writes. */
function isCorrectable({ status, errorCode }: Mutation): boolean {
  return status === 'rejected' || (status === 'pending' && Boolean(errorCode));
}

function mergeWrites(write: Write, laterWrite: Write): Write {
  const body = write.request.body as object;
  const laterFields = resolveSetChanges(
    body,
    laterWrite.request.body as object,
  );
  return {
    ...write,
    request: { ...write.request, body: { ...body, ...laterFields } },
    changes: [...write.changes, ...laterWrite.changes],
  };
}

/**
 * Retries the rejected save of the record that `update` changes, with the values that its editor showed. Returns
 * false if `update` must be queued too: no save was rejected, or a later mutation could overwrite those values.
 */
export function correctRejectedSave(
  update: Write,
  collectionPath: string,
): AppThunk<boolean> {
  const recordId = update.changes[0]!.id;
  const isSave = ({ request, changes }: Write) =>
    changes[0]?.id === recordId &&
    request.method !== 'delete' &&
    [collectionPath, update.request.url].includes(request.url);

  return (dispatch, getState) => {
    const mutations = selectMutations(getState()).filter(
      mutation =>
        !isReverted(mutation) &&
        listChanges(mutation).some(({ id }) => id === recordId),
    );
    const rejectedSave = mutations.find(
      mutation => isCorrectable(mutation) && mutation.writes.some(isSave),
    );
    if (!rejectedSave) {
      return false;
    }
    const laterWrites = mutations
      .slice(mutations.indexOf(rejectedSave) + 1)
      .flatMap(mutation => mutation.writes);
    const corrections = [...laterWrites.filter(isSave), update];
    const writes = rejectedSave.writes.map(write =>
      isSave(write) ? corrections.reduce(mergeWrites, write) : write,
    );
    dispatch(
      mutationsUpdated([{ id: rejectedSave.id, status: 'pending', writes }]),
    );
    return laterWrites.length === 0;
  };
}

/** Retries the rejected save of the record `recordId` without the writes that its editor no longer shows. */
export function omitRejectedWrites(
  recordId: string,
  isOmitted: (write: Write) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    const updates = selectMutations(getState())
      .filter(
        mutation =>
          isCorrectable(mutation) &&
          !isReverted(mutation) &&
          listChanges(mutation)[0]?.id === recordId &&
          mutation.writes.some(isOmitted),
      )
      .map(({ id, writes }) => ({
        id,
        status: 'pending' as const,
        writes: writes.filter(write => !isOmitted(write)),
      }));
    if (updates.length > 0) {
      dispatch(mutationsUpdated(updates));
    }
  };
}
