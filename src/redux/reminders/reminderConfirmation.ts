import { confirmSourceBill } from '@/redux/bills/billPayments';
import { habitSelectors, setCheckIn } from '@/redux/habits/habits';
import {
  acknowledgeOccurrence,
  selectStoredOccurrence,
  type OccurrenceTarget,
} from './occurrences';
import type { AppThunk } from '@/app/store';
import {
  makeSplittable,
  makeUndoable,
  type UndoWrite,
} from '@/redux/sync/writeQueue';
import { completeTask } from '@/redux/tasks/taskCompletion';

/** Acknowledges the occurrence, and completes the task, checks off the habit or pays the bill that it is for. */
export function confirmOccurrence(
  target: OccurrenceTarget,
): AppThunk<UndoWrite | undefined> {
  const { reminder, key } = target;
  return makeUndoable((dispatch, getState) => {
    // Completing a repeating task closes its occurrences before the reminder passes to the next task.
    if (
      selectStoredOccurrence(getState(), reminder.id, key)?.status ===
      'acknowledged'
    ) {
      return;
    }
    dispatch(acknowledgeOccurrence(target));
    const habit = habitSelectors.selectById(getState(), reminder.source_id);
    if (habit) {
      dispatch(setCheckIn(habit, key.local_date, 'done'));
    } else if (reminder.source_kind === 'task') {
      dispatch(completeTask(reminder.source_id!));
    } else {
      dispatch(confirmSourceBill(target));
    }
  });
}

/** Confirms all `targets` in one mutation, so that one Undo restores them. */
export function confirmOccurrences(
  targets: OccurrenceTarget[],
): AppThunk<UndoWrite | undefined> {
  return makeUndoable(
    makeSplittable(dispatch =>
      targets.forEach(target => dispatch(confirmOccurrence(target))),
    ),
  );
}
