import {
  findDueDateFrom,
  findNextDueDate,
  type Bill,
  type DueBill,
} from '@/domain/bills';
import { deriveId } from '@/domain/ids';
import { buildEqualSplit } from '@/domain/money/splits';
import type { ExpenseCreate, Space } from '@/domain/money/types';
import { createBillSource } from '@/domain/reminders/reminderSource';
import { getLocalDate } from '@/domain/time';
import { buildRequest } from '@/services/api/requests';
import type { RecordChange } from '@/redux/sync/writes';
import { billSelectors, selectBillSpace } from './bills';
import { selectSpaceCategories } from '@/redux/money/categories';
import { buildExpense } from '@/redux/money/expenses';
import type { OccurrenceTarget } from '@/redux/reminders/occurrences';
import { listSourceChanges } from '@/redux/reminders/sourceReminders';
import { selectOwnMember, selectSpaceMembers } from '@/redux/money/spaces';
import type { AppThunk, RootState } from '@/app/store';
import { queueUndoableWrite, type UndoWrite } from '@/redux/sync/writeQueue';

export interface BillPayment {
  space: Space;
  amount: number;
  /** Converts the bill's currency to the space's. */
  rate: string;
  date: string;
}

/** The user pays, and the space's active members share equally. */
function buildPaymentExpense(
  state: RootState,
  { bill, dueDate }: DueBill,
  { space, ...cost }: BillPayment,
): ExpenseCreate {
  const participantIds = selectSpaceMembers(state, space.id)
    .filter(member => member.is_active)
    .map(member => member.id);
  const category = selectSpaceCategories(state, space.id).find(
    ({ id }) => id === bill.category_id,
  );
  return {
    // Every device derives the same id, so that the server records the expense once.
    id: deriveId(bill.id, dueDate),
    space_id: space.id,
    note: bill.name,
    category_id: category?.id ?? null,
    currency: bill.currency,
    base_currency: space.currency,
    ...cost,
    ...buildEqualSplit(
      cost.amount,
      selectOwnMember(state, space.id)!.id,
      participantIds,
    ),
  };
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
    const request = buildRequest('post', '/bills/{bill_id}/payments', {
      path: { bill_id: bill.id },
      body: { due_date: dueDate, expense },
    });
    const changes = predictPayment(
      getState(),
      dueBill,
      expense,
      platform.clock.now(),
    );
    return dispatch(queueUndoableWrite({ label: bill.name, request, changes }));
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
    const changes = predictConfirmation(getState(), bill, reminderDate, now);
    return dispatch(queueUndoableWrite({ label: bill.name, request, changes }));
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
  const space = selectBillSpace(state, bill.space_id);
  if (
    !dueDate ||
    dueDate !== findNextDueDate(bill) ||
    space?.currency !== bill.currency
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
  return predictPayment(
    state,
    dueBill,
    buildPaymentExpense(state, dueBill, payment),
    now,
  );
}

function predictPayment(
  state: RootState,
  { bill, dueDate }: DueBill,
  expense: ExpenseCreate | null,
  now: number,
): RecordChange[] {
  const changes: RecordChange[] = [
    {
      entity: 'bills',
      id: bill.id,
      kind: 'update',
      fields: { paid_through: dueDate },
    },
    ...listSourceChanges(
      state,
      createBillSource({ ...bill, paid_through: dueDate }),
      now,
    ),
  ];
  if (expense) {
    const record = buildExpense(expense, now);
    changes.push({ entity: 'expenses', id: record.id, kind: 'create', record });
  }
  return changes;
}
