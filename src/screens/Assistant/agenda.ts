import { createSelector } from '@reduxjs/toolkit';
import type { CalendarItem } from '@/redux/calendar/calendarItem';
import { groupBy } from '@/domain/collections';
import { listOverdueTasks, listUndatedTasks } from '@/domain/tasks/sections';
import { getDueDate, type Task } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { taskSelectors } from '@/redux/tasks/tasks';
import { compareText, filterByQuery } from '@/text/search';
import {
  getAgendaRange,
  getNowArgument,
  getQueryArgument,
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

/** Returns the overdue tasks that were due before `date`. */
function listEarlierTasks(tasks: Task[], date: string, now: number): Task[] {
  const overdueTasks = listOverdueTasks(tasks, now);
  return overdueTasks.filter(task => getDueDate(task)! < date);
}

/** Returns the open tasks that are due after `date`, then those without a date. */
function listLaterTasks(tasks: Task[], date: string): Task[] {
  const datedTasks = tasks
    .filter(task => !task.done_at && (getDueDate(task) ?? date) > date)
    .sort((first, second) =>
      compareText(getDueDate(first)!, getDueDate(second)!),
    );
  return [...datedTasks, ...listUndatedTasks(tasks)];
}

/** Adds the tasks outside the query's range that it asks for. Without a period, each record is listed once. */
function listEntries(
  items: CalendarItem[],
  allTasks: Task[],
  query: AgendaQuery,
  now: number,
): AgendaEntry[] {
  const { period, hours, item_kind: itemKind, position } = query;
  const { firstDate, lastDate } = getAgendaRange(query, now);
  const includesOtherTasks =
    (!itemKind || itemKind === 'task') &&
    (period ? query.is_to_do_list : !hours);
  const tasks = includesOtherTasks
    ? filterByQuery(allTasks, query.search_text ?? '', task => task.title)
    : [];
  const earlierTasks = listEarlierTasks(tasks, firstDate, now);
  if (period) {
    return [...earlierTasks, ...items];
  }
  // A task stays an item where its time is compared with that of other kinds.
  const listedTasks = position && !itemKind ? [] : tasks;
  const tasksById = new Map(listedTasks.map(task => [task.id, task]));
  return [
    ...earlierTasks,
    ...[...groupBy(items, item => item.recordId)].map(
      ([recordId, recordItems]) => tasksById.get(recordId) ?? recordItems[0]!,
    ),
    ...listLaterTasks(tasks, lastDate),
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

function pickByPosition(
  entries: AgendaEntry[],
  position: NonNullable<AgendaQuery['position']>,
): AgendaEntry[] {
  switch (position) {
    case 'first':
    case 'next':
      return preferTimedItems(entries).slice(0, 1);
    case 'last':
      return preferTimedItems(entries).slice(-1);
    case 'previous':
      return entries.filter(isCalendarItem).slice(-1);
  }
}

/** Takes `(state, query, now)`. Only a past period, a search or a position includes done items. */
export const selectAgenda = createSelector(
  [
    selectMatchingItems,
    taskSelectors.selectAll,
    getQueryArgument,
    getNowArgument,
  ],
  (items, tasks, query, now): Agenda => {
    const { period, search_text, position } = query;
    if (query.is_overdue_only) {
      return { entries: listOverdueTasks(tasks, now), doneCount: 0 };
    }
    const matches = listEntries(items, tasks, query, now);
    if (position) {
      return { entries: pickByPosition(matches, position), doneCount: 0 };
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
