/** The text of a split's fields, and its conversion to and from payments and shares. */
import { sortByNumber } from '@/domain/collections';
import { applySign, scaleToInteger, sumAmounts } from '@/domain/money/amounts';
import { parseDecimal } from '@/domain/money/parsing';
import type { SavedSplit } from '@/domain/money/savedSplits';
import {
  computeOwedAmounts,
  computeProportion,
  FULL_PERCENT_WEIGHT,
  getCustomSplitTolerance,
  PERCENT_EXPONENT,
  type Split,
} from '@/domain/money/splits';
import type { SpaceMember, SplitMode } from '@/domain/money/types';
import {
  formatAmountInput,
  formatDecimalInput,
  parseAmountInput,
} from '@/text/money/amountInput';
import { formatMoney, getDecimalSeparator } from '@/text/money/amounts';

export type SplitSide = 'payments' | 'shares';

/** One member's input for each mode, so that switching modes loses nothing. */
export interface SplitEntry {
  memberId: string;
  paid: string;
  equal: boolean;
  percent: string;
  custom: string;
  shares: number;
}

export interface SplitValues {
  mode: SplitMode;
  /** Null when several members paid their entries' `paid` amounts. */
  payerId: string | null;
  entries: SplitEntry[];
}

export interface SplitTotal {
  amount: number;
  currency: string;
}

export interface SplitProblem {
  title: string;
  message?: string;
}

export const SPLIT_MODE_LABELS: Record<SplitMode, string> = {
  equal: 'Equally',
  percent: 'Percent',
  custom: 'Amounts',
  shares: 'Shares',
};

const UNREADABLE_NUMBER: SplitProblem = {
  title: 'One of these numbers can’t be read',
  message: 'Check its digits and decimal places',
};

function formatPercent(weight: number): string {
  return formatDecimalInput(String(weight / 10 ** PERCENT_EXPONENT));
}

/** Without a `split`, the first of `members` pays and the active ones share equally. */
export function buildSplitValues(
  members: SpaceMember[],
  currency: string,
  split: Partial<Split> = {},
): SplitValues {
  const { split_mode: mode = 'equal', payments = [], shares } = split;
  // The stored order decides who gets the remainder when no participant paid.
  const orderedMembers = sortByNumber(members, member => {
    const index =
      shares?.findIndex(share => share.member_id === member.id) ?? -1;
    return index < 0 ? members.length : index;
  });
  const entries = orderedMembers.flatMap(member => {
    const paid = payments.find(
      payment => payment.member_id === member.id,
    )?.amount;
    const weight = shares
      ? shares.find(share => share.member_id === member.id)?.weight
      : Number(member.is_active);
    const entry: SplitEntry = {
      memberId: member.id,
      paid: paid ? formatAmountInput(paid, currency) : '',
      equal: Boolean(weight),
      percent: weight && mode === 'percent' ? formatPercent(weight) : '',
      custom:
        weight && mode === 'custom' ? formatAmountInput(weight, currency) : '',
      shares: weight && mode === 'shares' ? weight : Number(Boolean(weight)),
    };
    return member.is_active || paid || weight ? [entry] : [];
  });
  const payerId = payments[0]?.member_id ?? members[0]?.id ?? null;
  return { mode, payerId: payments.length > 1 ? null : payerId, entries };
}

export function buildSavedSplitValues(
  members: SpaceMember[],
  currency: string,
  split: SavedSplit,
  payments?: Split['payments'],
): SplitValues {
  return buildSplitValues(
    members,
    currency,
    split.shares.length > 0 ? { ...split, payments } : { payments },
  );
}

/** Returns 0 for an empty field and NaN for unreadable text. */
function parseOptionalAmount(text: string, currency: string): number {
  return parseAmountInput(text.trim() || '0', currency) ?? NaN;
}

