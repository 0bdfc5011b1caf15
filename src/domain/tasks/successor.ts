import { deriveId } from '../ids';
import { moveStartToNextOccurrence } from '../recurrence';
import {
  DAY_MS,
  fromWallClock,
  getLocalDate,
  toIsoInstant,
  toWallClock,
} from '../time';
import { getDueDate, type Task } from './task';

/**
 * Returns the task that follows a repeating one: its first repeat after both its due date and today.
 * The id depends only on `task`, so every device derives the same successor.
 */
export function createSuccessor(task: Task, today: string): Task | undefined {
  const dueDate = getDueDate(task);
  if (!task.repeat_rule || !dueDate || task.next_task_id) {
    return undefined;
  }
  const earliestWallClock =
    Math.max(Date.parse(dueDate), Date.parse(today)) + DAY_MS;
  const { startAt: wallClock, repeatRule } = moveStartToNextOccurrence(
    {
      startAt: task.due_at
        ? toWallClock(Date.parse(task.due_at))
        : Date.parse(dueDate),
      timeZone: 'UTC',
      repeatRule: task.repeat_rule,
    },
    earliestWallClock,
  );
  if (wallClock < earliestWallClock) {
    return undefined;
  }
  return {
    ...task,
    id: deriveId(task.id, 'successor'),
    due_at: task.due_at && toIsoInstant(fromWallClock(wallClock)),
    due_date: task.due_date && getLocalDate(wallClock, 'UTC'),
    repeat_rule: repeatRule,
    is_edited: false,
  };
}
