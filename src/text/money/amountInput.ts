/** Converts between numbers and the text of their fields, in the phone's locale. */
import Big from 'big.js';
import { string } from 'yup';
import {
  getExponent,
  MAX_AMOUNT,
  scaleToInteger,
} from '@/domain/money/amounts';
import { parseDecimal } from '@/domain/money/parsing';
import { getDecimalSeparator } from './amounts';

const CURRENCY_SIGN = '[a-z]{0,3}[$¢£¥฿￥\\u20a0-\\u20c0]';
/** The abbreviations on price tags. Other letters are refused, because "5k" is not 5. */
const CURRENCY_ABBREVIATION =
  '(zł|zl|s?fr|[dns]?kr|kč|kc|ft|lei|rp|rs|rm|r|tl|ksh|dhs?|din|s/|лв|руб|грн|円|元|원|đ)\\.?';
const MAX_RATE = 1e9;
const MAX_RATE_DECIMALS = 18;

export function formatDecimalInput(decimal: string): string {
  return decimal.replace('.', getDecimalSeparator());
}

/** Returns the text of an amount field for the magnitude of `amount`, such as "12.50" or "12". */
export function formatAmountInput(amount: number, currency: string): string {
  const exponent = getExponent(currency);
  const decimal = Big(amount)
    .abs()
    .div(10 ** exponent)
    .toFixed(exponent);
  return formatDecimalInput(decimal.replace(/\.0+$/, ''));
}

function parseTerm(text: string, currency: string): string | null {
  const unit = `(${currency}|${CURRENCY_SIGN}|${CURRENCY_ABBREVIATION})`;
  const number = text
    .trim()
    .replace(new RegExp(`^${unit}|${unit}$`, 'i'), '')
    // "12.-" is a whole amount.
    .replace(/[.,][-–]\s*$/, '');
  return parseDecimal(number, getDecimalSeparator());
}

/** Reads one amount, or a sum such as "12+3.50". */
function parseMajorUnits(text: string, currency: string): string | null {
  const terms = text.split('+').map(term => parseTerm(term, currency));
  return terms.every(term => term !== null)
    ? terms.reduce((sum, term) => sum.plus(term), Big(0)).toFixed()
    : null;
}

/** Reads an amount as people type it and returns minor units, or null. */
export function parseAmountInput(
  text: string,
  currency: string,
): number | null {
  const decimal = parseMajorUnits(text, currency);
  const amount =
    decimal === null ? null : scaleToInteger(decimal, getExponent(currency));
  return amount !== null && amount <= MAX_AMOUNT ? amount : null;
}

/** Returns why `text` is not a positive amount of `currency`, or undefined if it is one. */
export function getAmountError(
  text: string,
  currency: string,
): string | undefined {
  if (parseAmountInput(text, currency)) {
    return undefined;
  }
  const decimal = parseMajorUnits(text, currency);
  const exponent = getExponent(currency);
  if (decimal === null) {
    return text.trim()
      ? `Enter a number, like ${formatAmountInput(1250, currency)}.`
      : 'Enter an amount.';
  }
  if (scaleToInteger(decimal, exponent) === null) {
    return `${currency} has ${exponent || 'no'} decimal places.`;
  }
  return Big(decimal).eq(0)
    ? 'Enter an amount above zero.'
    : 'That amount is too large.';
}

/** The yup rule of a field that holds a positive amount of `currency`. */
export function createAmountSchema(
  currency: string,
  { isOptional = false } = {},
) {
  return string().test((text = '', context) => {
    const message =
      isOptional && !text.trim() ? undefined : getAmountError(text, currency);
    return !message || context.createError({ message });
  });
}

/** Reads a positive exchange rate, or returns null. */
export function parseRateInput(text: string): string | null {
  const rate = Big(parseDecimal(text, getDecimalSeparator()) ?? 0).round(
    MAX_RATE_DECIMALS,
  );
  return rate.gt(0) && rate.lt(MAX_RATE) ? rate.toFixed() : null;
}
