import { weakMapMemoize } from '@reduxjs/toolkit';
import { createDateRange } from '@/domain/calendar/dateRanges';
import { listFreeIntervals } from '@/domain/calendar/hours';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { CalendarDay } from '@/redux/calendar/calendarItems';
import { formatLongDate } from '@/text/planner/calendar';
import { formatDuration } from '@/text/dates';
import { formatCount, joinWithCommas } from '@/text/phrases';

const FULL_DAY_MS = 8 * HOUR_MS;
/** What an open item that occupies no time, such as a bill, adds to a day's load. */
const UNTIMED_LOAD_MS = 20 * MINUTE_MS;

export interface DaySummary {
  date: string;
  /** Without the repeating reminders, which an overview does not count. */
  itemCount: number;
  hasRepeatingReminders: boolean;
  /** Time that two items share counts once. */
  busyMs: number;
  conflictCount: number;
  /** From 0 for a free day to 1 for a full one. */
  load: number;
}

export const summarizeDay = weakMapMemoize(
  ({ date, items, conflicts }: CalendarDay): DaySummary => {
    const day = createDateRange(date);
    const countedItems = items.filter(item => !item.isSummary);
    const untimedItems = countedItems.filter(
      item => !item.isBusy && !item.isDone,
    );
    const busyMs = listFreeIntervals(
      day,
      items.filter(item => item.isBusy),
    ).reduce(
      (remainingMs, gap) => remainingMs - (gap.endAt - gap.startAt),
      day.endAt - day.startAt,
    );
    return {
      date,
      itemCount: countedItems.length,
      hasRepeatingReminders: countedItems.length < items.length,
      busyMs,
      conflictCount: conflicts.length,
      load: Math.min(
        1,
        (busyMs + untimedItems.length * UNTIMED_LOAD_MS) / FULL_DAY_MS,
      ),
    };
  },
);

/** Returns text such as "Friday 8 January, today, 3 items, 1 h 30 min busy, 1 overlap". */
export function describeDay(summary: DaySummary, today: string): string {
  const { date, itemCount, hasRepeatingReminders, busyMs, conflictCount } =
    summary;
  return joinWithCommas(
    formatLongDate(date),
    date === today && 'today',
    itemCount > 0 && formatCount(itemCount, 'item'),
    busyMs > 0 && `${formatDuration(Math.ceil(busyMs / MINUTE_MS))} busy`,
    conflictCount > 0 && formatCount(conflictCount, 'overlap'),
    hasRepeatingReminders && 'repeating reminders',
    itemCount === 0 && !hasRepeatingReminders && 'nothing planned',
  );
}
