import Big from 'big.js';
import { data as currencies } from 'currency-codes';

export const MAX_AMOUNT = 10 ** 12 - 1;

const EXPONENTS = new Map(currencies.map(({ code, digits }) => [code, digits]));

/** Returns the number of decimal places that ISO 4217 gives `currency`. */
export function getExponent(currency: string): number {
  return EXPONENTS.get(currency) ?? 2;
}

/** Returns `decimal` times 10^`exponent`, or null if that is not an integer. */
export function scaleToInteger(
  decimal: string,
  exponent: number,
): number | null {
  const scaled = Big(decimal).times(`1e${exponent}`);
  return scaled.mod(1).eq(0) ? scaled.toNumber() : null;
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Gives `magnitude` the sign of `signedAmount`, and never returns -0. */
export function applySign(magnitude: number, signedAmount: number): number {
  return signedAmount < 0 ? 0 - magnitude : magnitude;
}
