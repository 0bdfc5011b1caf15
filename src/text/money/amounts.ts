import { getExponent } from '@/domain/money/amounts';
import type { DecimalSeparator } from '@/domain/money/parsing';
import type { Money } from '@/domain/money/types';
import { localeSettings } from '../locale';

const formatters = new Map<string, Intl.NumberFormat>();

function formatCurrency(
  amount: number,
  currency: string,
  fractionDigits: number,
): string {
  const key = `${localeSettings.locale}:${currency}:${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(localeSettings.locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter.format(amount / 10 ** getExponent(currency));
}

/** Formats minor units, such as "€1,659.84". */
export function formatMoney(amount: number, currency: string): string {
  return formatCurrency(amount, currency, getExponent(currency));
}

/** Returns text such as "€12.00 + £8.50". */
export function formatMoneySum(amounts: Money[]): string {
  return amounts
    .map(({ amount, currency }) => formatMoney(amount, currency))
    .join(' + ');
}

/** Formats minor units as whole major units, such as "€1,660". */
export function formatRoundedMoney(amount: number, currency: string): string {
  return formatCurrency(amount, currency, 0);
}

/** Lets a long amount break between its currency and its digits, instead of within the digits. */
export function allowLineBreak(amountText: string): string {
  return amountText.replace(/(\D)\u00a0|\u00a0(?=\D)/, '$1 ');
}

export function getDecimalSeparator(): DecimalSeparator {
  return formatMoney(150, 'EUR').includes(',') ? ',' : '.';
}

/** Describes the user's balance in a space. */
export function describeBalance(balance: number, currency: string): string {
  if (balance === 0) {
    return 'You’re settled up';
  }
  const amount = formatMoney(Math.abs(balance), currency);
  return balance > 0 ? `You are owed ${amount}` : `You owe ${amount}`;
}
