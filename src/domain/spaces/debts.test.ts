import fc from 'fast-check';
import { sumAmounts } from '../money/amounts';
import { computeBalances, mergeBalances } from '../money/balances';
import { simplifyDebts } from './debts';

const toBalances = (amounts: Record<string, number>) =>
  new Map(Object.entries(amounts));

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

test('a chain of debts becomes one repayment', () => {
  expect(simplifyDebts(toBalances({ ana: -10, ben: 0, cy: 10 }))).toEqual([
    { debtorId: 'ana', creditorId: 'cy', amount: 10 },
  ]);
});

test('equal amounts are paired, which saves a repayment', () => {
  expect(
    simplifyDebts(toBalances({ ana: -7, ben: -4, cy: 5, di: 4, ed: 2 })),
  ).toHaveLength(3);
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
