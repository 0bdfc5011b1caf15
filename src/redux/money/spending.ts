/** Lists show a rejected edit, so that it can be corrected. Totals and balances count only accepted ones. */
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
import { createEntitySelectors } from '@/redux/cache/entitySelectors';
import { selectAcceptedMutations } from '@/redux/sync/writeQueue';
import { selectSpaceCategories } from './categories';
import { expenseSelectors } from './expenses';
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

const getMonthArgument = (_state: RootState, _spaceId: string, month: string) =>
  month;

const selectSpaceCollection = createSelector(
  [expenseSelectors.selectCollection, getSpaceIdArgument],
  (expenses, spaceId) => expenses.deriveItems(filterBySpace, spaceId),
);

const selectMonthCollection = createSelector(
  [selectSpaceCollection, getMonthArgument],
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

const acceptedExpenseSelectors = createEntitySelectors(
  'expenses',
  selectAcceptedMutations,
);
const acceptedSettlementSelectors = createEntitySelectors(
  'settlements',
  selectAcceptedMutations,
);

const selectAcceptedCollection = createSelector(
  [acceptedExpenseSelectors.selectCollection, getSpaceIdArgument],
  (expenses, spaceId) => expenses.deriveItems(filterBySpace, spaceId),
);

const selectAcceptedMonthCollection = createSelector(
  [selectAcceptedCollection, getMonthArgument],
  (expenses, month) => expenses.deriveItems(filterByMonth, month),
);

/** Takes `(state, spaceId)` and returns the expenses in no particular order. */
export const selectAcceptedExpenses = createSelector(
  [selectAcceptedCollection],
  expenses => expenses.toArray(),
);

/** Takes `(state, spaceId, month)` and returns the expenses in no particular order. */
export const selectAcceptedMonthExpenses = createSelector(
  [selectAcceptedMonthCollection],
  expenses => expenses.toArray(),
);

export const selectAcceptedTotal = createSelector(
  [
    acceptedExpenseSelectors.selectAll,
    (_state: RootState, listedExpenses: Expense[]) => listedExpenses,
  ],
  (expenses, listedExpenses) => {
    const listedIds = new Set(listedExpenses.map(({ id }) => id));
    return sumExpenses(expenses.filter(({ id }) => listedIds.has(id)));
  },
);

export const selectMonthTotal = createSelector(
  [selectAcceptedMonthCollection],
  expenses =>
    expenses
      .computeSubtotals(sumExpenses)
      .reduce((total, subtotal) => total + subtotal, 0),
);

export const selectCategoryTotals = createSelector(
  [selectAcceptedMonthExpenses, selectSpaceCategories],
  listCategoryTotals,
);

export const selectBudgetStatuses = createSelector(
  [selectCategoryTotals, selectSpaceCategories],
  listBudgetStatuses,
);

export const selectBalances = createSelector(
  [
    selectAcceptedCollection,
    acceptedSettlementSelectors.selectAll,
    getSpaceIdArgument,
  ],
  (expenses, settlements, spaceId) =>
    mergeBalances([
      ...expenses.computeSubtotals(computeBalances),
      computeBalances(
        [],
        settlements.filter(settlement => settlement.space_id === spaceId),
      ),
    ]),
);

export function selectOwnBalance(state: RootState, spaceId: string): number {
  const member = selectOwnMember(state, spaceId);
  return (member && selectBalances(state, spaceId).get(member.id)) ?? 0;
}

const selectOwnShare = createSelector(
  [selectAcceptedMonthExpenses, selectOwnMember],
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
