import { useMemo } from 'react';
import { createDateRange, type DateRange } from '@/domain/calendar/dateRanges';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import {
  buildCalendarDay,
  selectCalendarItems,
  type CalendarDay,
} from '@/redux/calendar/calendarItems';
import { useNow } from './useNow';
import { useAppSelector } from './useStore';

/** Returns the items of every source that touch the range, in order of their start. */
export function useCalendarItems(
  { firstDate, lastDate, startAt, endAt }: DateRange,
  { isOverview = false } = {},
): CalendarItem[] {
  const query = useMemo(
    () => ({ firstDate, lastDate, startAt, endAt, isOverview }),
    [firstDate, lastDate, startAt, endAt, isOverview],
  );
  const items = useAppSelector(state => selectCalendarItems(state, query));
  const now = useNow();
  return useMemo(
    () =>
      items.map(item =>
        item.getChip ? { ...item, chip: item.getChip(now) } : item,
      ),
    [items, now],
  );
}

export function useCalendarDay(date: string): CalendarDay {
  const items = useCalendarItems(createDateRange(date));
  return useMemo(() => buildCalendarDay(date, items), [date, items]);
}
