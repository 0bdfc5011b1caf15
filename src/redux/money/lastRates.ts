import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import type { Expense } from '@/domain/money/types';
import { spaceSelectors } from './spaces';
import { acceptedExpenseSelectors } from './spending';

const getSortKey = (expense: Expense) =>
  `${expense.date} ${expense.created_at}`;

const selectLatestExpensesByPair = createSelector(
  [acceptedExpenseSelectors.selectAll, spaceSelectors.selectAll],
  (expenses, spaces) => {
    const baseCurrencies = new Map(
      spaces.map(space => [space.id, space.currency]),
    );
    const latestExpenses = new Map<string, Expense>();
    for (const expense of expenses) {
      const baseCurrency = baseCurrencies.get(expense.space_id);
      if (expense.currency === baseCurrency) {
        continue;
      }
      const pair = `${expense.currency}/${baseCurrency}`;
      const latestExpense = latestExpenses.get(pair);
      if (!latestExpense || getSortKey(expense) > getSortKey(latestExpense)) {
        latestExpenses.set(pair, expense);
      }
    }
    return latestExpenses;
  },
);

/** Returns the rate of the latest expense that converts `currency` to `baseCurrency`. */
export function selectLastRate(
  state: RootState,
  currency: string,
  baseCurrency: string,
): string | undefined {
  return selectLatestExpensesByPair(state).get(`${currency}/${baseCurrency}`)
    ?.rate;
}
