import { boolean, object } from 'yup';
import { suggestReminderTime } from '@/domain/calendar/defaultTimes';
import {
  getDueDate,
  type TaskDue,
  type TaskPriority,
} from '@/domain/tasks/task';
import { combineDateAndTime, getLocalTime, toIsoInstant } from '@/domain/time';
import { TASK_DEFAULTS, type TaskDraft } from '@/redux/tasks/tasks';
import { titleSchema } from './fieldSchemas';

export interface DueValue {
  date: string;
  time: string | null;
}

export interface TaskFormValues {
  title: string;
  due: DueValue | null;
  priority: TaskPriority;
  estimateMinutes: number | null;
  repeatRule: string | null;
  noteId: string | null;
  hasReminder: boolean;
  /** Null until the user picks a time, so that a new reminder follows the due date. */
  reminderAt: number | null;
}

export function createTaskFormValues(
  draft: TaskDraft,
  hasReminder: boolean,
): TaskFormValues {
  const task = { ...TASK_DEFAULTS, ...draft };
  const date = getDueDate(task);
  return {
    title: task.title ?? '',
    due: date
      ? { date, time: task.due_at && getLocalTime(Date.parse(task.due_at)) }
      : null,
    priority: task.priority,
    estimateMinutes: task.estimate_minutes,
    repeatRule: task.repeat_rule,
    noteId: task.note_id,
    hasReminder,
    reminderAt: null,
  };
}

export function toDueFields(due: DueValue | null): TaskDue {
  return due?.time
    ? {
        due_date: null,
        due_at: toIsoInstant(combineDateAndTime(due.date, due.time)),
      }
    : { due_date: due?.date ?? null, due_at: null };
}

export function toTaskFields(values: TaskFormValues) {
  return {
    title: values.title,
    ...toDueFields(values.due),
    priority: values.priority,
    estimate_minutes: values.estimateMinutes,
    repeat_rule: values.repeatRule,
    note_id: values.noteId,
  };
}

export function getTaskReminderTime(
  values: TaskFormValues,
  now: number,
): number {
  return values.reminderAt ?? suggestReminderTime(toDueFields(values.due), now);
}

export function createTaskSchema(now: number) {
  return object({
    title: titleSchema,
    hasReminder: boolean().test(
      'future',
      'That time has passed. Choose a later one.',
      (hasReminder, { parent }) =>
        !hasReminder || getTaskReminderTime(parent, now) >= now,
    ),
  });
}
