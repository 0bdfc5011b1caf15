import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import {
  GroupedRow,
  Icon,
  Row,
  showToast,
  SwipeRow,
  type SwipeAction,
} from '@/components';
import { TaskRow } from '@/components/tasks/TaskRow';
import {
  TaskSummary,
  type TaskSummaryProps,
} from '@/components/tasks/TaskSummary';
import { useSetTaskDone } from '@/components/tasks/useSetTaskDone';
import { getDueDate, moveDueToDate } from '@/domain/tasks/task';
import { addDays, getLocalDate } from '@/domain/time';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { deleteTask, taskSelectors, updateTask } from '@/redux/tasks/tasks';
import { formatDateInSentence } from '@/text/dates';
import { quoteTitle } from '@/text/planner/tasks';

interface TaskListRowProps extends TaskSummaryProps {
  /** Undefined unless the user is selecting. */
  isSelected: boolean | undefined;
  onSelect(taskId: string): void;
  /** Runs before the task is completed or reopened. */
  onToggle(): void;
}

export const TaskListRow = memo(function TaskListRow({
  task: listedTask,
  isSelected,
  onSelect,
  onToggle,
  ...summary
}: TaskListRowProps) {
  const dispatch = useAppDispatch();
  // While the list is held after a completion, `listedTask` is the version from before it.
  const task =
    useAppSelector(state => taskSelectors.selectById(state, listedTask.id)) ??
    listedTask;
  const today = getLocalDate(summary.now);
  const setTaskDone = useSetTaskDone(today);

  if (isSelected !== undefined) {
    return (
      <GroupedRow>
        <Row>
          <TaskSummary
            {...summary}
            task={task}
            role="checkbox"
            aria-checked={isSelected}
            leading={
              <Icon
                icon={isSelected ? SquareCheck : Square}
                size={28}
                color={isSelected ? 'accent' : 'muted'}
              />
            }
            onPress={() => onSelect(task.id)}
          />
        </Row>
      </GroupedRow>
    );
  }

  const isDone = task.done_at !== null;
  const dueDate = getDueDate(task) ?? today;
  const isDueLater = dueDate > today;

  function toggleDone(): void {
    onToggle();
    setTaskDone(task.id, !isDone);
  }

  function postponeTask(): void {
    const date = addDays(isDueLater ? dueDate : today, 1);
    showToast(
      `${quoteTitle(task.title)} moved to ${formatDateInSentence(date, today)}`,
      dispatch(makeUndoable(updateTask(task.id, moveDueToDate(task, date)))),
    );
  }

  function removeTask(): void {
    showToast(`${quoteTitle(task.title)} deleted`, dispatch(deleteTask(task)));
  }

  const leftAction: SwipeAction = isDone
    ? { label: 'Reopen', icon: RotateCcw, tone: 'neutral', run: toggleDone }
    : { label: 'Done', icon: Check, tone: 'green', run: toggleDone };
  const rightAction: SwipeAction = isDone
    ? { label: 'Delete', icon: Trash, tone: 'danger', run: removeTask }
    : {
        label: isDueLater ? 'A day later' : 'Tomorrow',
        icon: Sunrise,
        tone: 'warning',
        run: postponeTask,
      };
  return (
    <SwipeRow
      itemKey={task.id}
      leftAction={leftAction}
      rightAction={rightAction}
    >
      <GroupedRow>
        <TaskRow
          {...summary}
          task={task}
          onToggle={onToggle}
          onLongPress={() => onSelect(task.id)}
        />
      </GroupedRow>
    </SwipeRow>
  );
});
