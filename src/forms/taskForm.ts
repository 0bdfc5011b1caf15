import { mixed, object, string } from 'yup';
import { suggestReminderTime } from '@/domain/calendar/defaultTimes';
import { moveRuleStart } from '@/domain/calendar/seriesDates';
import { moveItem } from '@/domain/collections';
import { getUntilDate, splitRule } from '@/domain/repeatRules';
import { isLead, isSameTiming, type Timing } from '@/domain/reminders/timings';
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
import { combineDateAndTime, getLocalDate, getLocalTime } from '@/domain/time';
import { TASK_DEFAULTS, type TaskDraft } from '@/redux/tasks/tasks';
import type { StepDraft } from '@/redux/tasks/taskSteps';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import {
  createTextSchema,
  PAST_TIME_MESSAGE,
  titleSchema,
} from './fieldSchemas';

export const MAX_DESCRIPTION_LENGTH = 20_000;

export interface TaskFormValues {
  title: string;
  description: string;
  listId: string | null;
  steps: StepDraft[];
  due: DueValue | null;
  priority: TaskPriority;
  estimateMinutes: number | null;
  repeatRule: string | null;
  repeatsFromCompletion: boolean;
  /** The start of a stored task's repeat, which `due` replaces only with `movesRepeats`. */
  scheduledDue: DueValue | null;
  /** The stored rule, which names the day of `scheduledDue`. */
  scheduledRule: string | null;
  movesRepeats: boolean;
  /** Null while it follows the stored task, which a reply or another device can complete. */
  isDone: boolean | null;
  noteId: string | null;
  /** Null until the user changes the stored reminders. */
  timings: Timing[] | null;
}

export function createTaskFormValues(
  draft: TaskDraft | Task,
  steps: StepDraft[] = [],
): TaskFormValues {
  const task = { ...TASK_DEFAULTS, ...draft };
  return {
    title: task.title ?? '',
    description: task.description,
    listId: task.list_id,
    steps,
    due: toDueValue(task),
    priority: task.priority,
    estimateMinutes: task.estimate_minutes,
    repeatRule: task.repeat_rule,
    repeatsFromCompletion: task.repeats_from_completion,
    scheduledDue:
      'id' in draft && task.repeat_rule ? getScheduledDue(task) : null,
    scheduledRule: task.repeat_rule,
    movesRepeats: false,
    isDone: null,
    noteId: task.note_id,
    timings: null,
  };
}

/** Returns the date and time from which the task repeats. */
export function getRepeatStart(values: TaskFormValues): DueValue | null {
  return (!values.movesRepeats && values.scheduledDue) || values.due;
}

/** With `movesRepeats`, a stored rule such as "every Friday" follows the new due date. */
export function getRepeatRule(values: TaskFormValues): string | null {
  const { repeatRule, scheduledRule, scheduledDue } = values;
  const start = getRepeatStart(values);
  return repeatRule && repeatRule === scheduledRule && scheduledDue && start
    ? moveRuleStart(repeatRule, scheduledDue.date, start.date)
    : repeatRule;
}

export function toTaskFields(values: TaskFormValues) {
  return {
    title: values.title,
    description: values.description,
    list_id: values.listId,
    ...toDueFields(values.due),
    priority: values.priority,
    estimate_minutes: values.estimateMinutes,
    repeat_rule: getRepeatRule(values),
    repeats_from_completion:
      values.repeatsFromCompletion &&
      canRepeatFromCompletion(values.repeatRule),
    ...toScheduledFields(values.repeatRule ? getRepeatStart(values) : null),
    note_id: values.noteId,
  };
}

/** Leaves out the steps without a title. */
export function toStepDrafts({ steps }: TaskFormValues): StepDraft[] {
  return steps
    .map(step => ({ ...step, title: step.title.trim() }))
    .filter(step => step.title !== '');
}

/** Moves the step at `index` by `offset` rows, and numbers all steps in their new order. */
export function moveStep(
  steps: StepDraft[],
  index: number,
  offset: number,
): StepDraft[] {
  return moveItem(steps, index, index + offset).map((step, position) => ({
    ...step,
    position,
  }));
}

/** Returns a lead if the task is due later, and otherwise the next full hour. */
export function suggestTaskTiming(due: DueValue | null, now: number): Timing {
  const dueAt = suggestReminderTime(toDueFields(due), now);
  if (due?.time) {
    return dueAt === combineDateAndTime(due.date, due.time)
      ? { minutes: 0 }
      : { dueAt };
  }
  return getLocalDate(dueAt) === due?.date
    ? { days: 0, time: getLocalTime(dueAt) }
    : { dueAt };
}

/** Returns the timings for a new due date. A lead needs one, and an unsaved suggestion follows it. */
export function adaptTimings(
  values: TaskFormValues,
  timings: Timing[],
  due: DueValue | null,
  now: number,
): Timing[] | null {
  const suggestion = suggestTaskTiming(values.due, now);
  const isSuggested = values.timings?.some(timing =>
    isSameTiming(timing, suggestion),
  );
  return isSuggested || (!due && timings.some(isLead))
    ? [suggestTaskTiming(due, now)]
    : values.timings;
}

export function createTaskSchema(now: number) {
  return object({
    title: titleSchema,
    description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    repeatRule: string()
      .nullable()
      .test(
        'endsAfterDueDate',
        getErrorCodeMessage('repeat_ends_before_due_date'),
        (_rule, { parent }) => {
          const rule = getRepeatRule(parent);
          const untilDate = rule && getUntilDate(splitRule(rule));
          return (
            !untilDate || untilDate >= (getRepeatStart(parent)?.date ?? '')
          );
        },
      ),
    timings: mixed<Timing[]>()
      .nullable()
      .test(
        'future',
        PAST_TIME_MESSAGE,
        (timings, { parent }) =>
          parent.isDone ||
          !timings ||
          timings.every(timing => isLead(timing) || timing.dueAt >= now),
      ),
  });
}
