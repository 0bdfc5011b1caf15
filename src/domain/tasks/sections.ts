import { DAYS_PER_WEEK } from '../calendar/dateRanges';
import { groupBy, sortByKey } from '../collections';
import { addDays } from '../time';
import {
  getDueSortKey,
  PRIORITIES,
  type Task,
  type TaskPriority,
} from './task';

export type TaskOrder = 'priority' | 'dueDate';
export type TaskSectionName =
  TaskPriority | 'overdue' | 'later' | 'undated' | 'done';

export interface TaskSection {
  /** A `TaskSectionName`, or the date that the tasks share. */
  key: string;
  tasks: Task[];
}

const DUE_KEY_LENGTH = String(Number.MAX_SAFE_INTEGER).length;

/** Orders by deadline, priority and title. The id makes the order the same on every device. */
export function getTaskSortKey(task: Task): string {
  const dueKey = String(getDueSortKey(task)).padStart(DUE_KEY_LENGTH, '0');
  return `${dueKey}${PRIORITIES.indexOf(task.priority)}${task.title.toLowerCase()}\n${task.id}`;
}

/** Returns the earlier days as one section, a section per day for a week, then the later and the undated tasks. */
export function listDateSections(
  tasksByDate: Map<string | null, Task[]>,
  today: string,
): TaskSection[] {
  const lastDate = addDays(today, DAYS_PER_WEEK);

  function getSectionKey(date: string | null): string {
    if (date === null) {
      return 'undated';
    }
    if (date < today) {
      return 'overdue';
    }
    return date > lastDate ? 'later' : date;
  }

  // The default order compares strings, so null follows every date.
  const dates = [...tasksByDate.keys()].sort();
  return [...groupBy(dates, getSectionKey)].map(([key, sectionDates]) => ({
    key,
    tasks: sectionDates.flatMap(date => tasksByDate.get(date)!),
  }));
}

export function sortOpenTasks(tasks: Task[]): Task[] {
  return sortByKey(
    tasks.filter(task => !task.done_at),
    getTaskSortKey,
  );
}
