import { computeBalances } from '@/domain/money/balances';
import { countRemainingDays, getMonth } from '@/domain/money/months';
import type { BudgetStatus } from '@/domain/money/totals';
import type { Category, Expense, SpaceMember } from '@/domain/money/types';
import { formatDate } from './dates';
import { formatMoney } from './money';
import { formatCount, formatNames } from './phrases';

export const NO_CATEGORY_NAME = 'No category';

/** Returns "January", with its year if that is not the current one. */
export function formatMonthName(month: string, today: string): string {
  const year = month.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return formatDate(`${month}-01`, { month: 'long', year });
}

export function getExpenseTitle(
  expense: Pick<Expense, 'note'>,
  category: Category | undefined,
): string {
  return expense.note || category?.name || 'Expense';
}

export function getMemberName(member: SpaceMember, userId: string): string {
  return member.user_id === userId ? 'You' : member.name;
}

export function describePayers(
  expense: Expense,
  members: SpaceMember[],
  userId: string,
): string {
  const names = members
    .filter(member =>
      expense.payments.some(payment => payment.member_id === member.id),
    )
    .map(member => getMemberName(member, userId));
  return `${formatNames(names)} ${expense.amount < 0 ? 'got it back' : 'paid'}`;
}

/** Describes how a shared expense changes the user's balance, or returns null if it does not. */
export function describeOwnPart(
  expense: Expense,
  ownMemberId: string,
  currency: string,
): string | null {
  const change = computeBalances([expense]).get(ownMemberId);
  return change
    ? `you ${change > 0 ? 'lent' : 'owe'} ${formatMoney(Math.abs(change), currency)}`
    : null;
}

export function describeUnusualReason(
  expense: Expense,
  category: Category | undefined,
): string {
  return expense.unusual_reason === 'duplicate'
    ? 'Same amount and note twice in 24 hours'
    : `About ${expense.median_multiple}× your usual for ${category?.name ?? 'its category'}`;
}

export function describeBudgetWarning({
  category,
  spent,
  budget,
  percent,
}: BudgetStatus): string {
  return spent > budget
    ? `${category.name} is over budget`
    : `${category.name} is at ${percent}% of its budget`;
}

export function describeRemainingBudget(
  { spent, budget }: BudgetStatus,
  currency: string,
  month: string,
  today: string,
): string {
  const amount = formatMoney(Math.abs(budget - spent), currency);
  if (spent > budget) {
    return `${amount} over`;
  }
  return month === getMonth(today)
    ? `${amount} left for ${formatCount(countRemainingDays(today), 'day')}`
    : `${amount} left`;
}
