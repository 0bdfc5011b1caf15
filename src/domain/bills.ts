import type { EntityRecord } from '@/services/api/types';
import { getDayStart } from './calendar/dateRanges';
import { sortByNumber } from './collections';
import { listOccurrences, type Schedule } from './recurrence';
import { addDays, combineDateAndTime, getLocalDate } from './time';

export type Bill = EntityRecord<'bills'>;
export type BillTiming = Pick<
  Bill,
  'first_due_date' | 'repeat_rule' | 'paid_through' | 'reminder_lead_days'
>;

export interface DueBill {
  bill: Bill;
  dueDate: string;
}

const LONGEST_MONTH_LENGTH = 31;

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

/**
 * Returns the bill's schedule, moved earlier by its lead days. A repeat rule names a fixed day of the month, so
 * around the end of a short month the lead is shorter, but a reminder never comes after its due date.
 */
export function getBillReminderSchedule(
  bill: BillTiming,
  time: string,
  timeZone: string,
): Schedule {
  const { first_due_date, repeat_rule, reminder_lead_days } = bill;
  const monthDay = Number(first_due_date.slice(-2)) - reminder_lead_days;
  const isInPreviousMonth = repeat_rule?.includes('MONTHLY') && monthDay < 1;
  return {
    startAt: combineDateAndTime(
      addDays(first_due_date, -reminder_lead_days),
      time,
      timeZone,
    ),
    timeZone,
    repeatRule: isInPreviousMonth
      ? `${repeat_rule};BYMONTHDAY=${LONGEST_MONTH_LENGTH + monthDay}`
      : repeat_rule,
  };
}

/** Returns the occurrence of `reminderSchedule` that announces `dueDate`, if it has one. */
export function findReminderTime(
  reminderSchedule: Schedule,
  dueDate: string,
  leadDays: number,
): number | undefined {
  const { timeZone } = reminderSchedule;
  return listOccurrences(
    reminderSchedule,
    getDayStart(addDays(dueDate, -leadDays), timeZone),
    getDayStart(addDays(dueDate, 1), timeZone),
    1,
  )[0];
}

/** Returns the due date that a reminder on `reminderDate` announces, if there is one. */
export function findAnnouncedDueDate(
  bill: BillTiming,
  reminderDate: string,
): string | undefined {
  return listDueDates(
    bill,
    reminderDate,
    addDays(reminderDate, bill.reminder_lead_days),
  ).at(-1);
}
