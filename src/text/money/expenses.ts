import { countDaysBetween } from '@/domain/calendar/dateRanges';
import { computeBalances } from '@/domain/money/balances';
import { getMonth, getMonthPeriod } from '@/domain/money/months';
import type { BudgetStatus } from '@/domain/money/totals';
import type { Category, Expense, SpaceMember } from '@/domain/money/types';
import { formatDate } from '../dates';
import { formatMoney } from './amounts';
import { formatCount, formatNames, joinDetails } from '../phrases';

export const NO_CATEGORY_NAME = 'No category';

function getYearFormat(date: string, today: string) {
  return date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
}

function formatMonthBounds(month: string, today: string, startDay: number) {
  const { firstDate, lastDate } = getMonthPeriod(month, startDay);
  const options = { day: 'numeric', month: 'short' } as const;
  return [
    formatDate(firstDate, options),
    formatDate(lastDate, { ...options, year: getYearFormat(lastDate, today) }),
  ];
}

/** Returns "January" or "25 Dec – 24 Jan", with the year if that is not the current one. */
export function formatMonthName(
  month: string,
  today: string,
  startDay = 1,
): string {
  return startDay === 1
    ? formatDate(`${month}-01`, {
        month: 'long',
        year: getYearFormat(month, today),
      })
    : formatMonthBounds(month, today, startDay).join(' – ');
}

/** Returns "in January" or "from 25 Dec to 24 Jan". */
export function describeMonth(
  month: string,
  today: string,
  startDay: number,
): string {
  return startDay === 1
    ? `in ${formatMonthName(month, today)}`
    : `from ${formatMonthBounds(month, today, startDay).join(' to ')}`;
}

export function getExpenseTitle(
  expense: Pick<Expense, 'note'>,
  category: Category | undefined,
): string {
  return expense.note || category?.name || 'Expense';
}

/** Tells apart the other `members` who have the same name, such as deleted accounts, and one who is called "You". */
export function getMemberName(
  member: SpaceMember,
  userId: string,
  members: SpaceMember[],
): string {
  if (member.user_id === userId) {
    return 'You';
  }
  const name = /^you$/i.test(member.name) ? `“${member.name}”` : member.name;
  const namesakes = members
    .filter(other => other.name === member.name && other.user_id !== userId)
    .sort((first, second) =>
      first.created_at + first.id < second.created_at + second.id ? -1 : 1,
    );
  return namesakes.length > 1
    ? `${name} ${namesakes.findIndex(({ id }) => id === member.id) + 1}`
    : name;
}

/** Returns text such as "You €50.00 · Jonas €30.00". */
export function describeOwedAmounts(
  amountsByMemberId: Map<string, number>,
  currency: string,
  members: SpaceMember[],
  userId: string,
): string {
  const parts = members.map(member => {
    const amount = amountsByMemberId.get(member.id);
    return (
      amount !== undefined &&
      `${getMemberName(member, userId, members)}\u00a0${formatMoney(amount, currency)}`
    );
  });
  return joinDetails(...parts);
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
    .map(member => getMemberName(member, userId, members));
  return `${formatNames(names)} ${expense.amount < 0 ? 'got it back' : 'paid'}`;
}

/** Describes how a shared expense changed the user's balance, in words that stay true after a repayment. */
export function describeOwnPart(
  expense: Expense,
  ownMemberId: string,
  currency: string,
): string | null {
  const change = computeBalances([expense]).get(ownMemberId);
  if (!change) {
    return null;
  }
  const amount = formatMoney(Math.abs(change), currency);
  return expense.amount < 0
    ? `${amount} for ${change > 0 ? 'you' : 'others'}`
    : `you ${change > 0 ? 'lent' : 'borrowed'} ${amount}`;
}

export function describeUnusualReason(
  expense: Expense,
  category: Category | undefined,
): string {
  return expense.unusual_reason === 'duplicate'
    ? 'Same amount and note twice in 24 hours'
    : `About ${expense.median_multiple}× the usual for ${category?.name ?? 'its category'}`;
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
  startDay = 1,
): string {
  const amount = formatMoney(Math.abs(budget - spent), currency);
  if (spent > budget) {
    return `${amount} over`;
  }
  const { lastDate } = getMonthPeriod(month, startDay);
  return month === getMonth(today, startDay)
    ? `${amount} left for ${formatCount(countDaysBetween(today, lastDate) + 1, 'day')}`
    : `${amount} left`;
}
