import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { findConflicts } from '@/domain/calendar/conflicts';
import {
  getDayStart,
  listDates,
  type DateRange,
} from '@/domain/calendar/dateRanges';
import { hasSameItems } from '@/domain/collections';
import { addDays } from '@/domain/time';
import { createMultiEntrySelector } from '@/redux/cache/createMultiEntrySelector';
import type { CalendarItem, CalendarSource } from './calendarItem';
import { CALENDAR_SOURCES } from './sources';

export const selectCalendarItems: CalendarSource = createMultiEntrySelector(
  CALENDAR_SOURCES,
  (...itemsBySource) =>
    ([] as CalendarItem[])
      .concat(...itemsBySource)
      .sort((first, second) => first.startAt - second.startAt),
);

export function resolveTimedChips(
  items: CalendarItem[],
  now: number,
): CalendarItem[] {
  return items.map(item =>
    item.getChip ? { ...item, chip: item.getChip(now) } : item,
  );
}

export function buildCalendarDay(date: string, items: CalendarItem[]) {
  // Nothing in the app can resolve an overlap of two read-only items.
  const conflicts = findConflicts(items.filter(item => item.isBusy)).filter(
    ({ earlierItem, laterItem }) =>
      earlierItem.isMovable || laterItem.isMovable,
  );
  const conflictingItems = new Set(
    conflicts.flatMap(({ earlierItem, laterItem }) => [earlierItem, laterItem]),
  );
  return { date, items, conflicts, conflictingItems };
}

export type CalendarDay = ReturnType<typeof buildCalendarDay>;

/** `dayEnd` is part of the key, because a day's memoized summary and layout depend on the phone's time zone. */
const getDayBuilder = weakMapMemoize<
  (date: string, dayEnd: number) => (items: CalendarItem[]) => CalendarDay
>(
  date =>
    lruMemoize(
      (items: CalendarItem[]) => buildCalendarDay(date, items),
      hasSameItems,
    ),
  { maxSize: 100 },
);

/**
 * Returns each day of `range`. `items` must be in order of their start, and each is in every day that it touches.
 * A day keeps its identity while its items do.
 */
export function buildCalendarDays(
  range: DateRange,
  items: CalendarItem[],
): CalendarDay[] {
  const days: CalendarDay[] = [];
  let continuingItems: CalendarItem[] = [];
  let index = 0;
  for (const date of listDates(range)) {
    const dayEnd = getDayStart(addDays(date, 1));
    const dayItems = continuingItems;
    for (; index < items.length && items[index]!.startAt < dayEnd; index++) {
      dayItems.push(items[index]!);
    }
    days.push(getDayBuilder(date, dayEnd)(dayItems));
    continuingItems = dayItems.filter(item => item.endAt > dayEnd);
  }
  return days;
}

/** Returns an item that `item` conflicts with, an earlier one if there is any. */
export function findConflictingItem(
  { conflicts }: CalendarDay,
  item: CalendarItem,
): CalendarItem | undefined {
  return (
    conflicts.find(({ laterItem }) => laterItem === item)?.earlierItem ??
    conflicts.find(({ earlierItem }) => earlierItem === item)?.laterItem
  );
}
