import { createSelector } from '@reduxjs/toolkit';
import { createId } from '@/domain/ids';
import {
  heldWriteReleased,
  writeDiscarded,
  writeQueued,
  writeUpdated,
} from '@/redux/cache/cacheSlice';
import type { Write } from './writes';
import type { AppThunk, RootState } from '@/app/store';

export const UNDO_TIMEOUT_MS = 5000;

type NewWrite = Pick<Write, 'label' | 'request' | 'changes'>;

/** Cancels a held write. Returns false if it has already been released. */
export type UndoWrite = () => boolean;

const selectWrites = (state: RootState) => state.cache.writes;

/** Applies `write.changes` at once and sends `write.request` when the server is reachable. */
export function queueWrite(write: NewWrite) {
  return writeQueued({ ...write, id: createId(), status: 'pending' });
}

/** Queues a write that is held until the undo timeout, the next write, or the app's move to the background. */
export function queueUndoableWrite(write: NewWrite): AppThunk<UndoWrite> {
  return dispatch => {
    const id = createId();
    dispatch(writeQueued({ ...write, id, status: 'held' }));
    return dispatch(startUndoTimeout([id]));
  };
}

/** Holds the writes that `action` queues, so that they are undone or released together. */
export function makeUndoable(action: AppThunk<unknown>): AppThunk<UndoWrite> {
  return dispatch => {
    const writeIds = dispatch(updateWritesOf(action, { status: 'held' }));
    return dispatch(startUndoTimeout(writeIds));
  };
}

/** Makes the writes that `action` queues wait while the creation of `recordId` is rejected, and be discarded with it. */
export function makeDependent(action: AppThunk, recordId: string): AppThunk {
  return updateWritesOf(action, { requiredRecordId: recordId });
}

/** Runs `action`, sets `fields` on the writes that it queued, and returns their ids. */
function updateWritesOf(
  action: AppThunk<unknown>,
  fields: Partial<Write>,
): AppThunk<string[]> {
  return (dispatch, getState) => {
    const listWriteIds = () => selectWrites(getState()).map(({ id }) => id);
    const earlierIds = new Set(listWriteIds());
    dispatch(action);
    // A sync cycle starts asynchronously, so none of these writes has been sent yet.
    const writeIds = listWriteIds().filter(id => !earlierIds.has(id));
    writeIds.forEach(id => dispatch(writeUpdated({ ...fields, id })));
    return writeIds;
  };
}

function startUndoTimeout(writeIds: string[]): AppThunk<UndoWrite> {
  return (dispatch, getState) => {
    const isHeld = () =>
      selectWrites(getState()).some(
        ({ id, status }) => status === 'held' && writeIds.includes(id),
      );
    setTimeout(
      () => isHeld() && dispatch(heldWriteReleased()),
      UNDO_TIMEOUT_MS,
    );
    return () => {
      const canUndo = isHeld();
      if (canUndo) {
        writeIds.forEach(id => dispatch(writeDiscarded(id)));
      }
      return canUndo;
    };
  };
}

export const selectUnsentWrites = createSelector([selectWrites], writes =>
  writes.filter(write => write.status !== 'sent'),
);

export const selectRejectedWrites = createSelector([selectWrites], writes =>
  writes.filter(write => write.status === 'rejected'),
);

const selectUnsentWritesByRecordId = createSelector(
  [selectUnsentWrites],
  writes =>
    new Map(
      writes
        .flatMap(write =>
          write.changes.map(change => [change.id, write] as const),
        )
        .reverse(),
    ),
);

/** Returns the oldest write to the record that the server does not have. */
export function selectUnsentWrite(
  state: RootState,
  recordId: string,
): Write | undefined {
  return selectUnsentWritesByRecordId(state).get(recordId);
}
