import type { EntityRecord } from '@/services/api/types';
import { sortByNumber } from './collections';
import { deriveId } from './ids';
import { sumByCurrency } from './money/ownShares';
import type { Money, SpaceMember } from './money/types';
import { listOccurrences } from './recurrence';
import { getLocalDate } from './time';

export type Bill = EntityRecord<'bills'>;
export type BillTiming = Pick<
  Bill,
  'first_due_date' | 'repeat_rule' | 'paid_through'
>;

export const DUE_SOON_DAY_COUNT = 7;

export const BILL_DEFAULTS = {
  payer_member_id: null,
  split_mode: 'equal',
  shares: [],
  is_automatic: false,
  is_private: false,
} satisfies Partial<Bill>;

export interface DueBill {
  bill: Bill;
  dueDate: string;
}

/** Due dates have no zone, so they are expanded as midnights in UTC. */
function expandDueDates(
  bill: BillTiming,
  from: number,
  to: number,
  maxCount?: number,
): string[] {
  const schedule = {
    startAt: Date.parse(bill.first_due_date),
    timeZone: 'UTC',
    repeatRule: bill.repeat_rule,
  };
  return listOccurrences(schedule, from, to, maxCount).map(instant =>
    getLocalDate(instant, 'UTC'),
  );
}

/** Both dates are inclusive. */
export function listDueDates(
  bill: BillTiming,
  firstDate: string,
  lastDate: string,
): string[] {
  return expandDueDates(bill, Date.parse(firstDate), Date.parse(lastDate) + 1);
}

export function findDueDateFrom(
  bill: BillTiming,
  date: string,
): string | undefined {
  return expandDueDates(bill, Date.parse(date), Infinity, 1)[0];
}

/** Returns the earliest unpaid due date, which can be in the past. */
export function findNextDueDate(bill: BillTiming): string | undefined {
  const from = bill.paid_through ? Date.parse(bill.paid_through) + 1 : 0;
  return expandDueDates(bill, from, Infinity, 1)[0];
}

/** Returns the bills that have an unpaid due date, the earliest first. */
export function listDueBills(bills: Bill[]): DueBill[] {
  const dueBills = bills.flatMap(bill => {
    const dueDate = findNextDueDate(bill);
    return dueDate ? [{ bill, dueDate }] : [];
  });
  return sortByNumber(dueBills, ({ dueDate }) => Date.parse(dueDate));
}

/** Returns how many due dates up to `lastDate` are unpaid. */
export function countUnpaidDates(
  { bill, dueDate }: DueBill,
  lastDate: string,
): number {
  return listDueDates(bill, dueDate, lastDate).length;
}

/** Returns what is unpaid up to `lastDate`, by currency. */
export function sumUnpaidAmounts(
  dueBills: DueBill[],
  lastDate: string,
): Money[] {
  return sumByCurrency(
    dueBills
      .filter(({ dueDate }) => dueDate <= lastDate)
      .map(dueBill => ({
        amount: dueBill.bill.amount * countUnpaidDates(dueBill, lastDate),
        currency: dueBill.bill.currency,
      })),
  );
}

/** Returns the latest paid or skipped date, unless a new schedule has replaced it. */
export function findLastPaidDate(bill: BillTiming): string | undefined {
  const date = bill.paid_through;
  return date && findDueDateFrom(bill, date) === date ? date : undefined;
}

/** Every device derives the same id, so that the server records the expense once. */
export function getPaymentId({ bill, dueDate }: DueBill): string {
  return deriveId(bill.id, dueDate);
}

/** Returns the payer and the participants who have left the bill's space. */
export function listFormerMembers(
  bill: Pick<Bill, 'payer_member_id' | 'shares'>,
  members: SpaceMember[],
): SpaceMember[] {
  const memberIds = [
    bill.payer_member_id,
    ...bill.shares.map(share => share.member_id),
  ];
  return members.filter(
    member => !member.is_active && memberIds.includes(member.id),
  );
}
