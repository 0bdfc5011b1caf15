import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { EVERYTHING_ID, type CountedExpense } from '@/domain/money/ownShares';
import { listCategoryTotals } from '@/domain/money/totals';
import { categorySelectors } from '@/redux/money/categories';
import {
  selectScopeCategories,
  selectShareContext,
} from '@/redux/money/scopes';
import { selectAcceptedExpenses } from '@/redux/money/spending';
import type { Schemas } from '@/services/api/types';
import { formatList } from '@/text/phrases';
import { hasWholeWords } from '@/text/search';

export type SpendingQuery = Schemas['SpendingQuery'];
type ExpenseFilter = Schemas['ExpenseFilter'];

/** Several spaces are counted as in Everything: the personal expenses and the user's own shares. */
export function getScopeId({ space_ids }: SpendingQuery): string {
  return space_ids.length > 1 ? EVERYTHING_ID : space_ids[0]!;
}

/** Returns an empty text for an empty filter. */
export function describeExpenseFilter({
  category_names,
  note_texts,
}: ExpenseFilter): string {
  const quotes = note_texts.map(text => `“${text}”`).join(' or ');
  return formatList(
    quotes
      ? [...category_names, `expenses that mention ${quotes}`]
      : category_names,
  );
}

/** Takes `(state, query)`. */
export const selectSpending = createSelector(
  [
    (state: RootState, query: SpendingQuery) =>
      selectAcceptedExpenses(state, getScopeId(query)),
    (state: RootState, query: SpendingQuery) =>
      selectScopeCategories(state, getScopeId(query)),
    categorySelectors.selectAll,
    (state: RootState) => selectShareContext(state).countedCategoryIds,
    (_state: RootState, query: SpendingQuery) => query,
  ],
  (scopeExpenses, scopeCategories, categories, countedIds, query) => {
    const { period, space_ids: spaceIds, included, excluded } = query;

    function createPredicate({ category_names, note_texts }: ExpenseFilter) {
      const categoryIds = categories
        .filter(({ name }) => category_names.includes(name))
        .flatMap(({ id }) => [id, countedIds[id]]);
      return ({ category_id, note }: CountedExpense) =>
        (category_id !== null && categoryIds.includes(category_id)) ||
        note_texts.some(text => hasWholeWords(note, text));
    }

    const periodExpenses = scopeExpenses.filter(
      ({ date, space_id }) =>
        date >= period.first_day &&
        date <= period.last_day &&
        spaceIds.includes(space_id),
    );
    const includedExpenses = describeExpenseFilter(included)
      ? periodExpenses.filter(createPredicate(included))
      : periodExpenses;
    const isExcluded = createPredicate(excluded);
    const expenses: CountedExpense[] = includedExpenses.filter(
      expense => !isExcluded(expense),
    );
    return {
      expenses,
      totals: listCategoryTotals(expenses, scopeCategories),
      excludedCount: includedExpenses.length - expenses.length,
    };
  },
);
