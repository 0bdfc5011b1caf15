import { countDaysBetween } from '@/domain/calendar/dateRanges';
import { createTaskSource } from '@/domain/reminders/reminderSource';
import { findDueTimeFrom } from '@/domain/reminders/schedule';
import { createSuccessor } from '@/domain/tasks/successor';
import { getDueDate, type Task } from '@/domain/tasks/task';
import {
  addDays,
  combineDateAndTime,
  getLocalDate,
  getLocalTime,
  toIsoInstant,
} from '@/domain/time';
import { buildRequest } from '@/services/api/requests';
import type { Reminder, Schemas } from '@/services/api/types';
import type { RecordChange } from '@/redux/sync/writes';
import {
  listRestartChanges,
  listSourceChanges,
  restartLead,
  selectSourceReminders,
} from '@/redux/reminders/sourceReminders';
import type { AppThunk, RootState } from '@/app/store';
import { taskSelectors } from './tasks';
import { listStepCopies, listStepDeletions } from './taskSteps';
import { queueUndoableWrite, queueWrite } from '@/redux/sync/writeQueue';

interface Completion {
  successor?: Task;
  undo?(): void;
}

/** Returns the request body that completes `task`, and the changes that the server will make. */
export function planCompletion(
  state: RootState,
  task: Task,
  now: number,
  phoneTimeZone: string,
) {
  const doneAt = toIsoInstant(now);
  const successor = createSuccessor(
    // `scheduled_time` is read on the phone's wall clock.
    task.scheduled_time ? { ...task, due_time_zone: phoneTimeZone } : task,
    now,
  );
  const change: RecordChange = {
    entity: 'tasks',
    id: task.id,
    kind: 'update',
    fields: {
      done_at: doneAt,
      next_task_id: successor?.id ?? task.next_task_id,
    },
  };
  const relatedChanges = [
    ...listSourceChanges(
      state,
      createTaskSource({ ...task, done_at: doneAt }),
      now,
    ),
    ...listTransferChanges(state, task, successor, now),
  ];
  if (successor) {
    relatedChanges.push(
      { entity: 'tasks', id: successor.id, kind: 'create', record: successor },
      ...listStepCopies(state, task.id, successor.id),
    );
  }
  const body = {
    done_at: doneAt,
    next_task: successor && toCreateBody(successor),
  };
  return { body, change, relatedChanges, successor };
}

/** Closes the task's reminder, and moves it to the successor of a repeating task. */
export function completeTask(id: string): AppThunk<Completion> {
  return (dispatch, getState, { platform }) => {
    const task = taskSelectors.selectById(getState(), id);
    if (!task || task.done_at) {
      return {};
    }
    const { body, change, relatedChanges, successor } = planCompletion(
      getState(),
      task,
      platform.clock.now(),
      platform.device.getTimeZone(),
    );
    const undo = dispatch(
      queueUndoableWrite({
        label: task.title,
        request: buildRequest('post', '/tasks/{task_id}/complete', {
          path: { task_id: task.id },
          body,
        }),
        changes: [change, ...relatedChanges],
        orderKey: 'completion',
      }),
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
      ...listTransferChanges(
        getState(),
        deletedSuccessor ?? task,
        task,
        platform.clock.now(),
      ),
    ];
    if (deletedSuccessor) {
      changes.push(
        {
          entity: 'tasks',
          id: deletedSuccessor.id,
          kind: 'delete',
        },
        ...listStepDeletions(getState(), deletedSuccessor.id),
      );
    }
    const request = buildRequest('post', '/tasks/{task_id}/reopen', {
      path: { task_id: id },
    });
    dispatch(
      queueWrite({
        label: task.title,
        request,
        changes,
        orderKey: 'completion',
      }),
    );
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

/** Predicts that the reminders of `source` are scheduled for `target`, or end if there is none. */
function listTransferChanges(
  state: RootState,
  source: Task,
  target: Task | undefined,
  now: number,
): RecordChange[] {
  const reminders = selectSourceReminders(state, {
    kind: 'task',
    id: source.id,
  });
  return reminders.flatMap((reminder): RecordChange[] => {
    const change = {
      entity: 'reminders',
      id: reminder.id,
      kind: 'update',
    } as const;
    if (!target) {
      return [{ ...change, fields: { next_due_at: null } }];
    }
    const fields = {
      source_id: target.id,
      ...(reminder.lead
        ? restartLead(reminder, now)
        : moveOwnTime(
            reminder,
            getTransferredDate(reminder, source, target, now),
            now,
          )),
    };
    const openTarget = createTaskSource({ ...target, done_at: null });
    return [
      { ...change, fields },
      ...listRestartChanges(state, { ...reminder, ...fields }, openTarget, now),
    ];
  });
}

/** Returns the date of a reminder without a lead after it passes from `source` to `target`. */
function getTransferredDate(
  reminder: Reminder,
  source: Task,
  target: Task,
  now: number,
): string {
  const date = getLocalDate(Date.parse(reminder.due_at), reminder.time_zone);
  // An own time has not followed a postponement.
  const [sourceDate] = [source.scheduled_date, getDueDate(source)]
    .filter(Boolean)
    .sort();
  const targetDate = getDueDate(target);
  if (source === target || !sourceDate || !targetDate) {
    return date;
  }
  const shiftedDate = addDays(date, countDaysBetween(sourceDate, targetDate));
  if (reminder.repeat_rule) {
    return shiftedDate;
  }
  // A time that was set for an overdue task must not trail every later due date.
  const limitedDate = shiftedDate < targetDate ? shiftedDate : targetDate;
  const today = getLocalDate(now, reminder.time_zone);
  return limitedDate > today ? limitedDate : today;
}

function moveOwnTime(reminder: Reminder, date: string, now: number) {
  const time = getLocalTime(Date.parse(reminder.due_at), reminder.time_zone);
  const due_at = toIsoInstant(
    combineDateAndTime(date, time, reminder.time_zone),
  );
  return {
    due_at,
    next_due_at: findDueTimeFrom({ ...reminder, due_at }, now + 1),
  };
}
