import { createSelector } from '@reduxjs/toolkit';
import { createId } from '../domain/ids';
import {
  heldWriteReleased,
  writeDiscarded,
  writeQueued,
} from '../services/sync/cacheSlice';
import type { Write } from '../services/sync/writes';
import type { AppThunk, RootState } from './store';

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
  return (dispatch, getState) => {
    const id = createId();
    const isHeld = () =>
      selectWrites(getState()).some(
        queued => queued.id === id && queued.status === 'held',
      );
    dispatch(writeQueued({ ...write, id, status: 'held' }));
    setTimeout(
      () => isHeld() && dispatch(heldWriteReleased()),
      UNDO_TIMEOUT_MS,
    );
    return () => {
      const canUndo = isHeld();
      if (canUndo) {
        dispatch(writeDiscarded(id));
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
