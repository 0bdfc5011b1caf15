import type { Category, Expense } from '@/domain/money/types';
import { parseAmountInput } from './amountInput';
import { createTextIndex, listQueryWords, type TextIndex } from '../search';

export function createExpenseIndex<Item extends Expense>(
  expenses: Item[],
  categories: Category[],
): TextIndex<Item> {
  const namesById = new Map<string | null, string>(
    categories.map(({ id, name }) => [id, name]),
  );
  return createTextIndex(
    expenses,
    ({ note, category_id }) => `${note} ${namesById.get(category_id) ?? ''}`,
  );
}

function filterByWord<Item extends Expense>(
  index: TextIndex<Item>,
  word: string,
): TextIndex<Item> {
  const amountsByCurrency: Record<string, number> = {};
  const getAmount = (currency: string) =>
    (amountsByCurrency[currency] ??= parseAmountInput(word, currency) ?? NaN);
  return index.filter(
    ({ item, text }) =>
      text.includes(word) || getAmount(item.currency) === Math.abs(item.amount),
  );
}

/** Keeps the expenses for which every word of `query` is in the note or the category, or equals the amount. */
export function searchExpenses<Item extends Expense>(
  index: TextIndex<Item>,
  query: string,
): Item[] {
  return listQueryWords(query)
    .reduce(filterByWord, index)
    .map(({ item }) => item);
}
