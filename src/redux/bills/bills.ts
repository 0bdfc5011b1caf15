import { createSelector } from '@reduxjs/toolkit';
import { BILL_DEFAULTS, listDueBills, type Bill } from '@/domain/bills';
import { createBillSource } from '@/domain/reminders/reminderSource';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import {
  listReminderDeletions,
  listSourceChanges,
} from '@/redux/reminders/sourceReminders';
import type { AppThunk } from '@/app/store';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import { billSelectors } from './billSelectors';

export { billSelectors };

export const selectDueBills = createSelector(
  [billSelectors.selectAll],
  listDueBills,
);

const billWrites = createEntityWrites({
  selectors: billSelectors,
  path: '/bills',
  buildRecord: body => ({ ...BILL_DEFAULTS, ...body }),
  listRelatedChanges: (state, id, fields, now) =>
    listSourceChanges(
      state,
      createBillSource({ ...billSelectors.selectById(state, id)!, ...fields }),
      now,
    ),
  getLabel: bill => bill.name,
});

export const { createRecord: createBill, updateRecord: updateBill } =
  billWrites;

export function deleteBill(bill: Bill): AppThunk<UndoWrite> {
  return (dispatch, getState) =>
    dispatch(
      billWrites.deleteRecord(bill, listReminderDeletions(getState(), bill.id)),
    );
}
