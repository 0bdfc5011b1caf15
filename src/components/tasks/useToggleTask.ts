import { showToast } from '..';
import type { Task } from '@/domain/tasks/task';
import { useAppDispatch } from '@/hooks/useStore';
import { completeTask, reopenTask } from '@/redux/tasks/taskCompletion';
import { describeDue } from '@/text/tasks';

/** Returns a function that completes an open task, with Undo in a toast, or reopens a done one. */
export function useToggleTask(today: string): (task: Task) => void {
  const dispatch = useAppDispatch();
  return task => {
    if (task.done_at) {
      dispatch(reopenTask(task.id));
      return;
    }
    const { successor, undo } = dispatch(completeTask(task));
    showToast(
      successor ? `Done. Next: ${describeDue(successor, today)}` : 'Task done',
      undo,
    );
  };
}
