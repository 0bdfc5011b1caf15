import type { EntityRecord } from '@/services/api/types';
import { getWeekRange, type DateRange } from '../calendar/dateRanges';
import {
  addDays,
  combineDateAndTime,
  DAY_MS,
  getLocalDate,
  getLocalTime,
  toIsoInstant,
  toWallClock,
} from '../time';

export type Task = EntityRecord<'tasks'>;
export type TaskList = EntityRecord<'task_lists'>;
export type TaskStep = EntityRecord<'task_steps'>;
export type TaskPriority = Task['priority'];
export type TaskDue = Pick<Task, 'due_date' | 'due_at'>;
type ScheduledFields = Pick<Task, 'scheduled_date' | 'scheduled_time'>;

/** A deadline on the phone's wall clock. */
export interface DueValue {
  date: string;
  time: string | null;
}

export const PRIORITY_WEIGHTS: Record<TaskPriority, number> = {
  high: 3,
  medium: 2,
  low: 1,
};
export const PRIORITIES = Object.keys(PRIORITY_WEIGHTS) as TaskPriority[];

export function findListByName(
  lists: TaskList[],
  name: string,
): TaskList | undefined {
  return lists.find(list => list.name.toLowerCase() === name.toLowerCase());
}

export function getDueDate(task: TaskDue): string | null {
  return task.due_at ? getLocalDate(Date.parse(task.due_at)) : task.due_date;
}

export function toDueValue(task: TaskDue, timeZone?: string): DueValue | null {
  if (!task.due_at) {
    return task.due_date ? { date: task.due_date, time: null } : null;
  }
  const dueAt = Date.parse(task.due_at);
  return {
    date: getLocalDate(dueAt, timeZone),
    time: getLocalTime(dueAt, timeZone),
  };
}

export function toDueFields(due: DueValue | null, timeZone?: string): TaskDue {
  return due?.time
    ? {
        due_date: null,
        due_at: toIsoInstant(combineDateAndTime(due.date, due.time, timeZone)),
      }
    : { due_date: due?.date ?? null, due_at: null };
}

/** Returns the due fields for `date`, with the task's time of day. */
export function moveDueToDate(task: TaskDue, date: string): TaskDue {
  return toDueFields({ date, time: toDueValue(task)?.time ?? null });
}

export function getNextWeekStart(date: string): string {
  return addDays(getWeekRange(date).lastDate, 1);
}

/** Returns the start of the task's repeat: when it was due before any postponement. */
export function getScheduledDue(
  task: TaskDue & ScheduledFields,
): DueValue | null {
  return task.scheduled_date
    ? { date: task.scheduled_date, time: task.scheduled_time }
    : toDueValue(task);
}

export function toScheduledFields(due: DueValue | null): ScheduledFields {
  return {
    scheduled_date: due?.date ?? null,
    scheduled_time: due?.time ?? null,
  };
}

/** Returns a sort key in which a date without a time ends its day, and no date comes last. */
export function getDueSortKey(task: TaskDue): number {
  if (task.due_at) {
    return toWallClock(Date.parse(task.due_at));
  }
  return task.due_date
    ? Date.parse(task.due_date) + DAY_MS - 1
    : Number.MAX_SAFE_INTEGER;
}

/** Returns a test for a deadline before `instant`. A task without a time is due at the end of its day. */
export function createDueBeforePredicate(
  instant: number,
): (task: TaskDue) => boolean {
  const date = getLocalDate(instant);
  return ({ due_at, due_date }) =>
    due_at
      ? Date.parse(due_at) < instant
      : due_date !== null && due_date < date;
}

export function isDueInRange(task: TaskDue, range: DateRange): boolean {
  return task.due_date
    ? task.due_date >= range.firstDate && task.due_date <= range.lastDate
    : isInstantInRange(task.due_at, range);
}

export function isDoneInRange(task: Task, range: DateRange): boolean {
  return isInstantInRange(task.done_at, range);
}

function isInstantInRange(
  isoInstant: string | null,
  range: DateRange,
): boolean {
  if (isoInstant === null) {
    return false;
  }
  const instant = Date.parse(isoInstant);
  return instant >= range.startAt && instant < range.endAt;
}
