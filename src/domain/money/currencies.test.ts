import { rankByTitle } from '@/text/search';
import { CURRENT_CURRENCIES, sortCurrencies } from './currencies';

test.each([
  ['XCG', 1],
  ['EUR', 1],
  ['BGN', 0],
  ['XAU', 0],
])('the list contains %s %i times', (code, expectedCount) => {
  expect(
    CURRENT_CURRENCIES.filter(currency => currency.code === code),
  ).toHaveLength(expectedCount);
});

test('recent currencies come before the common ones', () => {
  const codes = sortCurrencies(['PLN', 'EUR']).map(({ code }) => code);

  expect(codes.slice(0, 4)).toEqual(['PLN', 'EUR', 'USD', 'GBP']);
});

test.each(['EUR', ' eu'])(
  'a search for %j ranks EUR before the WIR Euro',
  query => {
    const options = [{ title: 'CHE' }, { title: 'EUR' }];

    expect(rankByTitle(options, query)[0]).toEqual({ title: 'EUR' });
  },
);
