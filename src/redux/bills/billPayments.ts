import {
  findDueDateFrom,
  findNextDueDate,
  getPaymentId,
  listDueDates,
  listFormerMembers,
  type Bill,
  type DueBill,
} from '@/domain/bills';
import { createId } from '@/domain/ids';
import { applySavedSplit } from '@/domain/money/savedSplits';
import type { Expense, ExpenseCreate, Space } from '@/domain/money/types';
import { createBillSource } from '@/domain/reminders/reminderSource';
import { getLocalDate } from '@/domain/time';
import { buildRequest, type ApiRequest } from '@/services/api/requests';
import type { RecordChange } from '@/redux/sync/writes';
import { acceptedBillSelectors, billSelectors } from './bills';
import { selectSpaceCategories } from '@/redux/money/categories';
import {
  buildExpense,
  expenseSelectors,
  selectSyncedExpense,
} from '@/redux/money/expenses';
import type { OccurrenceTarget } from '@/redux/reminders/occurrences';
import { listSourceChanges } from '@/redux/reminders/sourceReminders';
import {
  selectOwnMember,
  selectSpaceMembers,
  spaceSelectors,
} from '@/redux/money/spaces';
import { buildVersionedDeletion } from '@/redux/money/versionedDeletion';
import type { AppThunk, RootState } from '@/app/store';
import { queueUndoableWrite, type UndoWrite } from '@/redux/sync/writeQueue';

export interface BillPayment {
  space: Space;
  amount: number;
  /** Converts the bill's currency to the space's. */
  rate: string;
  date: string;
}

function buildPaymentExpense(
  state: RootState,
  { bill, dueDate }: DueBill,
  { space, ...cost }: BillPayment,
): ExpenseCreate {
  const category = selectSpaceCategories(state, space.id).find(
    ({ id }) => id === bill.category_id,
  );
  return {
    id: getPaymentId({ bill, dueDate }),
    space_id: space.id,
    note: bill.name,
    category_id: category?.id ?? null,
    currency: bill.currency,
    base_currency: space.currency,
    ...cost,
    ...applySavedSplit(
      bill,
      cost.amount,
      bill.payer_member_id ?? selectOwnMember(state, space.id)!.id,
      selectSpaceMembers(state, space.id),
    ),
  };
}

function queueBillAction(
  bill: Bill,
  request: ApiRequest,
  changes: RecordChange[],
): AppThunk<UndoWrite> {
  return queueUndoableWrite({
    label: bill.name,
    request,
    changes,
    orderKey: 'payment',
    hasNoEditor: true,
  });
}

/** Marks the bill's next due date as paid, or as skipped if `payment` is null. */
export function payBill(
  dueBill: DueBill,
  payment: BillPayment | null,
): AppThunk<UndoWrite> {
  return (dispatch, getState, { platform }) => {
    const { bill, dueDate } = dueBill;
    const currentBill = billSelectors.selectById(getState(), bill.id);
    if (!currentBill || findNextDueDate(currentBill) !== dueDate) {
      return () => {};
    }
    const expense =
      payment && buildPaymentExpense(getState(), dueBill, payment);
    // Every payment of a due date has the same id, so the id cannot be its version.
    const version = createId();
    const now = platform.clock.now();
    const request = buildRequest('post', '/bills/{bill_id}/payments', {
      path: { bill_id: bill.id },
      body: { due_date: dueDate, expense, version },
    });
    const changes = predictPayment(
      getState(),
      dueBill,
      expense && { ...buildExpense(expense, now), version },
      now,
    );
    return dispatch(queueBillAction(bill, request, changes));
  };
}

