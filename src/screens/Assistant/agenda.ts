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
import { intersectsHours } from '@/domain/calendar/hours';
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

/** Returns the overdue tasks that were due before `date`. */
function listEarlierTasks(tasks: Task[], date: string, now: number): Task[] {
  const overdueTasks = listOverdueTasks(tasks, now);
  return overdueTasks.filter(task => getDueDate(task)! < date);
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

/** A first, last, next or previous item is one with a time, if there is any. */
function pickByPosition(
  entries: AgendaEntry[],
  position: AgendaQuery['position'],
  now: number,
): AgendaEntry[] {
  const timedItems = entries
    .filter(isCalendarItem)
    .filter(item => !item.isAllDay);
  const items = timedItems.length > 0 ? timedItems : entries;
  const hasStarted = (entry: AgendaEntry) =>
    isCalendarItem(entry) && !entry.isAllDay && entry.startAt < now;
  switch (position) {
    case null:
      return entries;
    case 'first':
      return items.slice(0, 1);
    case 'last':
      return items.slice(-1);
    case 'next':
      return items.filter(entry => !hasStarted(entry)).slice(0, 1);
    case 'previous':
      return entries
        .filter(entry => isCalendarItem(entry) && entry.startAt < now)
        .slice(-1);
  }
}

/** An event's caption names its client or team, and its location. */
function getSearchableText(entry: AgendaEntry): string {
  return isCalendarItem(entry) && entry.kind === 'event'
    ? `${entry.title} ${entry.caption}`
    : entry.title;
}

/** Takes `(state, query, now)` and returns the entries in order of time. Only a past period or a search includes done items. */
export const selectAgendaEntries = createSelector(
  [
    selectDatedItems,
    taskSelectors.selectAll,
    (_state: RootState, query: AgendaQuery) => query,
    (_state: RootState, _query: AgendaQuery, now: number) => now,
  ],
  (items, tasks, query, now): AgendaEntry[] => {
    const { period, hours, item_kind, search_text } = query;
    if (query.is_overdue_only) {
      return listOverdueTasks(tasks, now);
    }
    const includesDone =
      period && (period.last_day < getLocalDate(now) || search_text);
    const overdueTasks =
      period && query.is_to_do_list
        ? listEarlierTasks(tasks, period.first_day, now)
        : [];
    const entries: AgendaEntry[] = period
      ? [...overdueTasks, ...items.filter(item => includesDone || !item.isDone)]
      : listOpenEntries(items, tasks, now);
    const matches = entries
      .filter(
        entry =>
          !item_kind ||
          item_kind === (isCalendarItem(entry) ? entry.kind : 'task'),
      )
      .filter(entry => !isCalendarItem(entry) || intersectsHours(entry, hours));
    return pickByPosition(
      filterByQuery(matches, search_text ?? '', getSearchableText),
      query.position,
      now,
    );
  },
  { memoizeOptions: CACHE_OPTIONS, argsMemoizeOptions: CACHE_OPTIONS },
);
