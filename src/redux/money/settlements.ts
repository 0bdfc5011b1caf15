import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import { createId } from '@/domain/ids';
import {
  isDuplicateSettlement,
  type SettlementFields,
} from '@/domain/money/settlements';
import type { Settlement } from '@/domain/money/types';
import { toIsoInstant } from '@/domain/time';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import {
  createEntityWrites,
  pickChangedFields,
} from '@/redux/sync/entityWrites';
import { queueWrite, removeRejectedSaves } from '@/redux/sync/writeQueue';
import { buildRequest } from '@/services/api/requests';
import { getSpaceIdArgument } from './spaces';
import { buildVersionedDeletion } from './versionedDeletion';

const LABEL = 'Repayment';

type SettlementBody = SettlementFields & Pick<Settlement, 'id' | 'space_id'>;

export const settlementSelectors = createEntitySelectors('settlements');

export const selectSpaceSettlements = createSelector(
  [settlementSelectors.selectAll, getSpaceIdArgument],
  (settlements, spaceId) =>
    settlements.filter(settlement => settlement.space_id === spaceId),
);

/** Returns the other repayments that `body` would repeat. */
export function selectDuplicateSettlements(
  state: RootState,
  body: SettlementBody,
): Settlement[] {
  return selectSpaceSettlements(state, body.space_id).filter(
    settlement =>
      settlement.id !== body.id && isDuplicateSettlement(settlement, body),
  );
}

export const {
  createRecord: createSettlement,
  deleteRecord: deleteSettlement,
} = createEntityWrites({
  selectors: settlementSelectors,
  path: '/settlements',
  buildRecord: ({ known_duplicate_ids, ...fields }, now) => ({
    ...fields,
    version: fields.id,
    created_at: toIsoInstant(now),
  }),
  buildDeletionBody: buildVersionedDeletion,
  getLabel: () => LABEL,
});

/** The people, amount and date change as one versioned unit. */
function updateSettlement(
  original: Settlement,
  { id, space_id, ...fields }: SettlementBody,
): AppThunk {
  return dispatch => {
    if (Object.keys(pickChangedFields(original, fields)).length === 0) {
      return;
    }
    const update = { ...fields, version: createId() };
    dispatch(
      queueWrite({
        label: LABEL,
        request: buildRequest('patch', '/settlements/{settlement_id}', {
          path: { settlement_id: id },
          body: { ...update, base_version: original.version },
        }),
        changes: [
          { entity: 'settlements', id, kind: 'update', fields: update },
        ],
      }),
    );
  };
}

/** Saves an editor's values, like `saveExpense`. The editor has shown the duplicates that are on this device. */
export function saveSettlement(
  body: SettlementBody,
  openedSettlement: Settlement | undefined,
): AppThunk {
  return (dispatch, getState) => {
    const wasRejected = dispatch(removeRejectedSaves(body.id));
    const original = wasRejected
      ? settlementSelectors.selectById(getState(), body.id)
      : openedSettlement;
    if (original) {
      dispatch(updateSettlement(original, body));
    } else {
      const duplicates = selectDuplicateSettlements(getState(), body);
      dispatch(
        createSettlement({
          ...body,
          known_duplicate_ids: duplicates.map(({ id }) => id),
        }),
      );
    }
  };
}
