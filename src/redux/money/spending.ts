/** Totals and balances. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from '@/domain/collections';
import { computeBalances, mergeBalances } from '@/domain/money/balances';
import { getMonth } from '@/domain/money/months';
import {
  listBudgetStatuses,
  listCategoryTotals,
  sortExpenses,
  sumExpenses,
  sumMemberShares,
} from '@/domain/money/totals';
import type { Expense } from '@/domain/money/types';
import { selectSpaceCategories } from './categories';
import { expenseSelectors } from './expenses';
import { selectSpaceSettlements } from './settlements';
import {
  getSpaceIdArgument,
  selectOwnMember,
  selectSharedSpaces,
} from './spaces';
import type { RootState } from '@/app/store';

const NO_EXPENSES: Expense[] = [];

const groupBySpace = weakMapMemoize((expenses: Expense[]) =>
  groupBy(expenses, expense => expense.space_id),
);
const groupByMonth = weakMapMemoize((expenses: Expense[]) =>
  groupBy(expenses, expense => getMonth(expense.date)),
);
const filterBySpace = (expenses: Expense[], spaceId: string) =>
  groupBySpace(expenses).get(spaceId) ?? NO_EXPENSES;
const filterByMonth = (expenses: Expense[], month: string) =>
  groupByMonth(expenses).get(month) ?? NO_EXPENSES;
const listMonths = (expenses: Expense[]) => [...groupByMonth(expenses).keys()];

const selectSpaceCollection = createSelector(
  [expenseSelectors.selectCollection, getSpaceIdArgument],
  (expenses, spaceId) => expenses.deriveItems(filterBySpace, spaceId),
);

const selectMonthCollection = createSelector(
  [
    selectSpaceCollection,
    (_state: RootState, _spaceId: string, month: string) => month,
  ],
  (expenses, month) => expenses.deriveItems(filterByMonth, month),
);

/** Takes `(state, spaceId)` and returns the expenses in no particular order. */
export const selectSpaceExpenses = createSelector(
  [selectSpaceCollection],
  expenses => expenses.toArray(),
);

/** Takes `(state, spaceId)` and returns the months that have expenses, in no particular order. */
export const selectExpenseMonths = createSelector(
  [selectSpaceCollection],
  expenses => [...new Set(expenses.deriveItems(listMonths).toArray())],
);

/** Takes `(state, spaceId, month)` and returns the latest expense first. */
export const selectMonthExpenses = createSelector(
  [selectMonthCollection],
  expenses => sortExpenses(expenses.toArray()),
);

export const selectMonthTotal = createSelector(
  [selectMonthCollection],
  expenses =>
    expenses
      .computeSubtotals(sumExpenses)
      .reduce((total, subtotal) => total + subtotal, 0),
);

export const selectCategoryTotals = createSelector(
  [selectMonthExpenses, selectSpaceCategories],
  listCategoryTotals,
);

export const selectBudgetStatuses = createSelector(
  [selectCategoryTotals, selectSpaceCategories],
  listBudgetStatuses,
);

export const selectBalances = createSelector(
  [selectSpaceCollection, selectSpaceSettlements],
  (expenses, settlements) =>
    mergeBalances([
      ...expenses.computeSubtotals(computeBalances),
      computeBalances([], settlements),
    ]),
);

export function selectOwnBalance(state: RootState, spaceId: string): number {
  const member = selectOwnMember(state, spaceId);
  return (member && selectBalances(state, spaceId).get(member.id)) ?? 0;
}

const selectOwnShare = createSelector(
  [selectMonthExpenses, selectOwnMember],
  (expenses, member) => sumMemberShares(expenses, member?.id),
);

/** Returns the user's part of the month's shared expenses, by currency. */
export function selectOwnSharedTotals(
  state: RootState,
  month: string,
): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { id, currency } of selectSharedSpaces(state)) {
    const share = selectOwnShare(state, id, month);
    if (share !== 0) {
      totals.set(currency, (totals.get(currency) ?? 0) + share);
    }
  }
  return totals;
}
