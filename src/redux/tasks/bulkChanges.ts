// Tasks share a write, whatever their number, so the store and the queue do not change once per task.
import type { AppThunk, RootState } from '@/app/store';
import { groupBy } from '@/domain/collections';
import { createTaskSource } from '@/domain/reminders/reminderSource';
import type { Task } from '@/domain/tasks/task';
import { listSourceChanges } from '@/redux/reminders/sourceReminders';
import { pickChangedFields } from '@/redux/sync/entityWrites';
import {
  makeSplittable,
  makeUndoable,
  queueWrite,
  selectUnsentMutations,
  type UndoWrite,
} from '@/redux/sync/writeQueue';
import {
  listChanges,
  type RecordChange,
  type Write,
} from '@/redux/sync/writes';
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
      queueBulkChange(plans, group => ({
        updates: group.map(({ body }) => body),
      })),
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
    return dispatch(
      queueBulkChange(plans, group => ({
        completions: group.map(({ body, change }) => ({
          ...body,
          id: change.id,
        })),
      })),
    );
  };
}

export function deleteTasks(ids: string[]): BulkAction {
  return (dispatch, getState) => {
    const plans = ids.map((id): PlannedChange => ({
      change: { entity: 'tasks', id, kind: 'delete' },
      relatedChanges: listCascadedDeletions(getState(), id),
    }));
    return dispatch(
      queueBulkChange(plans, group => ({
        deleted_ids: group.map(({ change }) => change.id),
      })),
    );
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

/** Groups `plans` by their task's last unsent save, so that `splitBlockedMutations` can isolate its rejection. */
function groupByUnsentSave<Plan extends PlannedChange>(
  state: RootState,
  plans: Plan[],
): Plan[][] {
  const saveIds = new Map(
    selectUnsentMutations(state)
      .filter(({ writes }) => !writes.some(write => write.targetCount))
      .flatMap(save =>
        listChanges(save).map(({ id }) => [id, save.id] as const),
      ),
  );
  return [...groupBy(plans, plan => saveIds.get(plan.change.id)).values()];
}

function queueBulkChange<Plan extends PlannedChange>(
  plans: Plan[],
  buildBody: (group: Plan[]) => Schemas['BulkTaskChange'],
): BulkAction {
  return makeUndoable(
    makeSplittable((dispatch, getState) => {
      const label = formatCount(plans.length, 'task');
      for (const group of groupByUnsentSave(getState(), plans)) {
        dispatch(queueWrite(buildBulkWrite(label, buildBody(group), group)));
      }
    }),
  );
}

function buildBulkWrite(
  label: string,
  body: Schemas['BulkTaskChange'],
  plans: PlannedChange[],
): Write {
  return {
    label,
    request: buildRequest('post', '/tasks/bulk-change', { body }),
    changes: [
      ...plans.map(plan => plan.change),
      ...plans.flatMap(plan => plan.relatedChanges),
    ],
    targetCount: plans.length,
    orderKey: body.completions ? 'completion' : undefined,
    hasNoEditor: true,
  };
}
