import vectors from '../../../test-vectors/money.json';
import { getExponent, sumAmounts } from './amounts';
import { convertAmount, findRate } from './conversion';
import { computeCost } from './splits';
import type { SplitMode } from './types';

test.each(Object.entries(vectors.exponents))(
  '%s has exponent %i',
  (currency, expected) => {
    expect(getExponent(currency)).toBe(expected);
  },
);

test.each(vectors.rates)('$name', ({ source, target, date, expected }) => {
  expect(findRate(vectors.daily_rates, source, target, date)).toBe(expected);
});

test.each(vectors.conversions)(
  '$amount $currency at $rate is $expected $target',
  ({ amount, currency, rate, target, expected }) => {
    expect(convertAmount(amount, currency, rate, target)).toBe(expected);
  },
);

test.each(vectors.splits)('$name', vector => {
  const { shares, payments } = computeCost({
    amount: sumAmounts(vector.paid),
    currency: vector.currency,
    rate: vector.rate,
    base_currency: 'EUR',
    split_mode: vector.mode as SplitMode,
    payments: vector.paid.flatMap((amount, index) =>
      amount ? [{ member_id: String(index), amount }] : [],
    ),
    shares: vector.weights.flatMap((weight, index) =>
      weight ? [{ member_id: String(index), weight }] : [],
    ),
  });

  expect(shares.map(share => share.amount)).toEqual(vector.owed);
  expect(shares.map(share => share.base_amount)).toEqual(vector.base_owed);
  expect(payments.map(payment => payment.base_amount)).toEqual(
    vector.base_paid,
  );
});
