import { useSetTaskDone } from '@/components/tasks/useSetTaskDone';
import { useAppSelector } from '@/hooks/useStore';
import { taskSelectors } from '@/redux/tasks/tasks';

/** Reads `isDone` from the store, because a held row has the task from before its completion. `onToggle` runs first. */
export function useTaskToggle(
  taskId: string,
  today: string,
  onToggle: () => void,
) {
  const setTaskDone = useSetTaskDone(today);
  const isDone = useAppSelector(state =>
    Boolean(taskSelectors.selectById(state, taskId)?.done_at),
  );

  function toggleDone(): void {
    onToggle();
    setTaskDone(taskId, !isDone);
  }

  return { isDone, toggleDone };
}
