import { addDays } from '../time';
import type { Settlement } from './types';

const DUPLICATE_WINDOW_DAYS = 3;

export type SettlementFields = Pick<
  Settlement,
  'from_member_id' | 'to_member_id' | 'amount' | 'date'
>;

/** The payer and the recipient may record one repayment under different dates. */
export function isDuplicateSettlement(
  first: SettlementFields,
  second: SettlementFields,
): boolean {
  return (
    first.from_member_id === second.from_member_id &&
    first.to_member_id === second.to_member_id &&
    first.amount === second.amount &&
    first.date >= addDays(second.date, -DUPLICATE_WINDOW_DAYS) &&
    first.date <= addDays(second.date, DUPLICATE_WINDOW_DAYS)
  );
}
