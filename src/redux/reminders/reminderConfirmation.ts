import { getLocalDate } from '@/domain/time';
import { confirmSourceBill } from '@/redux/bills/billPayments';
import { habitSelectors, setCheckIn } from '@/redux/habits/habits';
import { acknowledgeOccurrence, type OccurrenceTarget } from './occurrences';
import type { AppThunk } from '@/app/store';
import { makeUndoable, type UndoWrite } from '@/redux/sync/writeQueue';
import { completeTask } from '@/redux/tasks/taskCompletion';
import { taskSelectors } from '@/redux/tasks/tasks';

/** Acknowledges the occurrence, and completes the task, checks off the habit or pays the bill that it is for. */
export function confirmOccurrence(
  target: OccurrenceTarget,
): AppThunk<UndoWrite> {
  return makeUndoable(dispatch => {
    dispatch(acknowledgeOccurrence(target));
    dispatch(completeSourceTask(target));
    dispatch(checkInSourceHabit(target));
    dispatch(confirmSourceBill(target));
  });
}

function completeSourceTask({
  reminder,
  scheduledAt,
}: OccurrenceTarget): AppThunk {
  return (dispatch, getState) => {
    const task = taskSelectors.selectById(getState(), reminder.source_id);
    // An occurrence before `due_at` was sent for the task that the reminder was transferred from.
    if (task && !task.done_at && scheduledAt >= Date.parse(reminder.due_at)) {
      dispatch(completeTask(task.id));
    }
  };
}

function checkInSourceHabit({
  reminder,
  scheduledAt,
}: OccurrenceTarget): AppThunk {
  return (dispatch, getState) => {
    const habit = habitSelectors.selectById(getState(), reminder.source_id);
    if (habit) {
      const date = getLocalDate(scheduledAt, reminder.time_zone);
      dispatch(setCheckIn(habit, date, 'done'));
    }
  };
}
