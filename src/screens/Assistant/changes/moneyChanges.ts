import type { RootState } from '@/app/store';
import { findNextDueDate, type DueBill } from '@/domain/bills';
import type { Space } from '@/domain/money/types';
import { getLocalDate } from '@/domain/time';
import { buildBillFields, buildBillValues } from '@/forms/money/billForm';
import { payBill } from '@/redux/bills/billPayments';
import { billSelectors, deleteBill, updateBill } from '@/redux/bills/bills';
import { categorySelectors, updateCategory } from '@/redux/money/categories';
import { selectSpaceMembers, spaceSelectors } from '@/redux/money/spaces';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { formatAmountInput } from '@/text/money/amountInput';
import { describeSharedPayment } from '@/text/money/bills';
import { formatDate } from '@/text/dates';
import { formatMoney } from '@/text/money/amounts';
import { getSpaceRecipients } from '../recipients';
import {
  addToast,
  ALREADY_MOVED,
  DELETED,
  isRefusal,
  moveDue,
  NO_TIME_OF_DAY,
  type BudgetCard,
  type ChangeCard,
  type ChangeEffect,
  type PlanContext,
  type PlanResult,
  type Refusal,
} from './changePlan';

function planPayment(
  state: RootState,
  dueBill: DueBill,
  space: Space,
  card: ChangeCard,
  requestDate: string,
): ChangeEffect | Refusal {
  const { name, currency } = dueBill.bill;
  if (currency !== space.currency) {
    return { reason: 'Open it to check the exchange rate and mark it paid.' };
  }
  const amount = card.amount ?? dueBill.bill.amount;
  const members = selectSpaceMembers(state, space.id);
  const date = card.date && card.date < requestDate ? card.date : requestDate;
  return {
    after: `Paid ${formatMoney(amount, currency)} on ${formatDate(date)}`,
    notes: [
      space.kind === 'shared'
        ? `Goes into ${space.name}, ${describeSharedPayment(dueBill.bill, amount, members)}`
        : 'Goes into your personal expenses.',
    ],
    buildAction: () =>
      addToast(
        `${name} paid and added to ${space.kind === 'shared' ? space.name : 'your expenses'}`,
        payBill(dueBill, { space, amount, rate: '1', date }),
      ),
  };
}

function planDueDateChange(
  state: RootState,
  dueBill: DueBill,
  space: Space,
  card: ChangeCard,
  { now, requestedAt = now }: PlanContext,
): ChangeEffect | Refusal {
  const { bill, dueDate } = dueBill;
  if (card.action === 'complete') {
    return planPayment(state, dueBill, space, card, getLocalDate(requestedAt));
  }
  if (card.date && card.date !== dueDate) {
    return { reason: `Its next unpaid date is ${formatDate(dueDate)}.` };
  }
  if (card.action === 'skip') {
    return {
      after: 'Skipped, with no expense',
      buildAction: () =>
        addToast(`${bill.name} skipped`, payBill(dueBill, null)),
    };
  }
  const { date } = moveDue({ date: dueDate, time: null }, card);
  if (date === dueDate) {
    return card.new_time ? NO_TIME_OF_DAY : ALREADY_MOVED;
  }
  const values = buildBillValues({}, space, {
    bill,
    now,
    members: [],
    channels: [],
  });
  const fields = pickChangedFields(
    buildBillFields(values, bill),
    buildBillFields({ ...values, dueDate: date }, bill),
  );
  return {
    after: `Due ${formatDate(date)}`,
    notes: [bill.repeat_rule !== null && 'Its later dates move with it.'],
    buildAction: () =>
      addToast(`${bill.name} moved`, makeUndoable(updateBill(bill.id, fields))),
    openEditor: navigation =>
      navigation.navigate('BillEditor', {
        billId: bill.id,
        proposedValues: { dueDate: date },
      }),
  };
}

export function planBillChange(
  state: RootState,
  card: ChangeCard,
  context: PlanContext,
): PlanResult {
  const { occurrenceKey } = context;
  const bill = billSelectors.selectById(state, card.target_id);
  const space = spaceSelectors.selectById(state, bill?.space_id);
  if (!bill || !space) {
    return DELETED;
  }
  const dueDate = findNextDueDate(bill);
  const amountText = formatMoney(bill.amount, bill.currency);
  const subject = {
    recordId: bill.id,
    occurrenceKey: dueDate,
    title: bill.name,
    before: `${amountText}, ${dueDate ? `due ${formatDate(dueDate)}` : 'paid'}`,
    recipients: getSpaceRecipients(space),
  };
  if (card.action === 'delete') {
    return {
      ...subject,
      after: 'Deleted',
      buildAction: () => addToast('Bill deleted', deleteBill(bill)),
    };
  }
  if (
    !dueDate ||
    (occurrenceKey && occurrenceKey <= (bill.paid_through ?? ''))
  ) {
    return { reason: 'It’s already paid or skipped.' };
  }
  const effect = planDueDateChange(
    state,
    { bill, dueDate },
    space,
    card,
    context,
  );
  return isRefusal(effect) ? effect : { ...subject, ...effect };
}

export function planBudgetChange(
  state: RootState,
  card: BudgetCard,
): PlanResult {
  const { category_id: categoryId, monthly_budget } = card;
  const category = categorySelectors.selectById(state, categoryId);
  const space = spaceSelectors.selectById(state, card.space_id);
  if (!category || !space) {
    return DELETED;
  }
  const describeBudget = (budget: number | null) =>
    budget === null
      ? 'No budget'
      : `${formatMoney(budget, space.currency)} a month`;
  const after = describeBudget(monthly_budget);
  if (category.monthly_budget === monthly_budget) {
    return { reason: `${category.name} already has ${after}.` };
  }
  return {
    recordId: categoryId,
    title: category.name,
    before: describeBudget(category.monthly_budget),
    after,
    recipients: getSpaceRecipients(space),
    buildAction: () =>
      addToast(
        'Budget saved',
        makeUndoable(updateCategory(categoryId, { monthly_budget })),
      ),
    openEditor: navigation =>
      navigation.navigate('CategoryEditor', {
        categoryId,
        proposedValues: {
          budget: formatAmountInput(monthly_budget, space.currency),
        },
      }),
  };
}
