import { createSelector } from '@reduxjs/toolkit';
import { findConflicts } from '@/domain/calendar/conflicts';
import { sortByNumber } from '@/domain/collections';
import type { CalendarItem, CalendarSource } from './calendarItem';
import { CALENDAR_SOURCES } from './sources';

export const selectCalendarItems: CalendarSource = createSelector(
  CALENDAR_SOURCES,
  (...itemsBySource) =>
    sortByNumber(itemsBySource.flat(), item => item.startAt),
);

export function buildCalendarDay(date: string, items: CalendarItem[]) {
  const conflicts = findConflicts(items.filter(item => item.isBusy));
  const conflictingItems = new Set(
    conflicts.flatMap(({ earlierItem, laterItem }) => [earlierItem, laterItem]),
  );
  return { date, items, conflicts, conflictingItems };
}

export type CalendarDay = ReturnType<typeof buildCalendarDay>;
