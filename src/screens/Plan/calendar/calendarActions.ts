import type { Conflict } from '@/domain/calendar/conflicts';
import type { Interval } from '@/domain/calendar/dateRanges';
import type { CalendarItem } from '@/redux/calendar/calendarItem';

/** What the day, week and month views ask of `CalendarView`, which owns their sheets. */
export interface CalendarActions {
  addEvent(startAt: number): void;
  moveItem(item: CalendarItem, slot: Interval): void;
  openConflict(date: string, conflict: Conflict<CalendarItem>): void;
  /** Shows the items for which there is no room. */
  listItems(date: string, items: CalendarItem[]): void;
}

export interface DateSelection {
  selectedDate: string;
  today: string;
  onSelect(date: string): void;
}

export interface PeriodViewProps {
  selection: DateSelection;
  actions: CalendarActions;
  onOpenDay(date: string): void;
}