function parseWeight(
  entry: SplitEntry,
  mode: SplitMode,
  currency: string,
): number {
  switch (mode) {
    case 'equal':
      return Number(entry.equal);
    case 'shares':
      return entry.shares;
    case 'custom':
      return parseOptionalAmount(entry.custom, currency);
    case 'percent': {
      const decimal = parseDecimal(
        entry.percent.trim().replace(/%$/, '') || '0',
        getDecimalSeparator(),
      );
      return decimal === null
        ? NaN
        : (scaleToInteger(decimal, PERCENT_EXPONENT) ?? NaN);
    }
  }
}

/** An unreadable field becomes NaN, which `findSplitProblem` reports. */
export function parseSplit(
  { mode, payerId, entries }: SplitValues,
  { amount, currency }: SplitTotal,
): Split {
  const payments = payerId
    ? [{ member_id: payerId, amount }]
    : entries.map(entry => ({
        member_id: entry.memberId,
        amount: applySign(parseOptionalAmount(entry.paid, currency), amount),
      }));
  return {
    split_mode: mode,
    payments: payments.filter(payment => payment.amount !== 0),
    shares: entries
      .map(entry => ({
        member_id: entry.memberId,
        weight: parseWeight(entry, mode, currency),
      }))
      .filter(share => share.weight !== 0),
  };
}

function describeDifference(difference: number, text: string): string {
  return difference > 0
    ? `${text} is left to assign`
    : `That is ${text} too much`;
}

function findAmountProblem(
  parts: number[],
  { amount, currency }: SplitTotal,
  tolerance: number,
): SplitProblem | undefined {
  const difference = Math.abs(amount) - Math.abs(sumAmounts(parts));
  if (Number.isNaN(difference)) {
    return UNREADABLE_NUMBER;
  }
  return Math.abs(difference) > tolerance
    ? {
        title: `Amounts must total ${formatMoney(Math.abs(amount), currency)}`,
        message: describeDifference(
          difference,
          formatMoney(Math.abs(difference), currency),
        ),
      }
    : undefined;
}

function findPercentProblem(
  weights: number[],
  { amount, currency }: SplitTotal,
): SplitProblem | undefined {
  const difference = FULL_PERCENT_WEIGHT - sumAmounts(weights);
  if (Number.isNaN(difference)) {
    return UNREADABLE_NUMBER;
  }
  const weight = Math.abs(difference);
  const part = computeProportion(Math.abs(amount), weight, FULL_PERCENT_WEIGHT);
  return weight > 0
    ? {
        title: 'Percentages must total 100%',
        message: describeDifference(
          difference,
          `${formatPercent(weight)}% (${formatMoney(part, currency)})`,
        ),
      }
    : undefined;
}

export function findSplitProblem(
  values: SplitValues,
  side: SplitSide,
  total: SplitTotal,
): SplitProblem | undefined {
  const { payments, shares } = parseSplit(values, total);
  const weights = shares.map(share => share.weight);
  if (side === 'payments') {
    return findAmountProblem(
      payments.map(payment => payment.amount),
      total,
      0,
    );
  }
  if (values.mode === 'percent') {
    return findPercentProblem(weights, total);
  }
  if (values.mode === 'custom') {
    return findAmountProblem(
      weights,
      total,
      shares.length > 0 ? getCustomSplitTolerance(total.currency) : 0,
    );
  }
  return shares.length === 0
    ? { title: 'Choose at least one person' }
    : undefined;
}

/** Returns each participant's amount by member id. While the split is invalid, no remainder is assigned. */
export function previewOwedAmounts(
  values: SplitValues,
  total: SplitTotal,
): Map<string, number> {
  const split = parseSplit(values, total);
  const totalWeight =
    values.mode === 'percent' ? FULL_PERCENT_WEIGHT : Math.abs(total.amount);
  const amounts = findSplitProblem(values, 'shares', total)
    ? split.shares.map(({ weight }) =>
        computeProportion(total.amount, weight || 0, totalWeight),
      )
    : computeOwedAmounts(total.amount, split);
  return new Map(
    split.shares.map((share, index) => [share.member_id, amounts[index]!]),
  );
}
