import type { Category, Expense } from '@/domain/money/types';
import { parseAmountInput } from '@/text/amountInput';
import { filterByQuery } from '@/text/search';

/** Each distinct note and currency is examined once, because they repeat across thousands of expenses. */
function filterByWord(
  expenses: Expense[],
  categories: Category[],
  word: string,
): Expense[] {
  const notes = new Set(
    filterByQuery(
      [...new Set(expenses.map(({ note }) => note))],
      word,
      note => note,
    ),
  );
  const categoryIds = new Set<string | null>(
    filterByQuery(categories, word, ({ name }) => name).map(({ id }) => id),
  );
  const currencies = [...new Set(expenses.map(({ currency }) => currency))];
  const amounts = new Map(
    currencies.map(currency => [currency, parseAmountInput(word, currency)]),
  );
  return expenses.filter(
    expense =>
      notes.has(expense.note) ||
      categoryIds.has(expense.category_id) ||
      amounts.get(expense.currency) === Math.abs(expense.amount),
  );
}

/** Keeps the expenses for which every word of `query` is in the note or the category, or equals the amount. */
export function searchExpenses(
  expenses: Expense[],
  categories: Category[],
  query: string,
): Expense[] {
  return query
    .split(/\s+/)
    .filter(Boolean)
    .reduce(
      (matches, word) => filterByWord(matches, categories, word),
      expenses,
    );
}
