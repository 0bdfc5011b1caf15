/**
 * Lists show a rejected edit, so that it can be corrected. Totals and balances count only accepted ones.
 * Except for balances, `spaceId` can be `EVERYTHING_ID`. A `month` starts on the space's `month_start_day`.
 */
import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy } from '@/domain/collections';
import { sumAmounts } from '@/domain/money/amounts';
import { computeBalances, mergeBalances } from '@/domain/money/balances';
import { getMonth } from '@/domain/money/months';
import {
  EVERYTHING_ID,
  getBudgetScopeId,
  isOwnExpense,
  listOwnExpenses,
  type CountedExpense,
  type ShareContext,
} from '@/domain/money/ownShares';
import {
  listBudgetStatuses,
  listCategoryTotals,
  sortExpenses,
  sumExpenses,
} from '@/domain/money/totals';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import {
  createEntitySelectors,
  type EntitySelectors,
} from '@/redux/cache/entitySelectors';
import type { RecordCollection } from '@/redux/cache/RecordCollection';
import { selectAcceptedMutations } from '@/redux/sync/writeQueue';
import { selectSpaceCategories } from './categories';
import { expenseSelectors } from './expenses';
import {
  selectForeignSpaces,
  selectMonthStartDay,
  selectScopeCategories,
  selectScopeSpace,
  selectShareContext,
} from './scopes';
import { getSpaceIdArgument, selectOwnMember } from './spaces';
import type { RootState } from '@/app/store';

const NO_EXPENSES: CountedExpense[] = [];

const groupBySpace = weakMapMemoize((expenses: CountedExpense[]) =>
  groupBy(expenses, expense => expense.space_id),
);
const groupByMonth = weakMapMemoize(
  (expenses: CountedExpense[], startDay: number) =>
    groupBy(expenses, expense => getMonth(expense.date, startDay)),
);
const filterBySpace = (expenses: CountedExpense[], spaceId: string) =>
  groupBySpace(expenses).get(spaceId) ?? NO_EXPENSES;
const filterByMonth = (
  expenses: CountedExpense[],
  month: string,
  startDay: number,
) => groupByMonth(expenses, startDay).get(month) ?? NO_EXPENSES;

/** `shareContext` is defined only for Everything. */
function filterByScope(
  expenses: RecordCollection<CountedExpense>,
  spaceId: string,
  shareContext: ShareContext | undefined,
): RecordCollection<CountedExpense> {
  return shareContext
    ? expenses.deriveItems(listOwnExpenses, shareContext)
    : expenses.deriveItems(filterBySpace, spaceId);
}

function listScopeMonths(
  expenses: CountedExpense[],
  startDay: number,
  spaceId: string,
  shareContext: ShareContext | undefined,
): string[] {
  const isInScope = (expense: CountedExpense) =>
    shareContext
      ? isOwnExpense(expense, shareContext)
      : expense.space_id === spaceId;
  const groups = groupByMonth(expenses, startDay);
  return [...groups.keys()].filter(month => groups.get(month)!.some(isInScope));
}

const getMonthArgument = (_state: RootState, _spaceId: string, month: string) =>
  month;
const selectScopeContext = (state: RootState, spaceId: string) =>
  spaceId === EVERYTHING_ID ? selectShareContext(state) : undefined;

function createCollectionSelectors(selectors: EntitySelectors<'expenses'>) {
  const selectByScope = createMultiEntrySelector(
    [selectors.selectCollection, getSpaceIdArgument, selectScopeContext],
    filterByScope,
  );
  // Filtering by month first converts only the shares of the months on screen.
  const selectAllByMonth = createMultiEntrySelector(
    [selectors.selectCollection, getMonthArgument, selectMonthStartDay],
    (expenses, month, startDay) =>
      expenses.deriveItems(filterByMonth, month, startDay),
  );
  const selectByMonth = createMultiEntrySelector(
    [selectAllByMonth, getSpaceIdArgument, selectScopeContext],
    filterByScope,
  );
  return [selectByScope, selectByMonth] as const;
}

const [selectSpaceCollection, selectMonthCollection] =
  createCollectionSelectors(expenseSelectors);

/** Takes `(state, spaceId)` and returns the expenses in no particular order. */
export const selectSpaceExpenses = createMultiEntrySelector(
  [selectSpaceCollection],
  expenses => expenses.toArray(),
);

/** Takes `(state, spaceId)` and returns the months that have expenses, in no particular order. */
export const selectExpenseMonths = createMultiEntrySelector(
  [
    expenseSelectors.selectCollection,
    selectMonthStartDay,
    getSpaceIdArgument,
    selectScopeContext,
  ],
  (expenses, ...scope) => [
    ...new Set(expenses.deriveItems(listScopeMonths, ...scope).toArray()),
  ],
);

/** Takes `(state, spaceId, month)` and returns the latest expense first. */
export const selectMonthExpenses = createMultiEntrySelector(
  [selectMonthCollection],
  expenses => sortExpenses(expenses.toArray()),
);

