import { CURRENT_CURRENCIES } from './currencies';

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
