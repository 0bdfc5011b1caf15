import { createSelector } from '@reduxjs/toolkit';
import { findConflicts } from '@/domain/calendar/conflicts';
import {
  getDayStart,
  listDates,
  type DateRange,
} from '@/domain/calendar/dateRanges';
import { groupBy, sortByNumber } from '@/domain/collections';
import { getLocalDate } from '@/domain/time';
import type { CalendarItem, CalendarSource } from './calendarItem';
import { CALENDAR_SOURCES } from './sources';

export const selectCalendarItems: CalendarSource = createSelector(
  CALENDAR_SOURCES,
  (...itemsBySource) =>
    sortByNumber(itemsBySource.flat(), item => item.startAt),
);

export function buildCalendarDay(date: string, items: CalendarItem[]) {
  // Nothing in the app can resolve an overlap of two read-only items.
  const conflicts = findConflicts(items.filter(item => item.isBusy)).filter(
    ({ earlierItem, laterItem }) => earlierItem.moveTo ?? laterItem.moveTo,
  );
  const conflictingItems = new Set(
    conflicts.flatMap(({ earlierItem, laterItem }) => [earlierItem, laterItem]),
  );
  return { date, items, conflicts, conflictingItems };
}

export type CalendarDay = ReturnType<typeof buildCalendarDay>;

/** Returns each day of `range`. An item is in every day that it touches. */
export function buildCalendarDays(
  range: DateRange,
  items: CalendarItem[],
): CalendarDay[] {
  const itemsByFirstDate = groupBy(items, item =>
    getLocalDate(Math.max(item.startAt, range.startAt)),
  );
  const days: CalendarDay[] = [];
  for (const date of listDates(range)) {
    const dayStart = getDayStart(date);
    const continuingItems =
      days.at(-1)?.items.filter(item => item.endAt > dayStart) ?? [];
    days.push(
      buildCalendarDay(
        date,
        continuingItems.concat(itemsByFirstDate.get(date) ?? []),
      ),
    );
  }
  return days;
}

/** Prefers the conflict in which `item` starts later, because the overlap sheet offers to move that item. */
export function findItemConflict(
  { conflicts }: CalendarDay,
  item: CalendarItem,
) {
  return (
    conflicts.find(({ laterItem }) => laterItem === item) ??
    conflicts.find(({ earlierItem }) => earlierItem === item)
  );
}
