import { data as packagedCurrencies } from 'currency-codes';
import { sortByNumber } from '../collections';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF'];

// The amendments to ISO 4217 since the edition of June 2024, which currency-codes contains.
const WITHDRAWN_CODES = ['ANG', 'BGN', 'CUC'];
const ADDED_CURRENCIES = [
  {
    code: 'XCG',
    currency: 'Caribbean Guilder',
    countries: ['Curaçao', 'Sint Maarten'],
  },
];

// ISO 4217 lists metals, bond units and test codes under the placeholder countries "Zz01" and so on.
export const CURRENT_CURRENCIES = [...packagedCurrencies, ...ADDED_CURRENCIES]
  .filter(
    ({ code, countries }) =>
      !WITHDRAWN_CODES.includes(code) && !/^zz/i.test(countries[0] ?? ''),
  )
  .sort((first, second) => (first.code < second.code ? -1 : 1));

/** Returns the currencies of `recentCodes`, then the common ones, then the others by code. */
export function sortCurrencies(recentCodes: string[]) {
  const firstCodes = [...recentCodes, ...COMMON_CODES];
  return sortByNumber(CURRENT_CURRENCIES, ({ code }) =>
    firstCodes.includes(code) ? firstCodes.indexOf(code) : firstCodes.length,
  );
}
