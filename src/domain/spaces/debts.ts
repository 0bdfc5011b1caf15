// The server has the same rule; test-vectors/debts.json tests both.
import type { Balances } from '../money/balances';

export interface Debt {
  debtorId: string;
  creditorId: string;
  amount: number;
}

export interface Repayment extends Debt {
  recordedAt: number;
}

function applyRepayment(
  balances: Map<string, number>,
  { debtorId, creditorId, amount }: Debt,
): void {
  balances.set(debtorId, (balances.get(debtorId) ?? 0) + amount);
  balances.set(creditorId, (balances.get(creditorId) ?? 0) - amount);
}

/** Returns the members whose balance has `sign`, largest first. Ids break ties, so that every phone shows the same plan. */
function listMemberIds(balances: Balances, sign: 1 | -1): string[] {
  return [...balances]
    .filter(([, balance]) => balance * sign > 0)
    .sort(
      ([firstId, firstBalance], [secondId, secondBalance]) =>
        (secondBalance - firstBalance) * sign || (firstId < secondId ? -1 : 1),
    )
    .map(([memberId]) => memberId);
}

/**
 * Returns repayments that clear `balances`, preferring the pairs of `previousDebts`. There are fewer than members, and
 * nobody both pays and receives.
 */
export function simplifyDebts(
  balances: Balances,
  previousDebts: Debt[] = [],
): Debt[] {
  const openBalances = new Map(balances);
  const getOpenBalance = (memberId: string) => openBalances.get(memberId) ?? 0;
  const debts: Debt[] = [];

  function addDebt(debtorId: string, creditorId: string): void {
    const amount = Math.min(
      -getOpenBalance(debtorId),
      getOpenBalance(creditorId),
    );
    if (amount > 0) {
      const debt = { debtorId, creditorId, amount };
      debts.push(debt);
      applyRepayment(openBalances, debt);
    }
  }

  previousDebts.forEach(debt => addDebt(debt.debtorId, debt.creditorId));
  const debtorIds = listMemberIds(openBalances, -1);
  const creditorIds = listMemberIds(openBalances, 1);
  // One repayment clears two members whose amounts are equal.
  for (const debtorId of debtorIds) {
    const matchingId = creditorIds.find(
      creditorId => getOpenBalance(creditorId) === -getOpenBalance(debtorId),
    );
    if (matchingId) {
      addDebt(debtorId, matchingId);
    }
  }
  for (const debtorId of debtorIds) {
    creditorIds.forEach(creditorId => addDebt(debtorId, creditorId));
  }
  return debts;
}

/**
 * Pairs the members as of `latestExpenseAt`, and keeps the pairs through each later repayment. Simplifying the current
 * balances would pair them differently after each of `repayments` (latest first).
 */
export function planDebts(
  balances: Balances,
  repayments: Repayment[],
  latestExpenseAt: number,
): Debt[] {
  const laterRepayments = repayments.filter(
    ({ recordedAt }) => recordedAt > latestExpenseAt,
  );
  const runningBalances = new Map(balances);
  for (const repayment of laterRepayments) {
    applyRepayment(runningBalances, {
      ...repayment,
      amount: -repayment.amount,
    });
  }
  let debts = simplifyDebts(runningBalances);
  for (const repayment of laterRepayments.reverse()) {
    applyRepayment(runningBalances, repayment);
    debts = simplifyDebts(runningBalances, debts);
  }
  return debts;
}