const filterUnusualCharges = (expenses: CountedExpense[]) =>
  expenses.filter(
    expense => expense.unusual_reason && !expense.is_unusual_dismissed,
  );

/** Takes `(state, spaceId, month)` and returns the flagged expenses that are not dismissed, latest first. */
export const selectUnusualCharges = createMultiEntrySelector(
  [selectMonthCollection],
  expenses =>
    sortExpenses(expenses.deriveItems(filterUnusualCharges).toArray()),
);

/** Takes `(state, spaceId, month, categoryId)` and returns the latest expense first. */
export const selectCategoryExpenses = createMultiEntrySelector(
  [
    selectMonthExpenses,
    selectScopeCategories,
    (
      _state: RootState,
      _spaceId: string,
      _month: string,
      categoryId?: string,
    ) => categoryId,
  ],
  (expenses, categories, categoryId) =>
    listCategoryTotals(expenses, categories).find(
      total => total.category?.id === categoryId,
    )?.expenses ?? NO_EXPENSES,
);

export const acceptedExpenseSelectors = createEntitySelectors(
  'expenses',
  selectAcceptedMutations,
);
export const acceptedSettlementSelectors = createEntitySelectors(
  'settlements',
  selectAcceptedMutations,
);

const [selectAcceptedCollection, selectAcceptedMonthCollection] =
  createCollectionSelectors(acceptedExpenseSelectors);

/** Takes `(state, spaceId)` and returns the expenses in no particular order. */
export const selectAcceptedExpenses = createMultiEntrySelector(
  [selectAcceptedCollection],
  expenses => expenses.toArray(),
);

/** Takes `(state, spaceId, month)` and returns the expenses in no particular order. */
const selectAcceptedMonthExpenses = createMultiEntrySelector(
  [selectAcceptedMonthCollection],
  expenses => expenses.toArray(),
);

/** Takes `(state, spaceId, listedExpenses)`. */
export const selectAcceptedTotal = createMultiEntrySelector(
  [
    selectAcceptedExpenses,
    (_state: RootState, _spaceId: string, listedExpenses: CountedExpense[]) =>
      listedExpenses,
  ],
  (expenses, listedExpenses) => {
    const listedIds = new Set(listedExpenses.map(({ id }) => id));
    return sumExpenses(expenses.filter(({ id }) => listedIds.has(id)));
  },
);

export const selectMonthTotal = createMultiEntrySelector(
  [selectAcceptedMonthCollection],
  expenses => sumAmounts(expenses.computeSubtotals(sumExpenses)),
);

export const selectCategoryTotals = createMultiEntrySelector(
  [selectAcceptedMonthExpenses, selectScopeCategories],
  listCategoryTotals,
);

/** Takes `(state, spaceId, month)`. The personal budgets count shares only if the user chose that, also in Everything. */
export const selectBudgetStatuses = createMultiEntrySelector(
  [
    (state: RootState, spaceId: string, month: string) => {
      const space = selectScopeSpace(state, spaceId);
      return selectCategoryTotals(
        state,
        space ? getBudgetScopeId(space) : spaceId,
        month,
      );
    },
    (state: RootState, spaceId: string) =>
      selectSpaceCategories(
        state,
        selectScopeSpace(state, spaceId)?.id ?? spaceId,
      ),
  ],
  listBudgetStatuses,
);

export const selectBalances = createMultiEntrySelector(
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

const getLatestCreationTime = (expenses: CountedExpense[]) =>
  expenses.reduce(
    (latest, { created_at }) => Math.max(latest, Date.parse(created_at)),
    0,
  );

/** Takes `(state, spaceId)` and returns when the latest expense was added, or 0 if there is none. */
export const selectLatestExpenseTime = createMultiEntrySelector(
  [selectAcceptedCollection],
  expenses => Math.max(0, ...expenses.computeSubtotals(getLatestCreationTime)),
);

export function selectOwnBalance(state: RootState, spaceId: string): number {
  const member = selectOwnMember(state, spaceId);
  return (member && selectBalances(state, spaceId).get(member.id)) ?? 0;
}

/** Takes `(state, month)` and returns the user's shares of the month's shared expenses. */
export const selectMonthShares = createMultiEntrySelector(
  [
    (state: RootState, month: string) =>
      selectAcceptedMonthExpenses(state, EVERYTHING_ID, month),
  ],
  expenses => expenses.filter(expense => expense.isShare),
);

const listYears = (expenses: CountedExpense[]) => [
  ...new Set(expenses.map(({ date }) => date.slice(0, 4))),
];

/** Returns the years whose daily rates Everything needs. */
export const selectRateYears = createMultiEntrySelector(
  [expenseSelectors.selectCollection, selectForeignSpaces],
  (expenses, spaces) => {
    const years = spaces.flatMap(({ id }) =>
      expenses.deriveItems(filterBySpace, id).deriveItems(listYears).toArray(),
    );
    return [...new Set(years)].sort();
  },
);
