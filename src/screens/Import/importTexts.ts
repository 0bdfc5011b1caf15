import type { ImportRecord, PreviewRow } from '@/redux/imports/imports';
import type { Schemas } from '@/services/api/types';
import { formatDateWithYear } from '@/text/dates';
import { formatMoney } from '@/text/money/amounts';
import {
  formatCount,
  formatList,
  formatNames,
  joinDetails,
} from '@/text/phrases';

export const QUESTION_HINTS: Record<Schemas['ImportQuestion'], string> = {
  columns: 'First check the columns.',
  spending_sign: 'First say which amounts are spending.',
  decimal_separator: 'First say how amounts are written.',
  own_person: 'First choose which person is you.',
  rate: 'First enter the exchange rate.',
};

const ROW_NOUNS: Record<PreviewRow['kind'], string> = {
  expense: 'expense',
  settlement: 'repayment',
  task: 'task',
  subtask: 'subtask',
};

const SKIP_TEXTS: Record<Schemas['RowProblem'], string> = {
  pending: 'is pending or was declined',
  not_a_transaction: 'isn’t a payment',
  invalid_date: 'has no readable date',
  invalid_amount: 'has no readable amount',
  invalid_currency: 'has no known currency',
  unknown_direction: 'could be money in or out',
  extra_cells: 'has more cells than the heading',
  no_payer: 'doesn’t say who paid, and changes no balance',
  unbalanced: 'has shares that don’t add up',
  not_a_task: 'isn’t a task',
};

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Returns "412 expenses, 18 repayments". */
export function describeRowCounts(rows: PreviewRow[]): string {
  return Object.entries(ROW_NOUNS)
    .flatMap(([kind, noun]) => {
      const count = rows.filter(row => row.kind === kind).length;
      return count > 0 ? preventLineBreaks(formatCount(count, noun)) : [];
    })
    .join(', ');
}

/** Returns the sum of the expenses in each currency. */
export function describeTotals(rows: PreviewRow[]): string {
  const totals = new Map<string, number>();
  for (const { kind, amount, currency } of rows) {
    if (kind === 'expense' && amount && currency) {
      totals.set(currency, (totals.get(currency) ?? 0) + amount);
    }
  }
  return formatList(
    [...totals].map(([currency, total]) => formatMoney(total, currency)),
  );
}

export function listSortedDates(rows: PreviewRow[]): string[] {
  return [...new Set(rows.flatMap(row => row.date ?? []))].sort();
}

export function describeDateRange(rows: PreviewRow[]): string {
  const dates = listSortedDates(rows);
  return [...new Set([...dates.slice(0, 1), ...dates.slice(-1)])]
    .map(date => preventLineBreaks(formatDateWithYear(date)))
    .join(' – ');
}

export function describeSkippedRow(row: Schemas['SkippedRow']): string {
  return `Row ${row.number} ${SKIP_TEXTS[row.reason]}`;
}

export function describeMatch({ kind, match }: PreviewRow): string | undefined {
  const name = match?.note ? `“${match.note}”` : `the ${ROW_NOUNS[kind]}`;
  return match
    ? `Looks like ${name} of ${formatDateWithYear(match.date)}`
    : undefined;
}

export function describeRecords(records: Schemas['MatchedRecord'][]): string {
  return formatNames(
    records.map(
      ({ note, date }) =>
        `${note ? `“${note}”` : 'the entry'} of ${preventLineBreaks(formatDateWithYear(date))}`,
    ),
  );
}

export function describeOutdatedRecords(
  records: Schemas['MatchedRecord'][],
): string {
  return `An earlier import added ${describeRecords(records)}. Delete what was changed or removed in Splitwise, or the balances will differ.`;
}

/** Returns "Is owed €66.66 · Owes ¥1,250". */
export function describeBalances(
  balances: Pick<Schemas['PreviewBalance'], 'amount' | 'currency'>[],
): string {
  const describeSide = (verb: string, sign: number) => {
    const amounts = balances
      .filter(({ amount }) => Math.sign(amount) === sign)
      .map(({ amount, currency }) => formatMoney(Math.abs(amount), currency));
    return amounts.length > 0 && `${verb} ${formatList(amounts)}`;
  };
  return (
    joinDetails(describeSide('Is owed', 1), describeSide('Owes', -1)) ||
    'Is settled up'
  );
}

export function describeUndo({ kept_count }: ImportRecord): string {
  return joinDetails(
    'Undone',
    kept_count > 0 && `${formatCount(kept_count, 'row')} kept`,
  );
}
