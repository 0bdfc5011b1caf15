import fc from 'fast-check';
import vectors from '../../../test-vectors/debts.json';
import { sumAmounts } from '../money/amounts';
import { computeBalances, mergeBalances } from '../money/balances';
import { simplifyDebts } from './debts';

const arbitraryBalances = fc
  .array(fc.integer({ min: -20, max: 20 }), { maxLength: 12 })
  .map(
    amounts =>
      new Map(
        [...amounts, 0 - sumAmounts(amounts)].map((amount, index) => [
          `member-${index}`,
          amount,
        ]),
      ),
  );

function assertForAllBalances(check: (balances: Map<string, number>) => void) {
  fc.assert(fc.property(arbitraryBalances, check), { seed: 1 });
}

test.each(vectors)('$name', ({ balances, expected }) => {
  expect(simplifyDebts(new Map(Object.entries(balances)))).toEqual(
    expected.map(([debtorId, creditorId, amount]) => ({
      debtorId,
      creditorId,
      amount,
    })),
  );
});

test('the repayments clear every balance', () => {
  assertForAllBalances(balances => {
    const settlements = simplifyDebts(balances).map(debt => ({
      from_member_id: debt.debtorId,
      to_member_id: debt.creditorId,
      amount: debt.amount,
    }));
    const result = mergeBalances([balances, computeBalances([], settlements)]);

    expect([...result.values()].filter(Boolean)).toEqual([]);
  });
});

test('there are fewer repayments than members', () => {
  assertForAllBalances(balances => {
    expect(simplifyDebts(balances).length).toBeLessThan(balances.size);
  });
});

test('the plan does not depend on the order of the balances', () => {
  assertForAllBalances(balances => {
    expect(simplifyDebts(new Map([...balances].reverse()))).toEqual(
      simplifyDebts(balances),
    );
  });
});
