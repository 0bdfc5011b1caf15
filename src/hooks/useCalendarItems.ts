import { useEffect, useMemo } from 'react';
import { createDateRange, type DateRange } from '@/domain/calendar/dateRanges';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import {
  buildCalendarDay,
  buildCalendarDays,
  selectCalendarItems,
  resolveTimedChips,
  type CalendarDay,
} from '@/redux/calendar/calendarItems';
import {
  loadPhoneEvents,
  selectPhoneCalendarIds,
} from '@/redux/calendar/phoneCalendars';
import { useNow } from './useNow';
import { useAppDispatch, useAppSelector } from './useStore';

/** Reads these dates of the phone's chosen calendars into the store. */
export function useLoadPhoneEvents(firstDate: string, lastDate: string): void {
  const dispatch = useAppDispatch();
  const hasCalendars = useAppSelector(selectPhoneCalendarIds).length > 0;
  useEffect(() => {
    if (hasCalendars) {
      dispatch(loadPhoneEvents(firstDate, lastDate));
    }
  }, [dispatch, hasCalendars, firstDate, lastDate]);
}

/** Returns the items of every source that touch the range, in order of their start. */
export function useCalendarItems(
  { firstDate, lastDate, startAt, endAt }: DateRange,
  { isOverview = false } = {},
): CalendarItem[] {
  useLoadPhoneEvents(firstDate, lastDate);
  const query = useMemo(
    () => ({ firstDate, lastDate, startAt, endAt, isOverview }),
    [firstDate, lastDate, startAt, endAt, isOverview],
  );
  const items = useAppSelector(state => selectCalendarItems(state, query));
  const now = useNow();
  return useMemo(() => resolveTimedChips(items, now), [items, now]);
}

export function useCalendarDay(date: string): CalendarDay {
  const items = useCalendarItems(createDateRange(date));
  return useMemo(() => buildCalendarDay(date, items), [date, items]);
}

/** Returns the days of a week or month, each with one summary item for its repeating reminders. */
export function useCalendarOverview(range: DateRange): CalendarDay[] {
  const { firstDate, lastDate } = range;
  const items = useCalendarItems(range, { isOverview: true });
  return useMemo(
    () => buildCalendarDays(createDateRange(firstDate, lastDate), items),
    [firstDate, lastDate, items],
  );
}
