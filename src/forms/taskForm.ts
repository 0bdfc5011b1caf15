import { boolean, object, string } from 'yup';
import { suggestReminderTime } from '@/domain/calendar/defaultTimes';
import { getUntilDate, splitRule } from '@/domain/recurrence';
import { canRepeatFromCompletion } from '@/domain/tasks/successor';
import {
  getScheduledDue,
  toDueFields,
  toDueValue,
  toScheduledFields,
  type DueValue,
  type Task,
  type TaskPriority,
} from '@/domain/tasks/task';
import { TASK_DEFAULTS, type TaskDraft } from '@/redux/tasks/tasks';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { titleSchema } from './fieldSchemas';

export interface TaskFormValues {
  title: string;
  due: DueValue | null;
  priority: TaskPriority;
  estimateMinutes: number | null;
  repeatRule: string | null;
  repeatsFromCompletion: boolean;
  /** The start of a stored task's repeat, which `due` replaces only with `movesRepeats`. */
  scheduledDue: DueValue | null;
  movesRepeats: boolean;
  isDone: boolean;
  noteId: string | null;
  hasReminder: boolean;
  /** Null until the user picks a time, so that a new reminder follows the due date. */
  reminderAt: number | null;
}

export function createTaskFormValues(
  draft: TaskDraft | Task,
  hasReminder: boolean,
): TaskFormValues {
  const task = { ...TASK_DEFAULTS, ...draft };
  return {
    title: task.title ?? '',
    due: toDueValue(task),
    priority: task.priority,
    estimateMinutes: task.estimate_minutes,
    repeatRule: task.repeat_rule,
    repeatsFromCompletion: task.repeats_from_completion,
    scheduledDue:
      'id' in draft && task.repeat_rule ? getScheduledDue(task) : null,
    movesRepeats: false,
    isDone: task.done_at !== null,
    noteId: task.note_id,
    hasReminder,
    reminderAt: null,
  };
}

/** Returns the date and time from which the task repeats. */
export function getRepeatStart(values: TaskFormValues): DueValue | null {
  return (!values.movesRepeats && values.scheduledDue) || values.due;
}

export function toTaskFields(values: TaskFormValues) {
  return {
    title: values.title,
    ...toDueFields(values.due),
    priority: values.priority,
    estimate_minutes: values.estimateMinutes,
    repeat_rule: values.repeatRule,
    repeats_from_completion:
      values.repeatsFromCompletion &&
      canRepeatFromCompletion(values.repeatRule),
    ...toScheduledFields(values.repeatRule ? getRepeatStart(values) : null),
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
    repeatRule: string()
      .nullable()
      .test(
        'endsAfterDueDate',
        getErrorCodeMessage('repeat_ends_before_due_date'),
        (rule, { parent }) => {
          const untilDate = rule && getUntilDate(splitRule(rule));
          return (
            !untilDate || untilDate >= (getRepeatStart(parent)?.date ?? '')
          );
        },
      ),
    hasReminder: boolean().test(
      'future',
      'That time has passed. Choose a later one.',
      (hasReminder, { parent }) =>
        !hasReminder || getTaskReminderTime(parent, now) >= now,
    ),
  });
}
