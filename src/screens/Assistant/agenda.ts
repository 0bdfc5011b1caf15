import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type {
  CalendarItem,
  CalendarQuery,
  CalendarSource,
} from '@/redux/calendar/calendarItem';
import { CALENDAR_SOURCES } from '@/redux/calendar/sources';
import {
  selectNextReminderItems,
  selectReminderItems,
} from '@/redux/calendar/sources/reminders';
import { selectCalendarItems } from '@/redux/calendar/calendarItems';
import { createDateRange, DAYS_PER_WEEK } from '@/domain/calendar/dateRanges';
import { groupBy, sortByNumber } from '@/domain/collections';
import { listOverdueTasks, listUndatedTasks } from '@/domain/tasks/sections';
import { getDueDate, type Task } from '@/domain/tasks/task';
import { addDays, getLocalDate } from '@/domain/time';
import type { RootState } from '@/app/store';
import { taskSelectors } from '@/redux/tasks/tasks';
import type { Schemas } from '@/services/api/types';
import { filterByQuery } from '@/text/search';

const UPCOMING_DAY_COUNT = 366;

type AgendaQuery = Schemas['AgendaQuery'];

/** A query without a period lists tasks as themselves, because they may have no date. */
export type AgendaEntry = CalendarItem | Task;

export function isCalendarItem(entry: AgendaEntry): entry is CalendarItem {
  return 'recordId' in entry;
}

/** Garbage collection does not release a cache entry whose key is a date or an instant. */
const CACHE_OPTIONS = { maxSize: 100 };

const createCalendarQuery = weakMapMemoize(
  (firstDate: string, lastDate: string): CalendarQuery => ({
    ...createDateRange(firstDate, lastDate),
    isOverview: false,
  }),
  CACHE_OPTIONS,
);

const selectItemsWithoutRepeats: CalendarSource = createSelector(
  CALENDAR_SOURCES.map(source =>
    source === selectReminderItems ? selectNextReminderItems : source,
  ),
  (...itemsBySource) =>
    sortByNumber(itemsBySource.flat(), item => item.startAt),
);

/** A period longer than a week lists a repeating reminder once. */
function selectDatedItems(
  state: RootState,
  { period }: AgendaQuery,
  now: number,
): CalendarItem[] {
  const firstDate = period?.first_day ?? getLocalDate(now);
  const lastDate = period?.last_day ?? addDays(firstDate, UPCOMING_DAY_COUNT);
  const selectItems =
    lastDate < addDays(firstDate, DAYS_PER_WEEK)
      ? selectCalendarItems
      : selectItemsWithoutRepeats;
  return selectItems(state, createCalendarQuery(firstDate, lastDate));
}

function listOpenEntries(
  items: CalendarItem[],
  tasks: Task[],
  now: number,
): AgendaEntry[] {
  const today = getLocalDate(now);
  const tasksById = new Map(tasks.map(task => [task.id, task]));
  const openItems = items.filter(item => !(item.isDone ?? item.endAt < now));
  const itemsByRecordId = groupBy(openItems, item => item.recordId);
  const isLaterOccurrence = (item: CalendarItem) =>
    item.kind === 'event' && itemsByRecordId.get(item.recordId)?.[0] !== item;
  return [
    ...listOverdueTasks(tasks, now).filter(task => getDueDate(task) !== today),
    ...openItems
      .filter(item => !isLaterOccurrence(item))
      .map(item => tasksById.get(item.recordId) ?? item),
    ...listUndatedTasks(tasks),
  ];
}

/** Takes `(state, query, now)` and returns the entries in order of time. Only a past period includes done items. */
export const selectAgendaEntries = createSelector(
  [
    selectDatedItems,
    taskSelectors.selectAll,
    (_state: RootState, query: AgendaQuery) => query,
    (_state: RootState, _query: AgendaQuery, now: number) => now,
  ],
  (
    items,
    tasks,
    { period, item_kind, search_text, is_overdue_only },
    now,
  ): AgendaEntry[] => {
    if (is_overdue_only) {
      return listOverdueTasks(tasks, now);
    }
    const isPastPeriod = period && period.last_day < getLocalDate(now);
    const entries: AgendaEntry[] = period
      ? items.filter(item => isPastPeriod || !item.isDone)
      : listOpenEntries(items, tasks, now);
    return filterByQuery(
      entries.filter(
        entry =>
          !item_kind ||
          item_kind === (isCalendarItem(entry) ? entry.kind : 'task'),
      ),
      search_text ?? '',
      entry => entry.title,
    );
  },
  { memoizeOptions: CACHE_OPTIONS, argsMemoizeOptions: CACHE_OPTIONS },
);
