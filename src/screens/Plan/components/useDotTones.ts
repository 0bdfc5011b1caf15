import type { CalendarItem } from '@/redux/calendar/calendarItem';
import { useCalendarItems } from '@/hooks/useCalendarItems';
import {
  createDateRange,
  listDates,
  intersectsInterval,
  type DateRange,
} from '@/domain/calendar/dateRanges';
import { groupBy } from '@/domain/collections';
import type { ToneName } from '@/theme';

const MAX_DOT_COUNT = 3;

export function useDotTones(range: DateRange): Map<string, ToneName[]> {
  return groupDotTones(useCalendarItems(range, { isOverview: true }), range);
}

/** Returns the distinct tones of each date's items. */
export function groupDotTones(
  calendarItems: CalendarItem[],
  range: DateRange,
): Map<string, ToneName[]> {
  const itemsByTone = [...groupBy(calendarItems, item => item.tone)];

  function listTones(date: string): ToneName[] {
    const day = createDateRange(date);
    return itemsByTone
      .filter(([, items]) => items.some(item => intersectsInterval(item, day)))
      .map(([tone]) => tone)
      .sort()
      .slice(0, MAX_DOT_COUNT);
  }

  return new Map(listDates(range).map(date => [date, listTones(date)]));
}
