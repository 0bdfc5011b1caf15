import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import { getDayStart } from '@/domain/calendar/dateRanges';
import { sortByNumber } from '@/domain/collections';
import { sortOpenTasks } from '@/domain/tasks/sections';
import {
  createDueBeforePredicate,
  getDueDate,
  type Task,
} from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { taskSelectors } from '@/redux/tasks/tasks';
import { filterByQuery } from '@/text/search';
import {
  getAgendaRange,
  getQueryArgument,
  getTodayArgument,
  isPending,
  selectMatchingItems,
  SELECTOR_OPTIONS,
  type AgendaQuery,
} from './agendaItems';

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

/** Takes `(state, query, today)` and returns the open tasks that the query lists as themselves, in order of deadline. */
const selectListedTasks = createSelector(
  [taskSelectors.selectAll, getQueryArgument, getTodayArgument],
  (allTasks, query, today) => {
    const { period, hours, item_kind: itemKind } = query;
    const { firstDate, lastDate } = getAgendaRange(query, today);
    const listsTasks =
      (!itemKind || itemKind === 'task') &&
      (query.is_overdue_only || (period ? query.is_to_do_list : !hours));
    const tasks = listsTasks
      ? sortOpenTasks(
          filterByQuery(allTasks, query.search_text ?? '', task => task.title),
        )
      : [];
    return {
      tasks,
      tasksById: new Map(tasks.map(task => [task.id, task])),
      earlierTasks: tasks.filter(
        task => (getDueDate(task) ?? firstDate) < firstDate,
      ),
      laterTasks: tasks.filter(task => {
        const dueDate = getDueDate(task);
        return !dueDate || dueDate > lastDate;
      }),
    };
  },
  SELECTOR_OPTIONS,
);

/** Takes `(state, query)` and returns the searched task that was done last. The calendar has a task only on its due date. */
export const selectLastDoneTask = createSelector(
  [taskSelectors.selectAll, getQueryArgument],
  (tasks, { search_text: searchText, period }) => {
    if (!searchText) {
      return undefined;
    }
    const isInPeriod = (date: string) =>
      !period || (period.first_day <= date && date <= period.last_day);
    const doneTasks = filterByQuery(
      tasks,
      searchText,
      task => task.title,
    ).filter(
      task =>
        task.done_at && isInPeriod(getLocalDate(Date.parse(task.done_at))),
    );
    return sortByNumber(doneTasks, task => Date.parse(task.done_at!)).at(-1);
  },
);

function filterItemsByTime(
  items: CalendarItem[],
  query: AgendaQuery,
  now: number,
): CalendarItem[] {
  const dayStart = getDayStart(getLocalDate(now));
  switch (query.position) {
    case 'next':
      // Among tasks, an overdue one is still next.
      return items.filter(
        item =>
          isPending(item) &&
          (query.item_kind === 'task' ||
            item.startAt >= (item.isAllDay ? dayStart : now)),
      );
    case 'previous':
      return items.filter(item => item.startAt < now);
    default:
      // A reminder stays open after its time, while it escalates.
      return query.period
        ? items
        : items.filter(
            item =>
              item.kind === 'reminder' || !(item.isDone ?? item.endAt < now),
          );
  }
}

/** Returns the first item of each record. */
function listFirstItems(items: CalendarItem[]): CalendarItem[] {
  const recordIds = new Set<string>();
  return items.filter(({ recordId }) => {
    const isFirst = !recordIds.has(recordId);
    recordIds.add(recordId);
    return isFirst;
  });
}

/** Adds the tasks outside the query's range that it asks for. Without a period, each record is listed once. */
function listEntries(
  items: CalendarItem[],
  listedTasks: ReturnType<typeof selectListedTasks>,
  query: AgendaQuery,
  now: number,
): AgendaEntry[] {
  const { tasksById, earlierTasks, laterTasks } = listedTasks;
  const overdueTasks = earlierTasks.filter(createDueBeforePredicate(now));
  if (query.period) {
    return [...overdueTasks, ...items];
  }
  // A task stays an item where its time is compared with that of other kinds.
  const entries =
    query.position && !query.item_kind
      ? items
      : listFirstItems(items).map(item => tasksById.get(item.recordId) ?? item);
  return [...overdueTasks, ...entries, ...laterTasks];
}

/** An all-day item is first only if its day has no item with a time. A task is picked only if there is no item. */
function findByPosition(
  entries: AgendaEntry[],
  position: NonNullable<AgendaQuery['position']>,
): AgendaEntry | undefined {
  const items = entries.filter(isCalendarItem);
  if (position === 'previous') {
    return items.at(-1);
  }
  if (position === 'last') {
    return items.at(-1) ?? entries.at(-1);
  }
  const timedItem = items.find(item => !item.isAllDay);
  const isOnFirstDay =
    timedItem &&
    getLocalDate(timedItem.startAt) === getLocalDate(items[0]!.startAt);
  return isOnFirstDay ? timedItem : (items[0] ?? entries[0]);
}

/** Takes `(state, query, now)`. Only a past period, a search or a position includes done items. */
export const selectAgenda = createSelector(
  [
    (state: RootState, query: AgendaQuery, now: number) =>
      selectMatchingItems(state, query, getLocalDate(now)),
    (state: RootState, query: AgendaQuery, now: number) =>
      selectListedTasks(state, query, getLocalDate(now)),
    getQueryArgument,
    (_state: RootState, _query: AgendaQuery, now: number) => now,
  ],
  (items, listedTasks, query, now): Agenda => {
    const { period, search_text, position } = query;
    if (query.is_overdue_only) {
      const entries = listedTasks.tasks.filter(createDueBeforePredicate(now));
      return { entries, doneCount: 0 };
    }
    const currentItems = filterItemsByTime(items, query, now);
    const matches = listEntries(currentItems, listedTasks, query, now);
    if (position) {
      const entry = findByPosition(matches, position);
      return { entries: entry ? [entry] : [], doneCount: 0 };
    }
    const includesDone =
      search_text || (period && period.last_day < getLocalDate(now));
    const listed = matches.filter(
      entry => includesDone || !isCalendarItem(entry) || !entry.isDone,
    );
    return { entries: listed, doneCount: matches.length - listed.length };
  },
  SELECTOR_OPTIONS,
);
