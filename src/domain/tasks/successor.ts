import dayjs, { type ManipulateType } from 'dayjs';
import { NIGHT_END_TIME } from '../calendar/defaultTimes';
import { deriveId } from '../ids';
import { moveStartToNextOccurrence } from '../recurrence';
import { getUntilDate, joinRule, splitRule } from '../repeatRules';
import { addDays, DAY_MS, getLocalDate, getLocalTime } from '../time';
import {
  getDueDate,
  getScheduledDue,
  toDueFields,
  toScheduledFields,
  type Task,
} from './task';

const INTERVAL_UNITS: Record<string, ManipulateType> = {
  DAILY: 'day',
  WEEKLY: 'week',
  MONTHLY: 'month',
  YEARLY: 'year',
};

/** A due date, and what remains of the rule from that date. */
interface Repeat {
  date: string;
  rule: string | null;
}

/**
 * Returns the task that follows a repeating one that is completed at `doneAt`.
 * The id depends only on `task`, so every device derives the same successor.
 */
export function createSuccessor(task: Task, doneAt: number): Task | undefined {
  const start = getScheduledDue(task);
  if (!task.repeat_rule || !start || task.next_task_id) {
    return undefined;
  }
  const repeat = task.repeats_from_completion
    ? addInterval(task.repeat_rule, getLocalDate(doneAt))
    : findNextRepeat(
        task.repeat_rule,
        start.date,
        getLastCoveredDate(task, start.time, doneAt),
      );
  if (!repeat) {
    return undefined;
  }
  const due = { date: repeat.date, time: start.time };
  return {
    ...task,
    ...toDueFields(due),
    ...toScheduledFields(due),
    id: deriveId(task.id, 'successor'),
    repeat_rule: repeat.rule,
    is_edited: false,
  };
}

/** A rule that lists several days has no single interval to count from a completion. */
export function canRepeatFromCompletion(rule: string | null): boolean {
  return rule !== null && !rule.includes(',');
}

/** A late completion does not cover today's repeat before that repeat's `time`, or at night if it has none. */
function getLastCoveredDate(
  task: Task,
  time: string | null,
  doneAt: number,
): string {
  const today = getLocalDate(doneAt);
  const isLate = (getDueDate(task) ?? today) < today;
  return isLate && getLocalTime(doneAt) < (time ?? NIGHT_END_TIME)
    ? addDays(today, -1)
    : today;
}

/** Returns the first repeat after both `startDate` and `lastCoveredDate`. */
function findNextRepeat(
  rule: string,
  startDate: string,
  lastCoveredDate: string,
): Repeat | undefined {
  const from =
    Math.max(Date.parse(startDate), Date.parse(lastCoveredDate)) + DAY_MS;
  const { startAt, repeatRule } = moveStartToNextOccurrence(
    { startAt: Date.parse(startDate), timeZone: 'UTC', repeatRule: rule },
    from,
  );
  return startAt < from
    ? undefined
    : { date: getLocalDate(startAt, 'UTC'), rule: repeatRule };
}

function addInterval(rule: string, today: string): Repeat | undefined {
  const parts = splitRule(rule);
  const unit = INTERVAL_UNITS[parts.FREQ ?? ''];
  if (!unit || parts.COUNT === '1') {
    return undefined;
  }
  const date = dayjs(today)
    .add(Number(parts.INTERVAL ?? 1), unit)
    .format('YYYY-MM-DD');
  parts.COUNT &&= String(Number(parts.COUNT) - 1);
  return date > (getUntilDate(parts) ?? date)
    ? undefined
    : { date, rule: joinRule(parts) };
}
