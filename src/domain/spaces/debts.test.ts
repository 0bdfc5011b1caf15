import fc from 'fast-check';
import vectors from '../../../test-vectors/debts.json';
import { sumAmounts } from '../money/amounts';
import { computeBalances, mergeBalances } from '../money/balances';
import { planDebts, simplifyDebts, type Debt, type Repayment } from './debts';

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

function toDebt([debtorId, creditorId, amount]: (string | number)[]): Debt {
  return { debtorId, creditorId, amount } as Debt;
}

function toRepayment(fields: (string | number)[]): Repayment {
  return { ...toDebt(fields), recordedAt: Number(fields[3]) };
}

function applyRepayments(balances: Map<string, number>, repayments: Debt[]) {
  const settlements = repayments.map(debt => ({
    from_member_id: debt.debtorId,
    to_member_id: debt.creditorId,
    amount: debt.amount,
  }));
  return mergeBalances([balances, computeBalances([], settlements)]);
}

test.each(vectors)(
  '$name',
  ({ balances, repayments = [], latest_expense_at = 0, expected }) => {
    expect(
      planDebts(
        new Map(Object.entries(balances)),
        repayments.map(toRepayment),
        latest_expense_at,
      ),
    ).toEqual(expected.map(toDebt));
  },
);

test('the repayments clear every balance', () => {
  assertForAllBalances(balances => {
    const result = applyRepayments(balances, simplifyDebts(balances));

    expect([...result.values()].filter(Boolean)).toEqual([]);
  });
});

test('repaying some debts changes none of the others', () => {
  assertForAllBalances(balances => {
    const debts = simplifyDebts(balances);
    const repayments = debts.filter((_debt, index) => index % 2 === 0);

    expect(
      planDebts(
        applyRepayments(balances, repayments),
        repayments.map(debt => ({ ...debt, recordedAt: 1 })),
        0,
      ),
    ).toEqual(debts.filter(debt => !repayments.includes(debt)));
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
