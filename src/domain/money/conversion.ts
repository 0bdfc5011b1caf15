import Big from 'big.js';
import { addDays } from '../time';
import { applySign, getExponent } from './amounts';

/** By date, the units of each currency for one euro. */
export type RateTable = Record<string, Record<string, string>>;

const MAX_RATE_AGE_DAYS = 7;
const RATE_SIGNIFICANT_DIGITS = 6;
/** Even an airport kiosk stays within this factor of the daily rate. */
const MAX_PLAUSIBLE_RATE_FACTOR = 1.2;

/** Rounds half away from zero, so that a refund cancels its expense exactly. */
export function convertAmount(
  amount: number,
  currency: string,
  rate: string,
  targetCurrency: string,
): number {
  const magnitude = Big(Math.abs(amount))
    .times(rate)
    .times(`1e${getExponent(targetCurrency) - getExponent(currency)}`)
    .round(0, Big.roundHalfUp);
  return applySign(magnitude.toNumber(), amount);
}

/** Yields the rates published on `date` and up to `MAX_RATE_AGE_DAYS` before it, latest first. */
function* generateApplicableRates(table: RateTable, date: string) {
  for (let ageDays = 0; ageDays <= MAX_RATE_AGE_DAYS; ageDays++) {
    yield table[addDays(date, -ageDays)] ?? {};
  }
}

export function findRate(
  table: RateTable,
  source: string,
  target: string,
  date: string,
): string | null {
  if (source === target) {
    return '1';
  }
  for (const rates of generateApplicableRates(table, date)) {
    const { [source]: sourceRate, [target]: targetRate } = rates;
    if (sourceRate && targetRate) {
      return Big(targetRate)
        .div(sourceRate)
        .prec(RATE_SIGNIFICANT_DIGITS)
        .toFixed();
    }
  }
  return null;
}

export function isRatePlausible(rate: string, referenceRate: string): boolean {
  const factor = Number(rate) / Number(referenceRate);
  return Math.max(factor, 1 / factor) <= MAX_PLAUSIBLE_RATE_FACTOR;
}

/** Returns the targets for which `findRate` has a rate. */
export function listConvertibleCurrencies(
  table: RateTable,
  source: string,
  date: string,
): Set<string> {
  const targets = [...generateApplicableRates(table, date)].flatMap(rates =>
    rates[source] ? Object.keys(rates) : [],
  );
  return new Set([source, ...targets]);
}
