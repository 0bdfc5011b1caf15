// The server has the same rule; test-vectors/debts.json tests both.
import type { Balances } from '../money/balances';

const MAX_REPAYMENT_COUNT = 50;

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

/** Returns what `repayments` leave of `debts`, or undefined if they pay anything else. */
function subtractRepayments(
  debts: Debt[],
  repayments: Debt[],
): Debt[] | undefined {
  const remainders = debts.map(debt => ({ ...debt }));
  for (const { debtorId, creditorId, amount } of repayments) {
    const remainder = remainders.find(
      debt => debt.debtorId === debtorId && debt.creditorId === creditorId,
    );
    if (!remainder || remainder.amount < amount) {
      return undefined;
    }
    remainder.amount -= amount;
  }
  return remainders.filter(({ amount }) => amount > 0);
}

/**
 * Returns the rest of the oldest plan that `repayments`, latest first, have followed. Simplifying the current
 * balances would pair the members differently after each repayment.
 */
export function planDebts(balances: Balances, repayments: Debt[]): Debt[] {
  let debts = simplifyDebts(balances);
  const earlierBalances = new Map(balances);
  const addAmount = (memberId: string, amount: number) =>
    earlierBalances.set(
      memberId,
      (earlierBalances.get(memberId) ?? 0) + amount,
    );
  const laterRepayments: Debt[] = [];
  for (const repayment of repayments.slice(0, MAX_REPAYMENT_COUNT)) {
    addAmount(repayment.debtorId, -repayment.amount);
    addAmount(repayment.creditorId, repayment.amount);
    laterRepayments.push(repayment);
    debts =
      subtractRepayments(simplifyDebts(earlierBalances), laterRepayments) ??
      debts;
  }
  return debts;
}
