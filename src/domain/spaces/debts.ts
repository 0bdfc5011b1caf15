// The server has the same rule; test-vectors/debts.json tests both.
import type { Balances } from '../money/balances';

export interface Debt {
  debtorId: string;
  creditorId: string;
  amount: number;
}

interface OpenAmount {
  memberId: string;
  amount: number;
}

/** Returns the balances with `sign`, largest first. Ids break ties, so that every phone shows the same plan. */
function listOpenAmounts(balances: Balances, sign: 1 | -1): OpenAmount[] {
  return [...balances]
    .map(([memberId, balance]) => ({ memberId, amount: balance * sign }))
    .filter(({ amount }) => amount > 0)
    .sort(
      (first, second) =>
        second.amount - first.amount ||
        (first.memberId < second.memberId ? -1 : 1),
    );
}

/** Returns repayments that clear `balances`. There are fewer than members, and nobody both pays and receives. */
export function simplifyDebts(balances: Balances): Debt[] {
  const debtors = listOpenAmounts(balances, -1);
  const creditors = listOpenAmounts(balances, 1);
  const debts: Debt[] = [];

  function addDebt(debtor: OpenAmount, creditor: OpenAmount): void {
    const amount = Math.min(debtor.amount, creditor.amount);
    if (amount > 0) {
      debts.push({
        debtorId: debtor.memberId,
        creditorId: creditor.memberId,
        amount,
      });
      debtor.amount -= amount;
      creditor.amount -= amount;
    }
  }

  // One repayment clears two members whose amounts are equal.
  for (const debtor of debtors) {
    const match = creditors.find(({ amount }) => amount === debtor.amount);
    if (match) {
      addDebt(debtor, match);
    }
  }
  for (const debtor of debtors) {
    creditors.forEach(creditor => addDebt(debtor, creditor));
  }
  return debts;
}
