import { groupBy, sortByNumber } from '../collections';
import { sumAmounts } from './amounts';
import type { Category, Expense } from './types';

const WARNING_PERCENT = 80;

export interface CategoryTotal {
  /** Undefined for the expenses without a category. */
  category: Category | undefined;
  expenses: Expense[];
  amount: number;
}

export interface BudgetStatus {
  category: Category;
  budget: number;
  spent: number;
  /** Rounded down, so that 100 means that the budget is used up. */
  percent: number;
  level: 'normal' | 'warning' | 'exhausted';
}

export function sumExpenses(expenses: readonly Expense[]): number {
  return sumAmounts(expenses.map(expense => expense.base_amount));
}

/** Returns a total for each category that has expenses, largest first. */
export function listCategoryTotals(
  expenses: readonly Expense[],
  categories: readonly Category[],
): CategoryTotal[] {
  const categoriesById = new Map<string | null, Category>(
    categories.map(category => [category.id, category]),
  );
  const totals = [
    ...groupBy(expenses, expense => categoriesById.get(expense.category_id)),
  ].map(([category, group]) => ({
    category,
    expenses: group,
    amount: sumExpenses(group),
  }));
  return sortByNumber(totals, total => -total.amount);
}

function getBudgetLevel(percent: number): BudgetStatus['level'] {
  if (percent >= 100) {
    return 'exhausted';
  }
  return percent >= WARNING_PERCENT ? 'warning' : 'normal';
}

/** Returns the status of each category that has a budget, the most used first. */
export function listBudgetStatuses(
  totals: readonly CategoryTotal[],
  categories: readonly Category[],
): BudgetStatus[] {
  const statuses = categories.flatMap(category => {
    const budget = category.monthly_budget;
    if (budget === null) {
      return [];
    }
    const spent =
      totals.find(total => total.category?.id === category.id)?.amount ?? 0;
    const percent = Math.floor((spent * 100) / budget);
    return [
      { category, budget, spent, percent, level: getBudgetLevel(percent) },
    ];
  });
  return sortByNumber(statuses, status => -status.percent);
}

/** Returns a copy, latest date first, and within a date the last entered first. */
export function sortExpenses<Item extends Expense>(
  expenses: readonly Item[],
): Item[] {
  return [...groupBy(expenses, expense => expense.date)]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? 1 : -1))
    .flatMap(([, group]) =>
      sortByNumber(group, expense => -Date.parse(expense.created_at)),
    );
}
