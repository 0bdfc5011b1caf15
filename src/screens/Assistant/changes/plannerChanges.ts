import type { RootState } from '@/app/store';
import { getCheckInStatus } from '@/domain/habits/habit';
import { createSuccessor } from '@/domain/tasks/successor';
import { toDueFields, toDueValue } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { deleteHabit, habitSelectors, setCheckIn } from '@/redux/habits/habits';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { completeTask } from '@/redux/tasks/taskCompletion';
import { deleteTask, taskSelectors, updateTask } from '@/redux/tasks/tasks';
import { formatDate } from '@/text/dates';
import { describeHabitSchedule } from '@/text/planner/habits';
import { OWNER_ONLY_LABEL } from '../recipients';
import {
  addToast,
  ALREADY_DONE,
  ALREADY_MOVED,
  DELETED,
  formatDue,
  moveDue,
  refuseClosedOccurrence,
  type ChangeCard,
  type PlanContext,
  type PlanResult,
} from './changePlan';

export function planTaskChange(
  state: RootState,
  card: ChangeCard,
  { now }: PlanContext,
): PlanResult {
  const task = taskSelectors.selectById(state, card.target_id);
  if (!task || task.done_at) {
    return task ? ALREADY_DONE : DELETED;
  }
  const today = getLocalDate(now);
  const due = toDueValue(task);
  const subject = {
    recordId: task.id,
    title: task.title,
    before: due ? `Due ${formatDue(due)}` : 'No date',
    recipients: OWNER_ONLY_LABEL,
  };
  if (card.action === 'delete') {
    return {
      ...subject,
      after: 'Deleted',
      notes: [task.repeat_rule !== null && 'It stops repeating.'],
      buildAction: () => addToast('Task deleted', deleteTask(task)),
    };
  }
  if (card.action === 'complete') {
    const successor = createSuccessor(task, now);
    const nextDue = successor && toDueValue(successor);
    return {
      ...subject,
      after: 'Done',
      notes: nextDue ? [`The next one is due ${formatDue(nextDue)}.`] : [],
      buildAction: () =>
        addToast('Task done', makeUndoable(completeTask(task.id))),
    };
  }
  const movedDue = moveDue(due ?? { date: today, time: null }, card);
  if (movedDue.date === due?.date && movedDue.time === due.time) {
    return ALREADY_MOVED;
  }
  return {
    ...subject,
    after: `Due ${formatDue(movedDue)}`,
    buildAction: () =>
      addToast(
        'Task moved',
        makeUndoable(updateTask(task.id, toDueFields(movedDue))),
      ),
    openEditor: navigation =>
      navigation.navigate('TaskEditor', {
        taskId: task.id,
        proposedValues: { due: movedDue },
      }),
  };
}

export function planHabitChange(
  state: RootState,
  card: ChangeCard,
  { now, occurrenceKey, requestedAt = now }: PlanContext,
): PlanResult {
  const habit = habitSelectors.selectById(state, card.target_id);
  if (!habit) {
    return DELETED;
  }
  const subject = {
    recordId: habit.id,
    title: habit.name,
    recipients: OWNER_ONLY_LABEL,
  };
  if (card.action === 'delete') {
    return {
      ...subject,
      before: describeHabitSchedule(habit),
      after: 'Deleted, with its history',
      buildAction: () => addToast('Habit deleted', deleteHabit(habit)),
    };
  }
  const today = getLocalDate(now);
  const date = occurrenceKey ?? card.date ?? getLocalDate(requestedAt);
  const status = card.action === 'complete' ? 'done' : 'skipped';
  const currentStatus = getCheckInStatus(habit, date);
  if (currentStatus === 'done' || currentStatus === status) {
    return refuseClosedOccurrence(currentStatus, { date, time: null });
  }
  if (status === 'done' && date > today) {
    return { reason: 'A day can’t be checked off before it comes.' };
  }
  const after = status === 'done' ? 'Checked off' : 'Skipped';
  return {
    ...subject,
    occurrenceKey: date,
    before: `${formatDate(date)}: ${currentStatus ? 'skipped' : 'open'}`,
    after,
    buildAction: () =>
      addToast(after, makeUndoable(setCheckIn(habit, date, status))),
  };
}
