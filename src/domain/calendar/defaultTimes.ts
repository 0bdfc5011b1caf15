import {
  combineDateAndTime,
  fromWallClock,
  HOUR_MS,
  toWallClock,
} from '../time';
import type { TaskDue } from '../tasks/task';

export const MORNING_TIME = '09:00';
/** What is done before this time can be meant for the previous day. */
export const NIGHT_END_TIME = '04:00';

export function getNextFullHour(now: number): number {
  return fromWallClock((Math.floor(toWallClock(now) / HOUR_MS) + 1) * HOUR_MS);
}

/** Returns the due time, or the morning of the due date, or the next full hour if that has passed. */
export function suggestReminderTime(
  { due_at, due_date }: TaskDue,
  now: number,
): number {
  const dueAt = due_at
    ? Date.parse(due_at)
    : due_date && combineDateAndTime(due_date, MORNING_TIME);
  return dueAt && dueAt > now ? dueAt : getNextFullHour(now);
}
