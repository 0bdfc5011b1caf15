// Each action is one write, whatever the number of tasks, so the store and the queue change once.
import type { AppStore, AppThunk, RootState } from '@/app/store';
import { groupBy } from '@/domain/collections';
import { createTaskSource } from '@/domain/reminders/reminderSource';
import type { Task } from '@/domain/tasks/task';
import { listSourceChanges } from '@/redux/reminders/sourceReminders';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import {
  queueUndoableWrite,
  selectUnsentMutation,
  type UndoWrite,
} from '@/redux/sync/writeQueue';
import type { RecordChange } from '@/redux/sync/writes';
import { buildRequest } from '@/services/api/requests';
import type { Schemas } from '@/services/api/types';
import { formatCount } from '@/text/phrases';
import { planCompletion } from './taskCompletion';
import {
  addDueTimeZone,
  keepSchedule,
  listCascadedDeletions,
  taskSelectors,
  type TaskDraft,
} from './tasks';

/** Returns no Undo if there was nothing to change. */
export type BulkAction = AppThunk<UndoWrite | undefined>;

interface PlannedChange {
  change: RecordChange;
  relatedChanges: RecordChange[];
}

/** Gives the tasks with a rejected save a mutation of their own, so that the other tasks do not wait for them. */
export function dispatchBulkAction(
  store: AppStore,
  ids: string[],
  createAction: (ids: string[]) => BulkAction,
): UndoWrite | undefined {
  const idGroups = groupBy(
    ids,
    id => selectUnsentMutation(store.getState(), id)?.status === 'rejected',
  );
  const undos = [...idGroups.values()].flatMap(
    groupIds => store.dispatch(createAction(groupIds)) ?? [],
  );
  return undos.length > 0 ? () => undos.forEach(undo => undo()) : undefined;
}

export function updateTasks(
  ids: string[],
  getFields: (task: Task) => TaskDraft,
): BulkAction {
  return (dispatch, getState, { platform }) => {
    const timeZone = platform.device.getTimeZone();
    const plans = selectTasks(getState(), ids)
      .map(task =>
        planUpdate(
          getState(),
          task,
          addDueTimeZone(getFields(task), timeZone, task),
          platform.clock.now(),
        ),
      )
      .filter(({ body }) => Object.keys(body.changes).length > 0);
    return dispatch(
      queueBulkChange({ updates: plans.map(({ body }) => body) }, plans),
    );
  };
}

export function completeTasks(ids: string[]): BulkAction {
  return (dispatch, getState, { platform }) => {
    const timeZone = platform.device.getTimeZone();
    const plans = selectTasks(getState(), ids)
      .filter(task => !task.done_at)
      .map(task =>
        planCompletion(getState(), task, platform.clock.now(), timeZone),
      );
    const completions = plans.map(({ body, change }) => ({
      ...body,
      id: change.id,
    }));
    return dispatch(queueBulkChange({ completions }, plans));
  };
}

export function deleteTasks(ids: string[]): BulkAction {
  return (dispatch, getState) => {
    const plans = ids.map((id): PlannedChange => ({
      change: { entity: 'tasks', id, kind: 'delete' },
      relatedChanges: listCascadedDeletions(getState(), id),
    }));
    return dispatch(queueBulkChange({ deleted_ids: ids }, plans));
  };
}

function selectTasks(state: RootState, ids: string[]): Task[] {
  return ids.flatMap(id => taskSelectors.selectById(state, id) ?? []);
}

function planUpdate(
  state: RootState,
  task: Task,
  fields: TaskDraft,
  now: number,
) {
  const changes = pickChangedFields(task, keepSchedule(task, fields));
  const change: RecordChange = {
    entity: 'tasks',
    id: task.id,
    kind: 'update',
    fields: { ...changes, is_edited: true },
  };
  const source = createTaskSource({ ...task, ...changes });
  return {
    body: { id: task.id, changes },
    change,
    relatedChanges: listSourceChanges(state, source, now),
  };
}

function queueBulkChange(
  body: Schemas['BulkTaskChange'],
  plans: PlannedChange[],
): BulkAction {
  if (plans.length === 0) {
    return () => undefined;
  }
  return queueUndoableWrite({
    label: formatCount(plans.length, 'task'),
    request: buildRequest('post', '/tasks/bulk-change', { body }),
    changes: [
      ...plans.map(plan => plan.change),
      ...plans.flatMap(plan => plan.relatedChanges),
    ],
    targetCount: plans.length,
    orderKey: body.completions ? 'completion' : undefined,
    hasNoEditor: true,
  });
}
