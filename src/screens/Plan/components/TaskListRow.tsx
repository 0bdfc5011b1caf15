import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { View } from 'react-native';
import { Divider, showToast, SwipeRow, type SwipeAction } from '@/components';
import { TaskRow, type TaskRowProps } from '@/components/tasks/TaskRow';
import { toDueFields, type Task } from '@/domain/tasks/task';
import { addDays, getLocalDate, getLocalTime } from '@/domain/time';
import { useAppDispatch } from '@/hooks/useStore';
import { makeUndoable } from '@/redux/sync/writeQueue';
import { deleteTask, updateTask } from '@/redux/tasks/tasks';
import { useStyles } from './TaskListRow.styles';

/** `isFirst` and `isLast` give the position in the section, whose rows are drawn as one card. */
export interface TaskListEntry {
  task: Task;
  isFirst: boolean;
  isLast: boolean;
}

export const TaskListRow = memo(function TaskListRow({
  isFirst,
  isLast,
  ...row
}: TaskListEntry & TaskRowProps) {
  const { task, now } = row;
  const styles = useStyles();
  const dispatch = useAppDispatch();

  function moveToTomorrow(): void {
    const { id, due_at } = task;
    const due = {
      date: addDays(getLocalDate(now), 1),
      time: due_at && getLocalTime(Date.parse(due_at)),
    };
    showToast(
      'Moved to tomorrow',
      dispatch(makeUndoable(updateTask(id, toDueFields(due)))),
    );
  }

  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: Trash,
    tone: 'danger',
    run: () => showToast('Task deleted', dispatch(deleteTask(task))),
  };
  const postponeAction: SwipeAction = {
    label: 'Tomorrow',
    icon: Sunrise,
    tone: 'warning',
    run: moveToTomorrow,
  };
  return (
    <View style={!isLast && styles.joined}>
      <SwipeRow
        itemKey={task.id}
        leftAction={deleteAction}
        rightAction={task.done_at ? undefined : postponeAction}
      >
        <View
          style={[styles.row, isFirst && styles.first, isLast && styles.last]}
        >
          <TaskRow {...row} />
          {!isLast && <Divider />}
        </View>
      </SwipeRow>
    </View>
  );
});
