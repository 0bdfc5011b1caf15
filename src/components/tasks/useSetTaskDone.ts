import { showToast } from '..';
import { useAppDispatch } from '@/hooks/useStore';
import { completeTask, reopenTask } from '@/redux/tasks/taskCompletion';
import { describeDue } from '@/text/tasks';

/** Returns a function that completes an open task, with Undo in a toast, or reopens a done one. */
export function useSetTaskDone(
  today: string,
): (taskId: string, isDone: boolean) => void {
  const dispatch = useAppDispatch();
  return (taskId, isDone) => {
    if (!isDone) {
      dispatch(reopenTask(taskId));
      return;
    }
    const { successor, undo } = dispatch(completeTask(taskId));
    showToast(
      successor ? `Done. Next: ${describeDue(successor, today)}` : 'Task done',
      undo,
    );
  };
}
