import { createTaskSource } from '@/domain/reminders/reminderSource';
import {
  getScheduledDue,
  toScheduledFields,
  type Task,
} from '@/domain/tasks/task';
import type { Schemas } from '@/services/api/types';
import { createEntityWrites } from '@/redux/sync/entityWrites';
import {
  listReminderDeletions,
  listSourceChanges,
} from '@/redux/reminders/sourceReminders';
import type { AppThunk } from '@/app/store';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import { taskSelectors } from './taskSelectors';

export type TaskDraft = Partial<Omit<Schemas['TaskCreate'], 'id'>>;

export const TASK_DEFAULTS = {
  description: '',
  list_id: null,
  due_date: null,
  due_at: null,
  priority: 'medium',
  estimate_minutes: null,
  repeat_rule: null,
  repeats_from_completion: false,
  scheduled_date: null,
  scheduled_time: null,
  note_id: null,
  done_at: null,
  next_task_id: null,
  is_edited: false,
} as const;

export { taskSelectors };

const taskWrites = createEntityWrites({
  selectors: taskSelectors,
  path: '/tasks',
  buildRecord: body => ({ ...TASK_DEFAULTS, ...body }),
  deriveFields: () => ({ is_edited: true }),
  listRelatedChanges: (state, id, fields, now) =>
    listSourceChanges(
      state,
      createTaskSource({ ...taskSelectors.selectById(state, id)!, ...fields }),
      now,
    ),
  getLabel: task => task.title,
});

export const createTask = taskWrites.createRecord;

/** A new due date alone does not move later repeats. */
export function updateTask(id: string, fields: TaskDraft): AppThunk {
  return (dispatch, getState) => {
    const task = taskSelectors.selectById(getState(), id);
    const scheduledFields =
      task?.repeat_rule && (fields.due_date || fields.due_at)
        ? toScheduledFields(getScheduledDue(task))
        : {};
    dispatch(taskWrites.updateRecord(id, { ...scheduledFields, ...fields }));
  };
}

export function deleteTask(task: Task): AppThunk<UndoWrite> {
  return (dispatch, getState) =>
    dispatch(
      taskWrites.deleteRecord(task, listReminderDeletions(getState(), task.id)),
    );
}
