import type { Interval } from '@/domain/calendar/dateRanges';
import type { EditScope } from '@/domain/calendar/seriesEdits';
import type { CalendarItem } from '@/redux/calendar/calendarItem';

/** What the user has already decided about a move. */
export interface MoveAnswers {
  scope?: EditScope;
  /** The user knows that attendees will be messaged. */
  isNoticeAccepted?: boolean;
}

/** What the day, week and month views ask of `CalendarView`, which owns their sheets. */
export interface CalendarActions {
  addEvent(startAt: number): void;
  moveItem(item: CalendarItem, slot: Interval, answers?: MoveAnswers): void;
  /** Offers to move `item`, or `otherItem` if only that is movable. */
  openConflict(date: string, item: CalendarItem, otherItem: CalendarItem): void;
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
