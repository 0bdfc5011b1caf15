/** A month is `YYYY-MM`. */
import dayjs from 'dayjs';
import { getMonthStart } from '../calendar/dateRanges';

export function isMonth(text: string): boolean {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Returns `monthCount` months that end with `lastMonth`, earliest first. */
export function listMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    getMonth(getMonthStart(`${lastMonth}-01`, index + 1 - monthCount)),
  );
}

/** Returns the number of days from `date` to the end of its month, both included. */
export function countRemainingDays(date: string): number {
  return dayjs(date).daysInMonth() - dayjs(date).date() + 1;
}
