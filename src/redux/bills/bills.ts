import { createSelector } from '@reduxjs/toolkit';
import { listDueBills, type Bill } from '@/domain/bills';
import type { Space } from '@/domain/money/types';
import { createBillSource } from '@/domain/reminders/reminderSource';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import {
  listReminderDeletions,
  listSourceChanges,
} from '@/redux/reminders/sourceReminders';
import { selectPersonalSpace, spaceSelectors } from '@/redux/money/spaces';
import type { AppThunk, RootState } from '@/app/store';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import { billSelectors } from './billSelectors';

export { billSelectors };

export const selectDueBills = createSelector(
  [billSelectors.selectAll],
  listDueBills,
);

/** After the user has left a bill's space, its payments go to the personal space. */
export function selectBillSpace(
  state: RootState,
  spaceId: string | undefined,
): Space | undefined {
  return (
    spaceSelectors.selectById(state, spaceId) ?? selectPersonalSpace(state)
  );
}

const billWrites = createEntityWrites({
  selectors: billSelectors,
  path: '/bills',
  buildRecord: body => body,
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
