/** Totals and balances. They are memoized per cache chunk, so an edit recomputes one chunk of the expenses. */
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
const sumChunk = weakMapMemoize(sumExpenses);
const computeChunkBalances = weakMapMemoize(computeBalances);

const selectSpaceChunks = createSelector(
  [expenseSelectors.selectChunks, getSpaceIdArgument],
  (chunks, spaceId) =>
    chunks.map(chunk => groupBySpace(chunk).get(spaceId) ?? NO_EXPENSES),
);

const selectMonthChunks = createSelector(
  [
    selectSpaceChunks,
    (_state: RootState, _spaceId: string, month: string) => month,
  ],
  (chunks, month) =>
    chunks.map(chunk => groupByMonth(chunk).get(month) ?? NO_EXPENSES),
);

/** Takes `(state, spaceId)` and returns the expenses in no particular order. */
export const selectSpaceExpenses = createSelector([selectSpaceChunks], chunks =>
  NO_EXPENSES.concat(...chunks),
);

/** Takes `(state, spaceId)` and returns the months that have expenses, in no particular order. */
export const selectExpenseMonths = createSelector(
  [selectSpaceChunks],
  chunks => [
    ...new Set(chunks.flatMap(chunk => [...groupByMonth(chunk).keys()])),
  ],
);

/** Takes `(state, spaceId, month)` and returns the latest expense first. */
export const selectMonthExpenses = createSelector([selectMonthChunks], chunks =>
  sortExpenses(chunks.flat()),
);

export const selectMonthTotal = createSelector([selectMonthChunks], chunks =>
  chunks.reduce((total, chunk) => total + sumChunk(chunk), 0),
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
  [selectSpaceChunks, selectSpaceSettlements],
  (chunks, settlements) =>
    mergeBalances([
      ...chunks.map(chunk => computeChunkBalances(chunk)),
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
