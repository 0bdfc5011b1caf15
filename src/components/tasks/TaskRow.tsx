import { useNavigation } from '@react-navigation/native';
import { Checkbox, RejectionNotice, Row } from '..';
import { getLocalDate } from '@/domain/time';
import { PRIORITY_TONES } from './taskAppearance';
import { TaskSummary, type TaskSummaryProps } from './TaskSummary';
import { useSetTaskDone } from './useSetTaskDone';

interface TaskRowProps extends TaskSummaryProps {
  /** Runs before the checkbox completes or reopens the task. */
  onToggle?(): void;
  onLongPress?(): void;
}

export function TaskRow({ onToggle, ...summary }: TaskRowProps) {
  const { task, now } = summary;
  const navigation = useNavigation();
  const setTaskDone = useSetTaskDone(getLocalDate(now));
  const isDone = task.done_at !== null;
  const editTask = () => navigation.navigate('TaskEditor', { taskId: task.id });

  function toggleDone(): void {
    onToggle?.();
    setTaskDone(task.id, !isDone);
  }

  return (
    <>
      <Row>
        <Checkbox
          label={task.title}
          isChecked={isDone}
          tone={PRIORITY_TONES[task.priority]}
          onPress={toggleDone}
        />
        <TaskSummary {...summary} onPress={editTask} />
      </Row>
      <RejectionNotice recordId={task.id} onEdit={editTask} />
    </>
  );
}
