import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '@/app/store';
import { sortByNumber } from '@/domain/collections';
import type { Expense, Space } from '@/domain/money/types';
import { addDays } from '@/domain/time';
import {
  updatePreferences,
  type LastCurrency,
} from '@/redux/account/preferences';
import { expenseSelectors } from './expenses';
import { selectSharedSpaces, selectSortedSpaces } from './spaces';

/** After a trip, the editor returns to the space's own currency. */
const MAX_AGE_DAYS = 14;

export function rememberCurrency(
  spaceId: string,
  lastCurrency: LastCurrency,
): AppThunk {
  return (dispatch, getState) => {
    const { lastCurrenciesBySpaceId } = getState().preferences;
    dispatch(
      updatePreferences({
        lastCurrenciesBySpaceId: {
          ...lastCurrenciesBySpaceId,
          [spaceId]: lastCurrency,
        },
      }),
    );
  };
}

/** Returns the currency, and the typed rate if any, that a new expense in `space` starts with. */
export function selectInitialCurrency(
  state: RootState,
  space: Space,
  today: string,
): Pick<LastCurrency, 'currency' | 'rate'> {
  const last = state.preferences.lastCurrenciesBySpaceId[space.id];
  return last?.baseCurrency === space.currency &&
    today <= addDays(last.enteredOn, MAX_AGE_DAYS)
    ? { currency: last.currency, rate: last.rate }
    : { currency: space.currency };
}

/** Returns the shared spaces, starting with the one that last got an expense on this device. */
export const selectRecentSharedSpaces = createSelector(
  [
    selectSharedSpaces,
    (state: RootState) => state.preferences.lastCurrenciesBySpaceId,
  ],
  (spaces, lastCurrencies) =>
    sortByNumber(
      spaces,
      space =>
        -Date.parse(lastCurrencies[space.id]?.enteredOn ?? space.created_at),
    ),
);

function listLatestUses(expenses: Expense[]): [string, string][] {
  const datesByCurrency = new Map<string, string>();
  for (const { currency, date } of expenses) {
    if (date > (datesByCurrency.get(currency) ?? '')) {
      datesByCurrency.set(currency, date);
    }
  }
  return [...datesByCurrency];
}

/** Returns the currencies of the user's expenses, the latest first, and then those of their spaces. */
export const selectRecentCurrencies = createSelector(
  [expenseSelectors.selectCollection, selectSortedSpaces],
  (expenses, spaces) => {
    const usedCurrencies = expenses
      .deriveItems(listLatestUses)
      .toArray()
      .sort(([, firstDate], [, secondDate]) =>
        firstDate < secondDate ? 1 : -1,
      )
      .map(([currency]) => currency);
    return [
      ...new Set([...usedCurrencies, ...spaces.map(space => space.currency)]),
    ];
  },
);
