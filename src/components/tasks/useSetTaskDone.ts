import { showToast } from '..';
import type { AppThunk } from '@/app/store';
import { useAppDispatch } from '@/hooks/useStore';
import { completeTask, reopenTask } from '@/redux/tasks/taskCompletion';
import { taskSelectors } from '@/redux/tasks/tasks';
import { describeDue, quoteTitle } from '@/text/planner/tasks';

/** Returns a function that completes an open task, with Undo in a toast, or reopens a done one. */
export function useSetTaskDone(
  today: string,
): (taskId: string, isDone: boolean) => void {
  const dispatch = useAppDispatch();
  return (taskId, isDone) => dispatch(setTaskDone(taskId, isDone, today));
}

function setTaskDone(taskId: string, isDone: boolean, today: string): AppThunk {
  return (dispatch, getState) => {
    const task = taskSelectors.selectById(getState(), taskId);
    if (!task) {
      return;
    }
    const name = quoteTitle(task.title);
    if (isDone) {
      const { successor, undo } = dispatch(completeTask(taskId));
      showToast(
        successor
          ? `${name} done. Next: ${describeDue(successor, today)}`
          : `${name} done`,
        undo,
      );
    } else {
      dispatch(reopenTask(taskId));
      showToast(`${name} reopened`);
    }
  };
}
