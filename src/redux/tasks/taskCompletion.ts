import { findOccurrenceFrom } from '@/domain/recurrence';
import { getReminderSchedule } from '@/domain/reminders/schedule';
import { createSuccessor } from '@/domain/tasks/successor';
import { getDueShiftMs, type Task } from '@/domain/tasks/task';
import { getLocalDate, toIsoInstant } from '@/domain/time';
import { buildRequest } from '@/services/api/requests';
import type { Reminder, Schemas } from '@/services/api/types';
import type { RecordChange } from '@/redux/sync/writes';
import { selectOccurrencesByReminderId } from '@/redux/reminders/occurrences';
import { selectRemindersBySourceId } from '@/redux/reminders/reminders';
import { getShiftedDueTime } from '@/redux/reminders/sourceReminders';
import type { AppThunk, RootState } from '@/app/store';
import { taskSelectors } from './tasks';
import { queueUndoableWrite, queueWrite } from '@/redux/sync/writeQueue';

interface Completion {
  successor?: Task;
  undo?(): void;
}

/** Cancels the task's reminder, or moves it to the successor of a repeating task. */
export function completeTask(id: string): AppThunk<Completion> {
  return (dispatch, getState, { platform }) => {
    const task = taskSelectors.selectById(getState(), id);
    if (!task || task.done_at) {
      return {};
    }
    const now = platform.clock.now();
    const doneAt = toIsoInstant(now);
    const successor = createSuccessor(task, getLocalDate(now));
    const changes: RecordChange[] = [
      {
        entity: 'tasks',
        id: task.id,
        kind: 'update',
        fields: {
          done_at: doneAt,
          next_task_id: successor?.id ?? task.next_task_id,
        },
      },
      ...predictReminderChanges(getState(), task, successor, now),
    ];
    if (successor) {
      changes.push({
        entity: 'tasks',
        id: successor.id,
        kind: 'create',
        record: successor,
      });
    }
    const request = buildRequest('post', '/tasks/{task_id}/complete', {
      path: { task_id: task.id },
      body: {
        done_at: doneAt,
        next_task: successor && toCreateBody(successor),
      },
    });
    const undo = dispatch(
      queueUndoableWrite({ label: task.title, request, changes }),
    );
    return { successor, undo };
  };
}

/** Restores the task's reminder, and deletes its successor unless that is edited or done. */
export function reopenTask(id: string): AppThunk {
  return (dispatch, getState, { platform }) => {
    const task = taskSelectors.selectById(getState(), id);
    if (!task?.done_at) {
      return;
    }
    const successor = taskSelectors.selectById(getState(), task.next_task_id);
    const keepsSuccessor = successor?.is_edited || successor?.done_at;
    const deletedSuccessor = keepsSuccessor ? undefined : successor;
    const changes: RecordChange[] = [
      {
        entity: 'tasks',
        id,
        kind: 'update',
        fields: {
          done_at: null,
          next_task_id: keepsSuccessor ? task.next_task_id : null,
        },
      },
      ...predictReminderChanges(
        getState(),
        deletedSuccessor ?? task,
        task,
        platform.clock.now(),
      ),
    ];
    if (deletedSuccessor) {
      changes.push({
        entity: 'tasks',
        id: deletedSuccessor.id,
        kind: 'delete',
      });
    }
    const request = buildRequest('post', '/tasks/{task_id}/reopen', {
      path: { task_id: id },
    });
    dispatch(queueWrite({ label: task.title, request, changes }));
  };
}

function toCreateBody({
  done_at,
  next_task_id,
  is_edited,
  ...body
}: Task): Schemas['TaskCreate'] {
  return body;
}

/** Predicts that the reminders of `source` stop escalating, and are scheduled for `target` if there is one. */
function predictReminderChanges(
  state: RootState,
  source: Task,
  target: Task | undefined,
  now: number,
): RecordChange[] {
  const changes: RecordChange[] = [];
  for (const reminder of selectRemindersBySourceId(state).get(source.id) ??
    []) {
    const fields = target
      ? getTransferredFields(reminder, source, target, now)
      : { next_due_at: null };
    changes.push({
      entity: 'reminders',
      id: reminder.id,
      kind: 'update',
      fields,
    });
    for (const { id, status } of selectOccurrencesByReminderId(state).get(
      reminder.id,
    ) ?? []) {
      if (status === 'sending' || status === 'scheduled') {
        changes.push({
          entity: 'occurrences',
          id,
          kind: 'update',
          fields: { status: 'cancelled', deliveries: [] },
        });
      }
    }
  }
  return changes;
}

function getTransferredFields(
  reminder: Reminder,
  source: Task,
  target: Task,
  now: number,
): Partial<Reminder> {
  const startAt = getShiftedDueTime(reminder, getDueShiftMs(source, target));
  const nextTime = findOccurrenceFrom(
    { ...getReminderSchedule(reminder), startAt },
    now + 1,
  );
  return {
    source_id: target.id,
    due_at: toIsoInstant(startAt),
    next_due_at: nextTime === undefined ? null : toIsoInstant(nextTime),
  };
}
