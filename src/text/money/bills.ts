import { countUnpaidDates, type Bill, type DueBill } from '@/domain/bills';
import { countDaysBetween } from '@/domain/calendar/dateRanges';
import { applySavedSplit } from '@/domain/money/savedSplits';
import { computeOwedAmounts } from '@/domain/money/splits';
import type { SpaceMember } from '@/domain/money/types';
import { formatDate, formatDateInSentence } from '../dates';
import { describeOwedAmounts } from './expenses';
import { formatCount } from '../phrases';
import { createMemberNames } from './spaces';

export function describeDueDate(dueDate: string, today: string): string {
  return dueDate < today
    ? `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`
    : `Due ${formatDateInSentence(dueDate, today)}`;
}

export function describeNextPayment(dueBill: DueBill, today: string): string {
  const unpaidCount = countUnpaidDates(dueBill, today);
  return unpaidCount > 1
    ? `For ${formatDate(dueBill.dueDate)}, the first of ${unpaidCount} unpaid dates`
    : describeDueDate(dueBill.dueDate, today);
}

/** Returns text such as "paid by Jonas. Shares: You €600.00 · Jonas €900.00". The user is the first of `members`. */
export function describeSharedPayment(
  bill: Bill,
  amount: number,
  members: SpaceMember[],
): string {
  const userId = members[0]?.user_id ?? '';
  const payerId = bill.payer_member_id ?? members[0]?.id ?? '';
  const split = applySavedSplit(bill, amount, payerId, members);
  const amounts = computeOwedAmounts(amount, split);
  const amountsByMemberId = new Map(
    split.shares.map((share, index) => [share.member_id, amounts[index]!]),
  );
  const payerName = createMemberNames(members, userId).getObject(payerId);
  return `paid by ${payerName}. Shares: ${describeOwedAmounts(amountsByMemberId, bill.currency, members, userId)}`;
}

export const BILL_REPEAT_OPTIONS = [
  { value: null, title: 'Just once' },
  { value: 'FREQ=WEEKLY', title: 'Weekly' },
  { value: 'FREQ=WEEKLY;INTERVAL=2', title: 'Every 2 weeks' },
  { value: 'FREQ=WEEKLY;INTERVAL=4', title: 'Every 4 weeks' },
  { value: 'FREQ=MONTHLY', title: 'Monthly' },
  { value: 'FREQ=MONTHLY;INTERVAL=2', title: 'Every 2 months' },
  { value: 'FREQ=MONTHLY;INTERVAL=3', title: 'Every 3 months' },
  { value: 'FREQ=MONTHLY;INTERVAL=6', title: 'Every 6 months' },
  { value: 'FREQ=MONTHLY;INTERVAL=12', title: 'Yearly' },
];