/** Makes the bill's latest paid or skipped date due again, and deletes its expense. */
export function markBillUnpaid(paidBill: DueBill): AppThunk<UndoWrite> {
  return (dispatch, getState, { platform }) => {
    const state = getState();
    const { dueDate } = paidBill;
    const bill = billSelectors.selectById(state, paidBill.bill.id);
    if (bill?.paid_through !== dueDate) {
      return () => {};
    }
    const expense = expenseSelectors.selectById(state, getPaymentId(paidBill));
    const previousDate =
      listDueDates(bill, bill.first_due_date, dueDate).at(-2) ?? null;
    const changes = predictPaidDate(
      state,
      bill,
      previousDate,
      platform.clock.now(),
    );
    if (expense) {
      changes.push({ entity: 'expenses', id: expense.id, kind: 'delete' });
    }
    const deletion = expense
      ? buildVersionedDeletion(expense, selectSyncedExpense(state, expense.id))
      : { known_versions: [] };
    const request = buildRequest('post', '/bills/{bill_id}/reversals', {
      path: { bill_id: bill.id },
      body: { due_date: dueDate, ...deletion },
    });
    return dispatch(queueBillAction(bill, request, changes));
  };
}

/** Returns the bill of the reminder `target` while the due date that it announces is unpaid. */
export function selectAnnouncedBill(
  state: RootState,
  target: OccurrenceTarget,
): Bill | undefined {
  const bill = billSelectors.selectById(state, target.reminder.source_id);
  const dueDate = bill && findDueDateFrom(bill, target.key.local_date);
  return dueDate && dueDate > (bill.paid_through ?? '') ? bill : undefined;
}

/** Has the server pay the bill of the confirmed reminder `target`, if it has one, with the bill's amount. */
export function confirmSourceBill(
  target: OccurrenceTarget,
): AppThunk<UndoWrite | undefined> {
  return (dispatch, getState, { platform }) => {
    const bill = billSelectors.selectById(
      getState(),
      target.reminder.source_id,
    );
    if (!bill) {
      return undefined;
    }
    const now = platform.clock.now();
    const reminderDate = target.key.local_date;
    const request = buildRequest('post', '/bills/{bill_id}/confirmations', {
      path: { bill_id: bill.id },
      body: { reminder_date: reminderDate, paid_on: getLocalDate(now) },
    });
    const savedBill =
      acceptedBillSelectors.selectById(getState(), bill.id) ?? bill;
    const changes = predictConfirmation(
      getState(),
      savedBill,
      reminderDate,
      now,
    );
    return dispatch(queueBillAction(bill, request, changes));
  };
}

/** Predicts nothing for a foreign currency, because only the server knows whether it has a rate. */
function predictConfirmation(
  state: RootState,
  bill: Bill,
  reminderDate: string,
  now: number,
): RecordChange[] {
  const dueDate = findDueDateFrom(bill, reminderDate);
  const space = spaceSelectors.selectById(state, bill.space_id);
  if (
    !dueDate ||
    dueDate !== findNextDueDate(bill) ||
    space?.currency !== bill.currency ||
    listFormerMembers(bill, selectSpaceMembers(state, space.id)).length > 0
  ) {
    return [];
  }
  const dueBill = { bill, dueDate };
  const payment = {
    space,
    amount: bill.amount,
    rate: '1',
    date: getLocalDate(now),
  };
  const isRecorded = expenseSelectors.selectById(state, getPaymentId(dueBill));
  return predictPayment(
    state,
    dueBill,
    isRecorded
      ? null
      : buildExpense(buildPaymentExpense(state, dueBill, payment), now),
    now,
  );
}

function predictPaidDate(
  state: RootState,
  bill: Bill,
  paidThrough: string | null,
  now: number,
): RecordChange[] {
  const fields = { paid_through: paidThrough };
  return [
    { entity: 'bills', id: bill.id, kind: 'update', fields },
    ...listSourceChanges(state, createBillSource({ ...bill, ...fields }), now),
  ];
}

function predictPayment(
  state: RootState,
  { bill, dueDate }: DueBill,
  record: Expense | null,
  now: number,
): RecordChange[] {
  const changes = predictPaidDate(state, bill, dueDate, now);
  if (record) {
    changes.push({ entity: 'expenses', id: record.id, kind: 'create', record });
  }
  return changes;
}
