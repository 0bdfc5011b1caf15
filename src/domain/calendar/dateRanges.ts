import dayjs from 'dayjs';
import { addDays, combineDateAndTime, DAY_MS, getWeekdayIndex } from '../time';

export const DAYS_PER_WEEK = 7;

/** From `startAt` (inclusive) to `endAt` (exclusive). */
export interface Interval {
  startAt: number;
  endAt: number;
}

/** Whole days in the phone's zone. Both dates are inclusive. */
export interface DateRange extends Interval {
  firstDate: string;
  lastDate: string;
}

/** Returns whether any part of `item`, which may have no duration, is in `interval`. */
export function intersectsInterval(
  item: Interval,
  interval: Interval,
): boolean {
  return (
    item.startAt < interval.endAt &&
    (item.startAt >= interval.startAt || item.endAt > interval.startAt)
  );
}

export function getDayStart(date: string, timeZone?: string): number {
  return combineDateAndTime(date, '00:00', timeZone);
}

export function createDateRange(
  firstDate: string,
  lastDate = firstDate,
): DateRange {
  return {
    firstDate,
    lastDate,
    startAt: getDayStart(firstDate),
    endAt: getDayStart(addDays(lastDate, 1)),
  };
}

/** Returns the week of `date`, from Monday to Sunday. */
export function getWeekRange(date: string): DateRange {
  const monday = addDays(date, -getWeekdayIndex(date));
  return createDateRange(monday, addDays(monday, DAYS_PER_WEEK - 1));
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return dayjs(date).date(1).add(monthOffset, 'month').format('YYYY-MM-DD');
}

export function getMonthRange(date: string): DateRange {
  return createDateRange(
    getMonthStart(date),
    addDays(getMonthStart(date, 1), -1),
  );
}

/** Returns the first day of each month from that of `firstDate` to that of `lastDate`. */
export function listMonthStarts(firstDate: string, lastDate: string): string[] {
  const length =
    dayjs(getMonthStart(lastDate)).diff(getMonthStart(firstDate), 'month') + 1;
  return Array.from({ length }, (_, index) => getMonthStart(firstDate, index));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function listDates({ firstDate, lastDate }: DateRange): string[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

/** Returns the seven dates of each week that `range` touches. */
export function listWeeks(range: DateRange): string[][] {
  const weeks = [];
  let week = getWeekRange(range.firstDate);
  while (week.firstDate <= range.lastDate) {
    weeks.push(listDates(week));
    week = getWeekRange(addDays(week.lastDate, 1));
  }
  return weeks;
}

export function isValidDate(text: string): boolean {
  return new Date(text).toJSON() === `${text}T00:00:00.000Z`;
}
