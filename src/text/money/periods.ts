import { getHoursInterval, type Hours } from '@/domain/calendar/hours';
import {
  getMonthRange,
  getWeekRange,
  type DateRange,
} from '@/domain/calendar/dateRanges';
import { getMonth } from '@/domain/money/months';
import { addDays } from '@/domain/time';
import type { Schemas } from '@/services/api/types';
import {
  formatDateInSentence,
  formatRelativeDate,
  formatTime,
  hasRelativeName,
} from '../dates';
import { formatMonthName } from './expenses';
import { joinWords } from '../phrases';

export type Period = Schemas['QueryPeriod'];

const WEEK_NAMES = [
  { dayOffset: -7, name: 'last week' },
  { dayOffset: 0, name: 'this week' },
  { dayOffset: 7, name: 'next week' },
];

/** Returns a label such as "Tomorrow" or "Wed 3 Mar – Sun 7 Mar". */
export function formatPeriod(
  { first_day, last_day }: Period,
  today: string,
): string {
  return [...new Set([first_day, last_day])]
    .map(date => formatRelativeDate(date, today))
    .join(' – ');
}

/** Returns the end of a sentence, such as "today", "on Fri 15 Jan", "last week" or "in January". */
export function describePeriod(
  { first_day, last_day }: Period,
  today: string,
): string {
  const equalsRange = ({ firstDate, lastDate }: DateRange) =>
    firstDate === first_day && lastDate === last_day;
  const describeDay = (date: string) => formatDateInSentence(date, today);
  const year = first_day.slice(0, 4);

  if (first_day === last_day) {
    return `${hasRelativeName(first_day, today) ? '' : 'on '}${describeDay(first_day)}`;
  }
  if (equalsRange(getMonthRange(first_day))) {
    return `in ${formatMonthName(getMonth(first_day), today)}`;
  }
  if (first_day === `${year}-01-01` && last_day === `${year}-12-31`) {
    return `in ${year}`;
  }
  const week = WEEK_NAMES.find(({ dayOffset }) =>
    equalsRange(getWeekRange(addDays(today, dayOffset))),
  );
  return (
    week?.name ?? `from ${describeDay(first_day)} to ${describeDay(last_day)}`
  );
}

/** Returns "at 15:00", "before 12:00", "from 17:00" or "between 14:00 and 16:00". */
function describeHours(hours: Hours, date: string): string {
  const { startAt, endAt } = getHoursInterval(date, hours);
  if (hours.start_time === hours.end_time) {
    return `at ${formatTime(startAt)}`;
  }
  if (hours.end_time === '23:59') {
    return `from ${formatTime(startAt)}`;
  }
  return hours.start_time === '00:00'
    ? `before ${formatTime(endAt)}`
    : `between ${formatTime(startAt)} and ${formatTime(endAt)}`;
}

interface ItemFilter {
  period: Period | null;
  hours: Hours | null;
  search_text?: string | null;
}

/** Returns the end of a sentence, such as "tomorrow before 12:00 matching “dentist”". */
export function describeFilter(
  { period, hours, search_text }: ItemFilter,
  today: string,
): string {
  return joinWords(
    period && describePeriod(period, today),
    hours && describeHours(hours, today),
    search_text && `matching “${search_text}”`,
  );
}
