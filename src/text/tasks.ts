import { splitRule } from '@/domain/recurrence';
import type { Progress } from '@/domain/tasks/progress';
import type { TaskSection } from '@/domain/tasks/sections';
import {
  createDueBeforePredicate,
  getDueDate,
  getScheduledDue,
  type Task,
  type TaskDue,
  type TaskPriority,
} from '@/domain/tasks/task';
import { addDays, getLocalDate } from '@/domain/time';
import { formatDuration, formatRelativeDate, formatTime } from './dates';
import { formatCount, joinDetails } from './phrases';
import { describeRepeatRule, UNITS_BY_FREQUENCY } from './repeatRules';

export const PRIORITY_NAMES: Record<TaskPriority, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

export const TASK_SECTION_TITLES: Record<TaskSection, string> = {
  ...PRIORITY_NAMES,
  overdue: 'Overdue',
  today: 'Today',
  tomorrow: 'Tomorrow',
  nextSevenDays: 'Next 7 days',
  later: 'Later',
  undated: 'No date',
  doneToday: 'Done today',
  doneEarlier: 'Done earlier',
};

export function describeDue(task: TaskDue, today: string): string {
  const dueDate = getDueDate(task);
  if (!dueDate) {
    return 'No date';
  }
  const dateText = formatRelativeDate(dueDate, today);
  return task.due_at ? `${dateText}, ${formatTime(task.due_at)}` : dateText;
}

/** Returns text such as "Today, 12:00 · 30 min · Every Friday". */
export function describeTask(task: Task, today: string): string {
  return joinDetails(
    describeDue(task, today),
    task.estimate_minutes !== null && formatDuration(task.estimate_minutes),
    describeTaskRepeat(task, today),
  );
}

function describeTaskRepeat(task: Task, today: string): string | null {
  if (!task.repeat_rule) {
    return null;
  }
  return task.repeats_from_completion
    ? describeCompletionRepeat(task.repeat_rule)
    : describeRepeatRule(
        task.repeat_rule,
        getScheduledDue(task)?.date ?? today,
      );
}

/** Returns text such as "3 days after it’s done". */
export function describeCompletionRepeat(rule: string): string {
  const { FREQ = '', INTERVAL = 1 } = splitRule(rule);
  return `${formatCount(Number(INTERVAL), UNITS_BY_FREQUENCY[FREQ]!)} after it’s done`;
}

/** Returns why `task` is suggested, such as "High priority, and due today at 12:00". */
export function describeSuggestionReason(task: Task, now: number): string {
  const priorityText = `${PRIORITY_NAMES[task.priority]} priority`;
  const today = getLocalDate(now);
  const dueDate = getDueDate(task);
  if (!dueDate) {
    return `${priorityText}, and nothing else is more pressing`;
  }
  const dateText = formatRelativeDate(dueDate, today);
  const isAdjacentDay =
    dueDate >= addDays(today, -1) && dueDate <= addDays(today, 1);
  const dayText = isAdjacentDay ? dateText.toLowerCase() : `on ${dateText}`;
  const timeText = task.due_at ? ` at ${formatTime(task.due_at)}` : '';
  const verb = createDueBeforePredicate(now)(task) ? 'was due' : 'due';
  return `${priorityText}, ${task.priority === 'low' ? 'but' : 'and'} ${verb} ${dayText}${timeText}`;
}

export function describeProgress({ doneCount, dueCount }: Progress): string {
  return dueCount === 0 ? 'Nothing due' : `${doneCount} of ${dueCount}`;
}

export function describeDailyProgress(progress: Progress): string {
  return `${describeProgress(progress)}${progress.dueCount > 0 ? ' done' : ''} today`;
}
