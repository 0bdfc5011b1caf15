import Big from 'big.js';
import { applySign, getExponent, sumAmounts } from './amounts';
import { convertAmount } from './conversion';
import type { Expense, ExpenseCost } from './types';

/** The weights of a percentage split are hundredths of a percent. */
export const PERCENT_EXPONENT = 2;
export const FULL_PERCENT_WEIGHT = 10_000;

type ComputedCost = Pick<
  Expense,
  Exclude<keyof ExpenseCost, 'base_currency'> | 'base_amount'
>;
export type Split = Pick<ExpenseCost, 'split_mode' | 'payments' | 'shares'>;

/** Returns the minor units, worth 0.01, by which the amounts of a custom split may miss the total. */
export function getCustomSplitTolerance(currency: string): number {
  return Math.floor(10 ** getExponent(currency) / 100);
}

export function buildEqualSplit(
  amount: number,
  payerId: string,
  participantIds: string[],
): Split {
  return {
    split_mode: 'equal',
    payments: [{ member_id: payerId, amount }],
    shares: participantIds.map(id => ({ member_id: id, weight: 1 })),
  };
}

function assignRemainder(
  total: number,
  parts: number[],
  remainderIndex: number,
): number[] {
  const remainder = total - sumAmounts(parts);
  return parts.map((part, index) =>
    index === remainderIndex ? part + remainder : part,
  );
}

/** Returns `weight` / `totalWeight` of `total`, rounded toward zero. */
export function computeProportion(
  total: number,
  weight: number,
  totalWeight: number,
): number {
  const magnitude = Big(Math.abs(total))
    .times(weight)
    .div(totalWeight)
    .round(0, Big.roundDown);
  return applySign(magnitude.toNumber() || 0, total);
}

export function allocateAmount(
  total: number,
  weights: number[],
  remainderIndex: number,
): number[] {
  const totalWeight = sumAmounts(weights);
  const parts = weights.map(weight =>
    computeProportion(total, weight, totalWeight),
  );
  return assignRemainder(total, parts, remainderIndex);
}

export function findLargestIndex(amounts: number[]): number {
  const magnitudes = amounts.map(Math.abs);
  return magnitudes.indexOf(Math.max(...magnitudes));
}

/** Returns the index of the participant who paid most; the first one on a tie or if none paid. */
function findRemainderIndex({ payments, shares }: Split): number {
  return findLargestIndex(
    shares.map(
      share =>
        payments.find(payment => payment.member_id === share.member_id)
          ?.amount ?? 0,
    ),
  );
}

/** Returns what each of the split's participants owes of `amount`. */
export function computeOwedAmounts(amount: number, split: Split): number[] {
  const weights = split.shares.map(share => share.weight);
  const remainderIndex = findRemainderIndex(split);
  return split.split_mode === 'custom'
    ? assignRemainder(
        amount,
        weights.map(weight => applySign(weight, amount)),
        remainderIndex,
      )
    : allocateAmount(amount, weights, remainderIndex);
}

/** Computes the fields that the server will store for `cost`. Both run test-vectors/money.json. */
export function computeCost(cost: ExpenseCost): ComputedCost {
  const { amount, currency, rate, split_mode } = cost;
  const baseAmount = convertAmount(amount, currency, rate, cost.base_currency);
  const paidAmounts = cost.payments.map(payment => payment.amount);
  const paidBaseAmounts = allocateAmount(
    baseAmount,
    paidAmounts,
    findLargestIndex(paidAmounts),
  );
  const owedAmounts = computeOwedAmounts(amount, cost);
  const owedBaseAmounts = allocateAmount(
    baseAmount,
    owedAmounts,
    findRemainderIndex(cost),
  );
  return {
    amount,
    currency,
    rate,
    split_mode,
    base_amount: baseAmount,
    payments: cost.payments.map((payment, index) => ({
      ...payment,
      base_amount: paidBaseAmounts[index]!,
    })),
    shares: cost.shares.map((share, index) => ({
      ...share,
      amount: owedAmounts[index]!,
      base_amount: owedBaseAmounts[index]!,
    })),
  };
}

/** Returns only the inputs of a cost, in a fixed key order. */
export function extractCost(
  source: Omit<ExpenseCost, 'base_currency'>,
  baseCurrency: string,
): ExpenseCost {
  return {
    amount: source.amount,
    currency: source.currency,
    rate: source.rate,
    base_currency: baseCurrency,
    split_mode: source.split_mode,
    payments: source.payments.map(({ member_id, amount }) => ({
      member_id,
      amount,
    })),
    shares: source.shares.map(({ member_id, weight }) => ({
      member_id,
      weight,
    })),
  };
}

function serializeCost({ payments, shares, ...fields }: ExpenseCost): string {
  const parts = [...payments, ...shares].map(part => JSON.stringify(part));
  return JSON.stringify([fields, parts.sort()]);
}

/** Compares two results of `extractCost`. Each device lists the members in its own order, which is ignored. */
export function isSameCost(first: ExpenseCost, second: ExpenseCost): boolean {
  return serializeCost(first) === serializeCost(second);
}
