/**
 * "Everything": the personal expenses and the user's shares of shared spaces, in the currency and categories of the personal
 * space. The server has the same rules; both run test-vectors/own-spending.json.
 */
import { groupBy } from '../collections';
import { sumAmounts } from './amounts';
import { convertAmount, findRate, type RateTable } from './conversion';
import type { Category, Expense, Money, Space } from './types';

/** The spending selectors and routes take it instead of a space's id. */
export const EVERYTHING_ID = 'everything';

/** For a share, `base_amount` and `category_id` are replaced by what Everything counts. */
export interface CountedExpense extends Expense {
  isShare?: boolean;
  /** The share, if it has no exchange rate. `base_amount` is then 0. */
  unconvertedShare?: Money;
}

export interface ShareContext {
  personalSpaceId: string;
  currenciesBySpaceId: Record<string, string>;
  ownMemberIdsBySpaceId: Record<string, string>;
  /** The result of `mapCategoryIds`. */
  countedCategoryIds: Record<string, string>;
  rates: RateTable;
}

/** Returns the id of the space, or of Everything, whose spending the budgets of `space` count. */
export function getBudgetScopeId(space: Space): string {
  return space.kind === 'personal' && space.budgets_include_shares
    ? EVERYTHING_ID
    : space.id;
}

const getNameKey = (category: Category) => category.name.toLowerCase();

/** Returns the personal category with the same name, or else the only one with the same icon. */
function matchCategory(
  category: Category,
  personalCategories: Category[],
): Category | undefined {
  const iconMatches = personalCategories.filter(
    ({ icon }) => icon === category.icon && icon !== 'other',
  );
  return (
    personalCategories.find(
      other => getNameKey(other) === getNameKey(category),
    ) ?? (iconMatches.length === 1 ? iconMatches[0] : undefined)
  );
}

/** Maps each category's id to the one that it counts under. Those without a personal match are merged by name. */
export function mapCategoryIds(
  categories: Category[],
  personalSpaceId: string,
): Record<string, string> {
  const personalCategories = categories.filter(
    category => category.space_id === personalSpaceId,
  );
  const unmatchedIdsByName = new Map<string, string>();

  function getCountedId(category: Category): string {
    const match = matchCategory(category, personalCategories);
    if (match) {
      return match.id;
    }
    const id = unmatchedIdsByName.get(getNameKey(category)) ?? category.id;
    unmatchedIdsByName.set(getNameKey(category), id);
    return id;
  }

  return Object.fromEntries(
    categories.map(category => [category.id, getCountedId(category)]),
  );
}

/** Returns the first of `amounts` that needs no rate, or else converts the first that has one. */
function convertShare(
  amounts: Money[],
  targetCurrency: string,
  date: string,
  rates: RateTable,
): number | null {
  const exactAmount = amounts.find(
    ({ currency }) => currency === targetCurrency,
  );
  if (exactAmount) {
    return exactAmount.amount;
  }
  for (const { amount, currency } of amounts) {
    const rate = findRate(rates, currency, targetCurrency, date);
    if (rate) {
      return convertAmount(amount, currency, rate, targetCurrency);
    }
  }
  return null;
}

function findOwnShare(expense: Expense, context: ShareContext) {
  const memberId = context.ownMemberIdsBySpaceId[expense.space_id];
  return expense.shares.find(share => share.member_id === memberId);
}

export function isOwnExpense(expense: Expense, context: ShareContext): boolean {
  return (
    expense.space_id === context.personalSpaceId ||
    findOwnShare(expense, context) !== undefined
  );
}

function extractOwnShare(
  expense: Expense,
  context: ShareContext,
): CountedExpense | undefined {
  const currency = context.currenciesBySpaceId[expense.space_id];
  const targetCurrency = context.currenciesBySpaceId[context.personalSpaceId];
  const share = findOwnShare(expense, context);
  if (!share || !currency || !targetCurrency) {
    return undefined;
  }
  const spaceShare = { amount: share.base_amount, currency };
  const amount = convertShare(
    [spaceShare, { amount: share.amount, currency: expense.currency }],
    targetCurrency,
    expense.date,
    context.rates,
  );
  return {
    ...expense,
    base_amount: amount ?? 0,
    category_id: context.countedCategoryIds[expense.category_id ?? ''] ?? null,
    isShare: true,
    unconvertedShare: amount === null ? spaceShare : undefined,
  };
}

export function listOwnExpenses(
  expenses: Expense[],
  context: ShareContext,
): CountedExpense[] {
  return expenses.flatMap(expense =>
    expense.space_id === context.personalSpaceId
      ? expense
      : (extractOwnShare(expense, context) ?? []),
  );
}

export function sumByCurrency(amounts: readonly Money[]): Money[] {
  return [...groupBy(amounts, ({ currency }) => currency)].map(
    ([currency, group]) => ({
      currency,
      amount: sumAmounts(group.map(({ amount }) => amount)),
    }),
  );
}

/** Returns what a total of `expenses` leaves out, by currency. */
export function sumUnconvertedShares(
  expenses: readonly CountedExpense[],
): Money[] {
  return sumByCurrency(
    expenses.flatMap(expense => expense.unconvertedShare ?? []),
  );
}
