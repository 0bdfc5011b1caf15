import { createDateRange, DAYS_PER_WEEK } from '../calendar/dateRanges';
import { groupBy, sortByNumber } from '../collections';
import { addDays, getLocalDate } from '../time';
import {
  createDueBeforePredicate,
  getDueSortKey,
  isDoneInRange,
  isDueInRange,
  PRIORITY_WEIGHTS,
  type Task,
  type TaskPriority,
} from './task';

export type TaskOrder = 'priority' | 'dueDate';
type DueSection =
  'overdue' | 'today' | 'tomorrow' | 'nextSevenDays' | 'later' | 'undated';
export type TaskSection =
  TaskPriority | DueSection | 'doneToday' | 'doneEarlier';

/** Returns the non-empty sections in display order: the open tasks by `order`, then the done ones, latest first. */
export function groupTasks(
  tasks: Task[],
  order: TaskOrder,
  now: number,
): Map<TaskSection, Task[]> {
  const today = createDateRange(getLocalDate(now));
  const openTasks = sortOpenTasks(
    tasks.filter(task => !task.done_at),
    order,
  );
  const doneTasks = sortByNumber(
    tasks.filter(task => task.done_at),
    task => -Date.parse(task.done_at!),
  );
  return new Map<TaskSection, Task[]>([
    ...(order === 'priority'
      ? groupBy(openTasks, task => task.priority)
      : groupByDueSection(openTasks, now)),
    ...groupBy(doneTasks, task =>
      isDoneInRange(task, today) ? 'doneToday' : 'doneEarlier',
    ),
  ]);
}

function sortOpenTasks(tasks: Task[], order: TaskOrder): Task[] {
  return tasks
    .map(task => ({
      task,
      dueKey: getDueSortKey(task),
      weight: PRIORITY_WEIGHTS[task.priority],
    }))
    .sort((first, second) => {
      const byPriority = second.weight - first.weight;
      const byDueDate = first.dueKey - second.dueKey;
      return (
        (order === 'priority'
          ? byPriority || byDueDate
          : byDueDate || byPriority) ||
        (first.task.title < second.task.title ? -1 : 1)
      );
    })
    .map(({ task }) => task);
}

function groupByDueSection(
  tasks: Task[],
  now: number,
): Map<DueSection, Task[]> {
  const today = getLocalDate(now);
  const isOverdue = createDueBeforePredicate(now);
  const sections = [
    { name: 'today', range: createDateRange(today) },
    { name: 'tomorrow', range: createDateRange(addDays(today, 1)) },
    {
      name: 'nextSevenDays',
      range: createDateRange(today, addDays(today, DAYS_PER_WEEK)),
    },
  ] as const;
  return groupBy(tasks, task => {
    if (!task.due_at && !task.due_date) {
      return 'undated';
    }
    return isOverdue(task)
      ? 'overdue'
      : (sections.find(({ range }) => isDueInRange(task, range))?.name ??
          'later');
  });
}
