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
import type { AppThunk, RootState } from '@/app/store';
import type { UndoWrite } from '@/redux/sync/writeQueue';
import type { RecordChange } from '@/redux/sync/writes';
import { taskSelectors } from './taskSelectors';
import { listStepDeletions } from './taskSteps';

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

export function createTask(body: Schemas['TaskCreate']): AppThunk {
  return (dispatch, _getState, { platform }) =>
    dispatch(
      taskWrites.createRecord(
        addDueTimeZone(body, platform.device.getTimeZone()),
      ),
    );
}

/** Records that a `due_at` which differs from that of `task` was set in `timeZone`, unless `fields` names a zone. */
export function addDueTimeZone<Fields extends TaskDraft>(
  fields: Fields,
  timeZone: string,
  task?: Task,
): Fields {
  return fields.due_at && fields.due_at !== task?.due_at
    ? { due_time_zone: timeZone, ...fields }
    : fields;
}

/** Adds the start of the repeat to a new due date, which alone does not move later repeats. */
export function keepSchedule(task: Task, fields: TaskDraft): TaskDraft {
  return task.repeat_rule && (fields.due_date || fields.due_at)
    ? { ...toScheduledFields(getScheduledDue(task)), ...fields }
    : fields;
}

export function updateTask(id: string, fields: TaskDraft): AppThunk {
  return (dispatch, getState, { platform }) => {
    const task = taskSelectors.selectById(getState(), id);
    if (task) {
      const changes = addDueTimeZone(
        fields,
        platform.device.getTimeZone(),
        task,
      );
      dispatch(taskWrites.updateRecord(id, keepSchedule(task, changes)));
    }
  };
}

/** Returns the deletions of the task's reminders and steps. */
export function listCascadedDeletions(
  state: RootState,
  taskId: string,
): RecordChange[] {
  return [
    ...listReminderDeletions(state, taskId),
    ...listStepDeletions(state, taskId),
  ];
}

export function deleteTask(task: Task): AppThunk<UndoWrite> {
  return (dispatch, getState) =>
    dispatch(
      taskWrites.deleteRecord(task, listCascadedDeletions(getState(), task.id)),
    );
}
