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
const MAX_MONTH_DAY_COUNT = 31;

type AgendaQuery = Schemas['AgendaQuery'];

/** A query without a period lists tasks as themselves, because they may have no date. */
export type AgendaEntry = CalendarItem | Task;

interface Agenda {
  /** In order of time. */
  entries: AgendaEntry[];
  /** The matching items that `entries` leaves out because they are done or skipped. */
  doneCount: number;
}

export function isCalendarItem(entry: AgendaEntry): entry is CalendarItem {
  return 'recordId' in entry;
}

/** Garbage collection does not release a cache entry whose key is a date or an instant. */
const CACHE_OPTIONS = { maxSize: 100 };

const createCalendarQuery = weakMapMemoize(
  (firstDate: string, lastDate: string, maxEndAt: number): CalendarQuery => {
    const range = createDateRange(firstDate, lastDate);
    return {
      ...range,
      endAt: Math.min(range.endAt, maxEndAt),
      isOverview: false,
    };
  },
  CACHE_OPTIONS,
);

const selectItemsWithoutRepeats: CalendarSource = createSelector(
  CALENDAR_SOURCES.map(source =>
    source === selectReminderItems ? selectNextReminderItems : source,
  ),
  (...itemsBySource) =>
    sortByNumber(itemsBySource.flat(), item => item.startAt),
);

/** A period longer than a week lists a repeating reminder once, unless the query asks for the first or last item of a month. */
function selectDatedItems(
  state: RootState,
  { period, position }: AgendaQuery,
  now: number,
): CalendarItem[] {
  const firstDate = period?.first_day ?? getLocalDate(now);
  const lastDate = period?.last_day ?? addDays(firstDate, UPCOMING_DAY_COUNT);
  const maxExpandedDayCount =
    position === 'first' || position === 'last'
      ? MAX_MONTH_DAY_COUNT
      : DAYS_PER_WEEK;
  const selectItems =
    lastDate < addDays(firstDate, maxExpandedDayCount)
      ? selectCalendarItems
      : selectItemsWithoutRepeats;
  const maxEndAt = position === 'previous' ? now : Infinity;
  return selectItems(state, createCalendarQuery(firstDate, lastDate, maxEndAt));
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
  return [
    ...listOverdueTasks(tasks, now).filter(task => getDueDate(task) !== today),
    ...openItems
      .filter(item => itemsByRecordId.get(item.recordId)?.[0] === item)
      .map(item => tasksById.get(item.recordId) ?? item),
    ...listUndatedTasks(tasks),
  ];
}

/** Leaves out the all-day items of each day that has an item with a time. Tasks stay only if there is no item. */
function preferTimedItems(entries: AgendaEntry[]): AgendaEntry[] {
  const items = entries.filter(isCalendarItem);
  const timedDates = new Set(
    items
      .filter(item => !item.isAllDay)
      .map(item => getLocalDate(item.startAt)),
  );
  return items.length > 0
    ? items.filter(
        item => !item.isAllDay || !timedDates.has(getLocalDate(item.startAt)),
      )
    : entries;
}

function hasStarted(item: CalendarItem, now: number): boolean {
  return item.isAllDay
    ? getLocalDate(item.startAt) < getLocalDate(now)
    : item.startAt < now;
}

function pickByPosition(
  entries: AgendaEntry[],
  position: NonNullable<AgendaQuery['position']>,
  now: number,
): AgendaEntry[] {
  switch (position) {
    case 'first':
      return preferTimedItems(entries).slice(0, 1);
    case 'last':
      return preferTimedItems(entries).slice(-1);
    case 'next':
      return preferTimedItems(
        entries.filter(
          entry =>
            !isCalendarItem(entry) || !(entry.isDone || hasStarted(entry, now)),
        ),
      ).slice(0, 1);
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

/** Takes `(state, query, now)`. Only a past period, a search or a position includes done items. */
export const selectAgenda = createSelector(
  [
    selectDatedItems,
    taskSelectors.selectAll,
    (_state: RootState, query: AgendaQuery) => query,
    (_state: RootState, _query: AgendaQuery, now: number) => now,
  ],
  (items, tasks, query, now): Agenda => {
    const { period, hours, item_kind, search_text, position } = query;
    if (query.is_overdue_only) {
      return { entries: listOverdueTasks(tasks, now), doneCount: 0 };
    }
    const overdueTasks =
      period && query.is_to_do_list
        ? listEarlierTasks(tasks, period.first_day, now)
        : [];
    const entries: AgendaEntry[] = period
      ? [...overdueTasks, ...items]
      : listOpenEntries(items, tasks, now);
    const candidates = entries
      .filter(
        entry =>
          !item_kind ||
          item_kind === (isCalendarItem(entry) ? entry.kind : 'task'),
      )
      .filter(entry => !isCalendarItem(entry) || intersectsHours(entry, hours));
    const matches = filterByQuery(
      candidates,
      search_text ?? '',
      getSearchableText,
    );
    if (position) {
      return { entries: pickByPosition(matches, position, now), doneCount: 0 };
    }
    const includesDone =
      search_text || (period && period.last_day < getLocalDate(now));
    const listed = matches.filter(
      entry => includesDone || !isCalendarItem(entry) || !entry.isDone,
    );
    return { entries: listed, doneCount: matches.length - listed.length };
  },
  { memoizeOptions: CACHE_OPTIONS, argsMemoizeOptions: CACHE_OPTIONS },
);
