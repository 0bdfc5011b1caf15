import { createSelector } from '@reduxjs/toolkit';
import { createTaskSource } from '@/domain/reminders/reminderSource';
import { findDueTimeFrom } from '@/domain/reminders/schedule';
import {
  listTodayChanges,
  type TodayChange,
} from '@/domain/reminders/todayChanges';
import {
  toDueFields,
  toDueValue,
  toScheduledFields,
  type Task,
} from '@/domain/tasks/task';
import { fromWallClock, toIsoInstant, toWallClock } from '@/domain/time';
import { makeSplittable } from '@/redux/sync/writeQueue';
import { taskSelectors, updateTask } from '@/redux/tasks/tasks';
import { selectTasksById } from '@/redux/tasks/taskSelectors';
import type { Contact, Occurrence, Reminder, User } from '@/services/api/types';
import { updateAccount } from '@/redux/account/account';
import { reminderSelectors, updateReminder } from './reminders';
import { replaceSource, restartLead } from './sourceReminders';
import type { AppThunk, RootState } from '@/app/store';

/** Takes `(state, contact)` and returns the upcoming repeats that run in the zone of their only contact. */
export const selectContactRepeats = createSelector(
  [
    reminderSelectors.selectAll,
    (_state: RootState, contact: Contact | undefined) => contact,
  ],
  (reminders, contact) =>
    reminders.filter(
      reminder =>
        isUpcomingRepeat(reminder) &&
        !reminder.source_kind &&
        reminder.time_zone === contact?.time_zone &&
        reminder.recipient_ids.length === 1 &&
        reminder.recipient_ids[0] === contact.id,
    ),
);

const filterMovableReminders = (reminders: Reminder[]) =>
  reminders.filter(({ recipient_ids, repeat_rule, lead, source_kind }) =>
    recipient_ids.length === 0
      ? repeat_rule || lead
      : lead && source_kind === 'task',
  );

/** Returns the reminders that `moveToTimeZone` moves, directly or through their task. */
export const selectMovableReminders = createSelector(
  [reminderSelectors.selectCollection, selectTasksById],
  (reminders, tasksById) =>
    reminders
      .deriveItems(filterMovableReminders)
      .toArray()
      .filter(
        ({ next_due_at, source_id }) =>
          next_due_at || tasksById.get(source_id ?? '')?.done_at === null,
      ),
);

/** Sets the account's zone, and moves the user's own repeats, leads and open tasks to the same wall-clock time in it. */
export function moveToTimeZone(user: User, timeZone: string): AppThunk {
  return makeSplittable((dispatch, getState) => {
    dispatch(updateAccount(user, { time_zone: timeZone }));
    for (const task of taskSelectors.selectAll(getState())) {
      if (task.due_at && !task.done_at) {
        const due = getWallClockDue(task, user);
        const scheduledFields =
          task.repeat_rule && !task.scheduled_date
            ? toScheduledFields(due)
            : {};
        dispatch(
          updateTask(task.id, {
            ...toDueFields(due, timeZone),
            ...scheduledFields,
            due_time_zone: timeZone,
          }),
        );
      }
    }
    const ownReminders = selectMovableReminders(getState()).filter(
      ({ recipient_ids }) => recipient_ids.length === 0,
    );
    for (const reminder of ownReminders) {
      dispatch(
        reminder.lead
          ? updateReminder(reminder.id, { time_zone: timeZone })
          : moveReminderToTimeZone(reminder, timeZone),
      );
    }
  });
}

/** Gives `reminder` the same wall-clock time in `timeZone`. */
export function moveReminderToTimeZone(
  reminder: Reminder,
  timeZone: string,
): AppThunk {
  return updateReminder(reminder.id, toMovedFields(reminder, timeZone));
}

/** Returns what a move to `timeZone` would do today besides moving a time. `movedTask` is the reminder's task after it. */
export function listZoneMoveEffects(
  reminder: Reminder,
  occurrences: Occurrence[],
  contactsById: Map<string, Contact>,
  timeZone: string,
  now: number,
  movedTask?: Task,
): TodayChange[] {
  const updated = reminder.lead
    ? predictLeadMove(reminder, timeZone, now, movedTask)
    : { ...reminder, ...toMovedFields(reminder, timeZone) };
  // A task's only occurrence is still sent if the move changes its local date.
  const isStillSent =
    reminder.lead && movedTask && findDueTimeFrom(updated, now);
  return listTodayChanges(
    reminder,
    updated,
    occurrences,
    contactsById,
    now,
  ).filter(
    ({ kind }) =>
      (kind === 'dropped' && !isStillSent) ||
      kind === 'restarted' ||
      kind === 'stopped',
  );
}

/** Returns `task` with the due time that `moveToTimeZone` gives it. */
export function predictTaskMove(
  task: Task,
  user: User,
  timeZone: string,
): Task {
  return { ...task, ...toDueFields(getWallClockDue(task, user), timeZone) };
}

function getWallClockDue(task: Task, user: User) {
  return toDueValue(task, task.due_time_zone ?? user.time_zone);
}

function predictLeadMove(
  reminder: Reminder,
  timeZone: string,
  now: number,
  movedTask: Task | undefined,
): Reminder {
  const time_zone =
    reminder.recipient_ids.length === 0 ? timeZone : reminder.time_zone;
  const updated = { ...reminder, ...restartLead(reminder, now), time_zone };
  return movedTask
    ? replaceSource(updated, createTaskSource(movedTask))
    : updated;
}

function toMovedFields({ due_at, time_zone }: Reminder, timeZone: string) {
  const wallClock = toWallClock(Date.parse(due_at), time_zone);
  return {
    time_zone: timeZone,
    due_at: toIsoInstant(fromWallClock(wallClock, timeZone)),
  };
}

function isUpcomingRepeat(reminder: Reminder): boolean {
  return Boolean(reminder.repeat_rule && reminder.next_due_at);
}
