import type { NavigationProp } from '@react-navigation/native';
import type { ChipProps, IconComponent } from '@/components';
import type { DateRange, Interval } from '@/domain/calendar/dateRanges';
import type { OccurrenceReference } from '@/domain/calendar/seriesEdits';
import type { StackRoutes } from '@/navigation/routes';
import type { RootState } from '@/app/store';
import { formatInterval } from '@/text/planner/calendar';
import { joinDetails } from '@/text/phrases';
import type { ToneName } from '@/theme';

/** Anything that the calendar and Home show. An item without a duration has equal `startAt` and `endAt`. */
export interface CalendarItem extends Interval {
  kind: string;
  recordId: string;
  title: string;
  /** Follows the time in a row. An all-day item shows only this. */
  caption?: string | null;
  icon: IconComponent;
  tone: ToneName;
  chip?: ChipProps;
  /** Returns a chip that depends on the time. `useCalendarItems` sets `chip` from it. */
  getChip?(now: number): ChipProps | undefined;
  /** The item shows a bell, and its reminders of that day are not items of their own. */
  hasReminder?: boolean;
  /** The task or habit that a reminder's item stands for. */
  source?: { kind: 'task' | 'habit'; id: string };
  /** In an overview, the item stands for all repeating reminders of its day. */
  isSummary?: boolean;
  /** Set for an event of the account. */
  occurrence?: OccurrenceReference;
  /** The interval covers whole days in the phone's zone, as `createDateRange` returns it. */
  isAllDay?: boolean;
  /** The item occupies its interval, so it can conflict with another busy item. */
  isBusy?: boolean;
  /** True for an event of the account and for an open task. */
  isMovable?: boolean;
  /** Undefined for an item that is over once its time has passed. */
  isDone?: boolean;
  open(navigation: Pick<NavigationProp<StackRoutes>, 'navigate'>): void;
}

export interface CalendarQuery extends DateRange {
  /** Repeating reminders, which are slow to expand over many days, yield one `isSummary` item per day. */
  isOverview: boolean;
}

/** A memoized selector of the items that touch the days of `query`. */
export type CalendarSource = (
  state: RootState,
  query: CalendarQuery,
) => CalendarItem[];

export function getItemKey(item: CalendarItem): string {
  return `${item.recordId}:${item.startAt}`;
}

export function describeItem(item: CalendarItem): string {
  return joinDetails(!item.isAllDay && formatInterval(item), item.caption);
}

/** The input selector that passes a source its query. */
export function selectQuery(
  _state: RootState,
  query: CalendarQuery,
): CalendarQuery {
  return query;
}
