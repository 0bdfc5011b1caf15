import type { Expense, Settlement } from './types';

/** By member id, in the space's currency: positive if the member is owed money. A missing member has 0. */
export type Balances = ReadonlyMap<string, number>;

function addToBalance(
  balances: Map<string, number>,
  memberId: string,
  amount: number,
): void {
  balances.set(memberId, (balances.get(memberId) ?? 0) + amount);
}

export function computeBalances(
  expenses: readonly Pick<Expense, 'payments' | 'shares'>[],
  settlements: readonly Pick<
    Settlement,
    'from_member_id' | 'to_member_id' | 'amount'
  >[] = [],
): Balances {
  const balances = new Map<string, number>();
  for (const { payments, shares } of expenses) {
    payments.forEach(payment =>
      addToBalance(balances, payment.member_id, payment.base_amount),
    );
    shares.forEach(share =>
      addToBalance(balances, share.member_id, -share.base_amount),
    );
  }
  for (const settlement of settlements) {
    addToBalance(balances, settlement.from_member_id, settlement.amount);
    addToBalance(balances, settlement.to_member_id, -settlement.amount);
  }
  return balances;
}

export function mergeBalances(partialBalances: readonly Balances[]): Balances {
  const balances = new Map<string, number>();
  for (const partial of partialBalances) {
    partial.forEach((amount, memberId) =>
      addToBalance(balances, memberId, amount),
    );
  }
  return balances;
}
