import fc from 'fast-check';
import { MAX_AMOUNT } from '@/domain/money/amounts';
import {
  formatAmountInput,
  getAmountError,
  parseAmountInput,
  parseRateInput,
} from './amountInput';
import { configureLocale } from '../locale';

const setLocale = (locale: string) =>
  configureLocale({ locale, uses24HourClock: true });

beforeEach(() => setLocale('en-GB'));

describe.each(['en-GB', 'de-DE'])('in %s', locale => {
  test.each([
    ['2,55', 255],
    ['1,659.84', 165984],
    ['1.659,84', 165984],
    ['€ 12', 1200],
    [' 12 eur ', 1200],
    ['1\u202f659,84\u00a0€', 165984],
    ['1’659.84', 165984],
    ['1,23,456', 12345600],
    ['1.000.000', 100000000],
    ['R$ 12,50', 1250],
    ['12,50 zł', 1250],
    ['1’234.50 Fr.', 123450],
    ['Fr. 12.–', 1200],
    ['kr. 12,50', 1250],
    ['12+3.50', 1550],
    ['€0,10 + €0,20', 30],
    ['.5', 50],
    ['12.', 1200],
    ['١٢٫٥', 1250],
  ])('%j is %i minor units', (text, expected) => {
    setLocale(locale);

    expect(parseAmountInput(text, 'EUR')).toBe(expected);
  });
});

test.each([
  ['en-GB', 1234000],
  ['de-DE', 1234],
])('%s reads "1,234" as %i minor units of KWD', (locale, expected) => {
  setLocale(locale);

  expect(parseAmountInput('1,234', 'KWD')).toBe(expected);
});

test.each([
  '5k',
  '12 50',
  '1.2.3',
  '1,234,56',
  '-5',
  '1e3',
  '.',
  '12 USD',
  '12+',
  '12-3',
])('%j is not an amount', text => {
  expect(getAmountError(text, 'EUR')).toBe('Enter a number, like 12.50.');
});

test.each([
  ['', 'EUR', 'Enter an amount.'],
  ['0,00', 'EUR', 'Enter an amount above zero.'],
  ['1.234', 'EUR', 'EUR has 2 decimal places.'],
  ['10.5', 'JPY', 'JPY has no decimal places.'],
  ['99999999999', 'EUR', 'That amount is too large.'],
])('%j of %s is refused', (text, currency, expected) => {
  expect(getAmountError(text, currency)).toBe(expected);
});

test.each([
  ['0,130', '0.13'],
  ['0.00000001', '0.00000001'],
  ['0', null],
  ['', null],
])('rate %j is %j', (text, expected) => {
  expect(parseRateInput(text)).toBe(expected);
});

test('a formatted amount parses to the same amount in every locale', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: MAX_AMOUNT }),
    fc.constantFrom('EUR', 'JPY', 'KWD'),
    fc.constantFrom('en-GB', 'de-DE', 'de-CH', 'fr-FR', 'hi-IN', 'ar-EG'),
    (amount, currency, locale) => {
      setLocale(locale);
      expect(
        parseAmountInput(formatAmountInput(amount, currency), currency),
      ).toBe(amount);
    },
  );

  fc.assert(property, { seed: 5, numRuns: 500 });
});
