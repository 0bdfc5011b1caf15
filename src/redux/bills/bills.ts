import { createSelector } from '@reduxjs/toolkit';
import {
  BILL_DEFAULTS,
  listDueBills,
  type Bill,
  type DueBill,
} from '@/domain/bills';
import { createBillSource } from '@/domain/reminders/reminderSource';
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { selectOwnMember } from '@/redux/money/spaces';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import {
  listReminderDeletions,
  listSourceChanges,
} from '@/redux/reminders/sourceReminders';
import type { AppThunk, RootState } from '@/app/store';
import {
  selectAcceptedMutations,
  type UndoWrite,
} from '@/redux/sync/writeQueue';
import type { Schemas } from '@/services/api/types';
import { billSelectors } from './billSelectors';

export { billSelectors };

export const selectDueBills = createSelector(
  [billSelectors.selectAll],
  listDueBills,
);

/** Leaves out rejected edits. */
export const acceptedBillSelectors = createEntitySelectors(
  'bills',
  selectAcceptedMutations,
);

const selectAcceptedDueBills = createSelector(
  [acceptedBillSelectors.selectAll],
  listDueBills,
);

/** Leaves out rejected edits, and the bills that another member pays. */
export function selectOwnDueBills(state: RootState): DueBill[] {
  return selectAcceptedDueBills(state).filter(
    ({ bill }) =>
      bill.payer_member_id === null ||
      bill.payer_member_id === selectOwnMember(state, bill.space_id)?.id,
  );
}

const billWrites = createEntityWrites({
  selectors: billSelectors,
  path: '/bills',
  buildRecord: body => ({ ...BILL_DEFAULTS, ...body }),
  deriveFields: (_bill, fields) =>
    'space_id' in fields ? { is_private: false } : {},
  listRelatedChanges: (state, id, fields, now) =>
    listSourceChanges(
      state,
      createBillSource({ ...billSelectors.selectById(state, id)!, ...fields }),
      now,
    ),
  getLabel: bill => bill.name,
});

export const createBill = billWrites.createRecord;

/** An amount means nothing without its currency, nor shares without their mode, so each pair changes as a whole. */
function pickChangedPairs(
  changes: Schemas['BillUpdate'],
  openedBill: Bill,
): Schemas['BillUpdate'] {
  const { amount, currency, split_mode, shares } = {
    ...openedBill,
    ...changes,
  };
  return {
    ...((changes.amount || changes.currency) && { amount, currency }),
    ...((changes.split_mode || changes.shares) && { split_mode, shares }),
  };
}

/**
 * `openedBill` is the version that an editor opened. The server refuses new dates if it has a payment that this
 * device has not, which would be due again.
 */
export function updateBill(
  id: string,
  changes: Schemas['BillUpdate'],
  openedBill?: Bill,
): AppThunk {
  return (dispatch, getState) => {
    const bill = billSelectors.selectById(getState(), id);
    if (!bill) {
      return;
    }
    const pairs = pickChangedPairs(changes, openedBill ?? bill);
    const context = { ...pairs };
    const hasNewDates =
      'first_due_date' in changes || 'paid_through' in changes;
    if (hasNewDates && billSelectors.selectServerRecord(getState(), id)) {
      context.known_paid_through = bill.paid_through;
    }
    dispatch(billWrites.updateRecord(id, { ...changes, ...pairs }, context));
  };
}

export function deleteBill(bill: Bill): AppThunk<UndoWrite> {
  return (dispatch, getState) =>
    dispatch(
      billWrites.deleteRecord(bill, listReminderDeletions(getState(), bill.id)),
    );
}
