import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import {
  createDateRange,
  type DateRange,
} from '../../domain/calendar/dateRanges';
import { findConflicts } from '../../domain/calendar/conflicts';
import { sortByNumber } from '../../domain/collections';
import { useAppSelector } from '../../hooks/useStore';
import type { CalendarItem, CalendarSource } from './calendarItem';
import { CALENDAR_SOURCES } from './sources';

export const selectCalendarItems: CalendarSource = createSelector(
  CALENDAR_SOURCES,
  (...itemsBySource) =>
    sortByNumber(itemsBySource.flat(), item => item.startAt),
);

/** Returns the items of every source that touch the range, in order of their start. */
export function useCalendarItems(
  { firstDate, lastDate, startAt, endAt }: DateRange,
  { isOverview = false } = {},
): CalendarItem[] {
  const query = useMemo(
    () => ({ firstDate, lastDate, startAt, endAt, isOverview }),
    [firstDate, lastDate, startAt, endAt, isOverview],
  );
  return useAppSelector(state => selectCalendarItems(state, query));
}

export function buildCalendarDay(date: string, items: CalendarItem[]) {
  const conflicts = findConflicts(items.filter(item => item.isBusy));
  const conflictingItems = new Set(
    conflicts.flatMap(({ earlierItem, laterItem }) => [earlierItem, laterItem]),
  );
  return { date, items, conflicts, conflictingItems };
}

export type CalendarDay = ReturnType<typeof buildCalendarDay>;

export function useCalendarDay(date: string): CalendarDay {
  const items = useCalendarItems(createDateRange(date));
  return useMemo(() => buildCalendarDay(date, items), [date, items]);
}
