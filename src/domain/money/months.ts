/** A month is `YYYY-MM`. A budget month that starts on a later day than the 1st has the name of the month that it starts in. */
import dayjs from 'dayjs';
import type { DateRange } from '../calendar/dateRanges';
import { addDays } from '../time';

const MIN_DAYS_PER_MONTH = 28;

export type DatePeriod = Pick<DateRange, 'firstDate' | 'lastDate'>;

export function isMonth(text: string): boolean {
  return /^\d{4}-(0[1-9]|1[0-2])$/.test(text);
}

/** Plain arithmetic, because it runs for every expense. */
function addMonths(month: string, monthCount: number): string {
  const index =
    Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

/** In a month without `startDay`, the budget month starts on the last day. */
function getFirstDate(month: string, startDay: number): string {
  const day =
    startDay > MIN_DAYS_PER_MONTH
      ? Math.min(startDay, dayjs(`${month}-01`).daysInMonth())
      : startDay;
  return `${month}-${String(day).padStart(2, '0')}`;
}

/** The server has the same rule; both run test-vectors/own-spending.json. */
export function getMonth(date: string, startDay = 1): string {
  const month = date.slice(0, 7);
  return startDay === 1 || date >= getFirstDate(month, startDay)
    ? month
    : addMonths(month, -1);
}

export function getMonthPeriod(month: string, startDay: number): DatePeriod {
  return {
    firstDate: getFirstDate(month, startDay),
    lastDate: addDays(getFirstDate(addMonths(month, 1), startDay), -1),
  };
}

/** Returns `monthCount` months that end with `lastMonth`, earliest first. */
export function listMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(lastMonth, index + 1 - monthCount),
  );
}
