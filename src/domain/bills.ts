import type { EntityRecord } from '@/services/api/types';
import { sortByNumber } from './collections';
import { listOccurrences } from './recurrence';
import { getLocalDate } from './time';

export type Bill = EntityRecord<'bills'>;
export type BillTiming = Pick<
  Bill,
  'first_due_date' | 'repeat_rule' | 'paid_through'
>;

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
