// Each selector covers the current month of every space, and returns a new array of memoized items.
import type { RootState } from '@/app/store';
import { sortByNumber } from '@/domain/collections';
import { getMonth } from '@/domain/money/months';
import type { BudgetStatus } from '@/domain/money/totals';
import type { Expense } from '@/domain/money/types';
import { selectSortedSpaces } from '@/redux/money/spaces';
import {
  selectBudgetStatuses,
  selectUnusualCharges,
} from '@/redux/money/spending';

/** Returns the most used budget first. */
export function selectBudgetWarnings(
  state: RootState,
  today: string,
): BudgetStatus[] {
  const statuses = selectSortedSpaces(state).flatMap(space =>
    selectBudgetStatuses(
      state,
      space.id,
      getMonth(today, space.month_start_day),
    ),
  );
  return sortByNumber(
    statuses.filter(status => status.level !== 'normal'),
    status => -status.percent,
  );
}

export function selectCurrentUnusualCharges(
  state: RootState,
  today: string,
): Expense[] {
  return selectSortedSpaces(state).flatMap(space =>
    selectUnusualCharges(
      state,
      space.id,
      getMonth(today, space.month_start_day),
    ),
  );
}
