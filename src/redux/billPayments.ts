import {
  findNextDueDate,
  findReminderTime,
  type DueBill,
} from '../domain/bills';
import { deriveId } from '../domain/ids';
import { buildEqualSplit } from '../domain/money/splits';
import type { ExpenseCreate, Space } from '../domain/money/types';
import { getOccurrenceId } from '../domain/reminders/occurrences';
import { getReminderSchedule } from '../domain/reminders/schedule';
import { buildRequest } from '../services/api/requests';
import type { RecordChange } from '../services/sync/writes';
import { billSelectors } from './bills';
import { selectSpaceCategories } from './categories';
import { buildExpense } from './expenses';
import { acknowledgeOccurrence, occurrenceSelectors } from './occurrences';
import { selectSourceReminder } from './sourceReminders';
import { selectOwnMember, selectSpaceMembers } from './spaces';
import type { AppThunk, RootState } from './store';
import { queueUndoableWrite, type UndoWrite } from './writeQueue';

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

/** Stops the reminder of one due date. Returns a function that undoes this, if anything changed. */
function acknowledgeBillReminder({
  bill,
  dueDate,
}: DueBill): AppThunk<(() => void) | undefined> {
  return (dispatch, getState) => {
    const reminder = selectSourceReminder(getState(), {
      kind: 'bill',
      id: bill.id,
    });
    const scheduledAt =
      reminder &&
      findReminderTime(
        getReminderSchedule(reminder),
        dueDate,
        bill.reminder_lead_days,
      );
    if (!scheduledAt) {
      return undefined;
    }
    const occurrence = occurrenceSelectors.selectById(
      getState(),
      getOccurrenceId(reminder.id, scheduledAt),
    );
    return occurrence?.status === 'acknowledged'
      ? undefined
      : dispatch(acknowledgeOccurrence({ reminder, scheduledAt }));
  };
}

/** Marks the bill's next due date as paid, or as skipped if `payment` is null. */
export function payBill(
  dueBill: DueBill,
  payment: BillPayment | null,
): AppThunk<UndoWrite> {
  return (dispatch, getState) => {
    const { bill, dueDate } = dueBill;
    const currentBill = billSelectors.selectById(getState(), bill.id);
    if (!currentBill || findNextDueDate(currentBill) !== dueDate) {
      return () => false;
    }
    const expense =
      payment && buildPaymentExpense(getState(), dueBill, payment);
    const restoreReminder = dispatch(acknowledgeBillReminder(dueBill));
    const undoPayment = dispatch(queuePayment(dueBill, expense));
    return () => {
      const isUndone = undoPayment();
      if (isUndone) {
        restoreReminder?.();
      }
      return isUndone;
    };
  };
}

function queuePayment(
  { bill, dueDate }: DueBill,
  expense: ExpenseCreate | null,
): AppThunk<UndoWrite> {
  return (dispatch, _getState, { platform }) => {
    const changes: RecordChange[] = [
      {
        entity: 'bills',
        id: bill.id,
        kind: 'update',
        fields: { paid_through: dueDate },
      },
    ];
    if (expense) {
      const record = buildExpense(expense, platform.clock.now());
      changes.push({
        entity: 'expenses',
        id: record.id,
        kind: 'create',
        record,
      });
    }
    const request = buildRequest('post', '/bills/{bill_id}/payments', {
      path: { bill_id: bill.id },
      body: { due_date: dueDate, expense },
    });
    return dispatch(queueUndoableWrite({ label: bill.name, request, changes }));
  };
}
