import { lazy, mixed, object, string } from 'yup';
import { findRate, type RateTable } from '@/domain/money/conversion';
import { getDefaultSplit } from '@/domain/money/savedSplits';
import type { ExpenseCreate, Space, SpaceMember } from '@/domain/money/types';
import {
  createAmountSchema,
  formatAmountInput,
  formatDecimalInput,
  parseAmountInput,
  parseRateInput,
} from '@/text/money/amountInput';
import { createTextSchema } from '../fieldSchemas';
import {
  buildSavedSplitValues,
  buildSplitValues,
  findSplitProblem,
  parseSplit,
  type SplitTotal,
  type SplitValues,
} from './splitForm';

export interface ExpenseValues {
  spaceId: string;
  baseCurrency: string;
  amount: string;
  isRefund: boolean;
  currency: string;
  /** Null follows the daily rate. */
  rate: string | null;
  date: string;
  note: string;
  categoryId: string | null;
  aiCategoryConfidence: number | null;
  receiptImageId: string | null;
  split: SplitValues;
}

export function buildExpenseValues(
  source: Partial<ExpenseCreate>,
  space: Space,
  members: SpaceMember[],
  today: string,
): ExpenseValues {
  const { amount = 0, currency = space.currency } = source;
  return {
    spaceId: space.id,
    baseCurrency: space.currency,
    amount: amount ? formatAmountInput(amount, currency) : '',
    isRefund: amount < 0,
    currency,
    rate:
      source.rate && currency !== space.currency
        ? formatDecimalInput(source.rate)
        : null,
    date: source.date ?? today,
    note: source.note ?? '',
    categoryId: source.category_id ?? null,
    aiCategoryConfidence: source.ai_category_confidence ?? null,
    receiptImageId: source.receipt_image_id ?? null,
    split: source.shares
      ? buildSplitValues(members, currency, source)
      : buildSavedSplitValues(
          members,
          currency,
          getDefaultSplit(space, members),
          source.payments,
        ),
  };
}

/** The amount is 0 while its text is invalid. */
export function parseTotal({
  amount,
  currency,
  isRefund,
}: ExpenseValues): SplitTotal {
  const magnitude = parseAmountInput(amount, currency) ?? 0;
  return { amount: isRefund ? -magnitude : magnitude, currency };
}

export function findDailyRate(
  values: ExpenseValues,
  rates: RateTable,
): string | null {
  return findRate(rates, values.currency, values.baseCurrency, values.date);
}

export function resolveRate(
  values: ExpenseValues,
  rates: RateTable,
): string | null {
  return values.rate === null
    ? findDailyRate(values, rates)
    : parseRateInput(values.rate);
}

export function createExpenseSchema(rates: RateTable) {
  return object({
    amount: lazy((_amount, { parent }) => createAmountSchema(parent.currency)),
    rate: string()
      .nullable()
      .test(
        'rate',
        'Enter the exchange rate.',
        (_rate, { parent }) => resolveRate(parent, rates) !== null,
      ),
    note: createTextSchema(200),
    split: mixed().test(
      'split',
      'The split doesn’t add up.',
      (_split, { parent }) => {
        const total = parseTotal(parent);
        return (
          !total.amount ||
          !(
            findSplitProblem(parent.split, 'payments', total) ??
            findSplitProblem(parent.split, 'shares', total)
          )
        );
      },
    ),
  });
}

/** `values` must be valid for `createExpenseSchema(rates)`. */
export function buildExpenseBody(
  id: string,
  values: ExpenseValues,
  rates: RateTable,
): ExpenseCreate {
  const total = parseTotal(values);
  return {
    id,
    space_id: values.spaceId,
    date: values.date,
    note: values.note,
    category_id: values.categoryId,
    ai_category_confidence: values.aiCategoryConfidence,
    receipt_image_id: values.receiptImageId,
    rate: resolveRate(values, rates)!,
    base_currency: values.baseCurrency,
    ...total,
    ...parseSplit(values.split, total),
  };
}
