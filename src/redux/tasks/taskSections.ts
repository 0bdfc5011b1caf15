// The sorted groups are updated incrementally: a change of one task rebuilds only the groups that it leaves and joins.
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '@/app/store';
import { createDateRange } from '@/domain/calendar/dateRanges';
import {
  getTaskSortKey,
  listDateSections,
  type TaskOrder,
  type TaskSection,
} from '@/domain/tasks/sections';
import {
  createDueBeforePredicate,
  getDueDate,
  PRIORITIES,
  type Task,
  type TaskList,
} from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { createIncrementalGroupBy } from '@/redux/cache/createIncrementalGroupBy';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { taskListSelectors } from './taskLists';
import { taskSelectors } from './taskSelectors';

const FILTER_NAMES = ['today', 'upcoming', 'all', 'done'] as const;

export type TaskFilterName = (typeof FILTER_NAMES)[number];
export type TaskFilter = TaskFilterName | TaskList;

const listOpenTasks = (tasks: Task[]) => tasks.filter(task => !task.done_at);
const listDoneTasks = (tasks: Task[]) => tasks.filter(task => task.done_at);
const getDoneAt = (task: Task) => Date.parse(task.done_at!);

const selectOpenTasks = createSingleEntrySelector(
  [taskSelectors.selectCollection],
  tasks => tasks.deriveItems(listOpenTasks),
);

const groupByPriority = createIncrementalGroupBy(
  (task: Task) => task.priority,
  getTaskSortKey,
);
const groupByDueDate = createIncrementalGroupBy(
  (task: Task) => getDueDate(task),
  getTaskSortKey,
);
const groupByDoneDate = createIncrementalGroupBy(
  (task: Task) => getLocalDate(getDoneAt(task)),
  task => -getDoneAt(task),
);

const selectPrioritySections = createSingleEntrySelector(
  [selectOpenTasks],
  (tasks): TaskSection[] => {
    const groups = groupByPriority(tasks);
    return PRIORITIES.filter(key => groups.has(key)).map(key => ({
      key,
      tasks: groups.get(key)!,
    }));
  },
);

const selectDateSections = createSingleEntrySelector(
  [selectOpenTasks, (_state: RootState, today: string) => today],
  (tasks, today) => listDateSections(groupByDueDate(tasks), today),
);

const selectDoneSections = createSingleEntrySelector(
  [taskSelectors.selectCollection],
  (tasks): TaskSection[] => {
    const groups = groupByDoneDate(tasks.deriveItems(listDoneTasks));
    return [...groups.keys()]
      .sort()
      .reverse()
      .map(key => ({ key, tasks: groups.get(key)! }));
  },
);

const pickTodaySections = weakMapMemoize(
  (sections: TaskSection[], today: string) =>
    sections.filter(({ key }) => ['overdue', today].includes(key)),
);

const pickUpcomingSections = weakMapMemoize(
  (sections: TaskSection[], today: string) =>
    sections.filter(({ key }) => !['overdue', today, 'undated'].includes(key)),
);

const pickListSections = weakMapMemoize(
  (sections: TaskSection[], listId: string) =>
    sections
      .map(({ key, tasks }) => ({
        key,
        tasks: tasks.filter(task => task.list_id === listId),
      }))
      .filter(({ tasks }) => tasks.length > 0),
);

/** Returns the non-empty sections in display order. `order` applies to All and to a list. */
export function selectTaskSections(
  state: RootState,
  filter: TaskFilter,
  order: TaskOrder,
  today: string,
): TaskSection[] {
  switch (filter) {
    case 'today':
      return pickTodaySections(selectDateSections(state, today), today);
    case 'upcoming':
      return pickUpcomingSections(selectDateSections(state, today), today);
    case 'all':
      return order === 'priority'
        ? selectPrioritySections(state)
        : selectDateSections(state, today);
    case 'done':
      return selectDoneSections(state);
    default:
      return pickListSections(
        selectTaskSections(state, 'all', order, today),
        filter.id,
      );
  }
}

/** Returns the filter that was chosen last, or All if its list has been deleted. */
export function selectTaskFilter(state: RootState): TaskFilter {
  const { taskFilter } = state.preferences;
  return (
    FILTER_NAMES.find(name => name === taskFilter) ??
    taskListSelectors.selectById(state, taskFilter) ??
    'all'
  );
}

export function getFilterKey(filter: TaskFilter): string {
  return typeof filter === 'string' ? filter : filter.id;
}

function countTasksDueBefore(tasks: Task[], instant: number): number {
  return tasks.filter(createDueBeforePredicate(instant)).length;
}

function createDueCountSelector(dayBoundary: 'startAt' | 'endAt') {
  return createSingleEntrySelector(
    [selectOpenTasks, (_state: RootState, today: string) => today],
    (tasks, today) =>
      tasks
        .computeSubtotals(
          countTasksDueBefore,
          createDateRange(today)[dayBoundary],
        )
        .reduce((total, count) => total + count, 0),
  );
}

/** Takes `(state, today)` and counts the open tasks that are due on that date or earlier. */
export const selectDueTaskCount = createDueCountSelector('endAt');

/** Takes `(state, today)` and counts the open tasks that were due before that date. */
export const selectOverdueTaskCount = createDueCountSelector('startAt');
