import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import { createId } from '@/domain/ids';
import {
  mutationRemoved,
  mutationsUpdated,
  mutationUndone,
  writeQueued,
} from '@/redux/cache/cacheSlice';
import { listReversingChanges } from '@/redux/cache/recordChanges';
import { buildRequest } from '@/services/api/requests';
import { selectIsServerReachable } from './connectionSlice';
import {
  collectBlockedIds,
  hasError,
  listAcceptedMutations,
} from './dependencies';
import {
  getMutationLabel,
  isReverted,
  listChanges,
  type Mutation,
  type Write,
} from './writes';

/** Reverts a whole mutation, also after the server has applied it. */
export type UndoWrite = () => void;

export const selectMutations = (state: RootState) => state.cache.mutations;

/**
 * Applies `write.changes` at once and sends `write.request` when the server is reachable. All the writes of one
 * outermost `dispatch` form one mutation.
 */
export function queueWrite(write: Write) {
  return writeQueued({ id: createId(), write });
}

/** Makes one mutation of the writes of an event handler that calls `dispatch` several times. */
export function groupWrites<Result>(
  dispatchActions: () => Result,
): AppThunk<Result> {
  return () => dispatchActions();
}

/** Dispatches `action`, and sets `isSplittable` on the mutations that it adds. */
export function makeSplittable(action: AppThunk): AppThunk {
  return (dispatch, getState) => {
    const earlierIds = new Set(selectMutations(getState()).map(({ id }) => id));
    dispatch(action);
    const updates = selectMutations(getState())
      .filter(({ id }) => !earlierIds.has(id))
      .map(({ id }) => ({ id, isSplittable: true }));
    dispatch(mutationsUpdated(updates));
  };
}

export function queueUndoableWrite(write: Write): AppThunk<UndoWrite> {
  return dispatch => {
    dispatch(queueWrite(write));
    return dispatch(makeLastMutationUndoable());
  };
}

/**
 * Dispatches `action`, and returns the Undo of the mutation that its writes belong to. There is none if it queued
 * nothing, or was merged into a rejected save, from which the server cannot separate it.
 */
export function makeUndoable(
  action: AppThunk<unknown> | UnknownAction,
): AppThunk<UndoWrite | undefined> {
  return (dispatch, getState) => {
    const earlierMutations = new Set(selectMutations(getState()));
    dispatch(action);
    const changedMutations = selectMutations(getState()).filter(
      mutation => !earlierMutations.has(mutation),
    );
    const isCorrection = changedMutations.some(
      ({ status, errorCode }) => status === 'pending' && errorCode,
    );
    return changedMutations.length === 0 || isCorrection
      ? undefined
      : dispatch(makeLastMutationUndoable());
  };
}

function makeLastMutationUndoable(): AppThunk<UndoWrite> {
  return (dispatch, getState) => {
    const { tables, mutations } = getState().cache;
    const mutation = mutations.at(-1)!;
    dispatch(mutationsUpdated([{ id: mutation.id, isUndoable: true }]));
    return () => {
      const write = {
        label: getMutationLabel(mutation),
        request: buildRequest('post', '/sync/mutations/{undone_id}/undo', {
          path: { undone_id: mutation.id },
        }),
        changes: listReversingChanges(
          tables,
          mutations.slice(0, -1).flatMap(listChanges),
          listChanges(mutation),
        ),
      };
      dispatch(
        mutationUndone({
          id: createId(),
          status: 'pending',
          writes: [write],
          undoneId: mutation.id,
        }),
      );
    };
  };
}

/** Removes a record's rejected save and the saves behind it, to save it anew. Returns whether there was one. */
export function removeRejectedSaves(recordId: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const saves = selectUnsentMutations(getState()).filter(
      mutation => listChanges(mutation)[0]?.id === recordId,
    );
    const isRejected = saves[0]?.status === 'rejected';
    if (isRejected) {
      saves.forEach(({ id }) => dispatch(mutationRemoved(id)));
    }
    return isRejected;
  };
}

/** Leaves out what the server has refused, for totals that must agree with its own. */
export function selectAcceptedMutations(state: RootState): Mutation[] {
  return listAcceptedMutations(selectMutations(state));
}

export const selectUnsentMutations = createSelector(
  [selectMutations],
  mutations => mutations.filter(mutation => mutation.status !== 'sent'),
);

export const selectMutationsWithErrors = createSelector(
  [selectMutations],
  mutations => mutations.filter(hasError),
);

const selectUnsentMutationsByRecordId = createSelector(
  [selectUnsentMutations],
  mutations =>
    new Map(
      mutations
        .flatMap(mutation =>
          listChanges(mutation).map(change => [change.id, mutation] as const),
        )
        .reverse(),
    ),
);

/** Returns the oldest mutation of the record that the server has not confirmed. */
export function selectUnsentMutation(
  state: RootState,
  recordId: string,
): Mutation | undefined {
  return selectUnsentMutationsByRecordId(state).get(recordId);
}

/** Returns why the server refused the input that the record's editor shows. */
export function selectSaveErrorCode(
  state: RootState,
  recordId: string,
): string | undefined {
  const mutation = selectUnsentMutation(state, recordId);
  return mutation && !isReverted(mutation) ? mutation.errorCode : undefined;
}

/** Returns whether the mutation waits for a connection, or for an error to be resolved. */
export function selectIsMutationWaiting(
  state: RootState,
  mutationId: string,
): boolean {
  return (
    !selectIsServerReachable(state) ||
    collectBlockedIds(selectMutations(state)).has(mutationId)
  );
}
