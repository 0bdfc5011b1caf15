import { splitRule } from '@/domain/repeatRules';
import type { Progress } from '@/domain/tasks/progress';
import type { TaskSectionName } from '@/domain/tasks/sections';
import {
  createDueBeforePredicate,
  getDueDate,
  getNextWeekStart,
  getScheduledDue,
  type Task,
  type TaskDue,
  type TaskPriority,
  type TaskStep,
} from '@/domain/tasks/task';
import { addDays, getLocalDate } from '@/domain/time';
import { formatRelativeDate, formatTime } from '../dates';
import { formatCount } from '../phrases';
import { describeRepeatRule, UNITS_BY_FREQUENCY } from '../repeatRules';

const MAX_QUOTED_LENGTH = 32;

export const PRIORITY_NAMES: Record<TaskPriority, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
};

export const TASK_SECTION_TITLES: Record<TaskSectionName, string> = {
  ...PRIORITY_NAMES,
  overdue: 'Overdue',
  later: 'Later',
  undated: 'No date',
  done: 'Done',
};

export function formatSectionKey(key: string, today: string): string {
  return (
    TASK_SECTION_TITLES[key as TaskSectionName] ??
    formatRelativeDate(key, today)
  );
}

export function listDuePresets(today: string) {
  const tomorrow = addDays(today, 1);
  return [
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: tomorrow },
    { label: 'Next week', date: getNextWeekStart(tomorrow) },
  ] as const;
}

/** Returns the quoted title of a single task, or the number of tasks. */
export function formatTaskNames(tasks: Task[]): string {
  return tasks.length === 1
    ? quoteTitle(tasks[0]!.title)
    : formatCount(tasks.length, 'task');
}

/** Shortens a long title, so that the rest of a toast stays visible. */
export function quoteTitle(title: string): string {
  const characters = [...title];
  return characters.length > MAX_QUOTED_LENGTH
    ? `“${characters.slice(0, MAX_QUOTED_LENGTH).join('').trimEnd()}…”`
    : `“${title}”`;
}

export function describeSteps(steps: Pick<TaskStep, 'is_done'>[]): string {
  return `${steps.filter(step => step.is_done).length} of ${formatCount(steps.length, 'step')}`;
}

export function describeDue(task: TaskDue, today: string): string {
  const dueDate = getDueDate(task);
  if (!dueDate) {
    return 'No date';
  }
  const dateText = formatRelativeDate(dueDate, today);
  return task.due_at ? `${dateText}, ${formatTime(task.due_at)}` : dateText;
}

export function describeTaskRepeat(task: Task, today: string): string | null {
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
