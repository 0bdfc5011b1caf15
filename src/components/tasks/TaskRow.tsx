import { useNavigation } from '@react-navigation/native';
import { Checkbox, Column, Row, SyncedRow } from '..';
import { createDueBeforePredicate, type Task } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { joinDetails } from '@/text/phrases';
import { describeTask, PRIORITY_NAMES } from '@/text/tasks';
import { NoteLinkChip } from '../notes/NoteLink';
import { PRIORITY_TONES } from './taskAppearance';
import { useSetTaskDone } from './useSetTaskDone';

export interface TaskRowProps {
  task: Task;
  now: number;
  /** For a list whose section titles name the priority. */
  hidesPriority?: boolean;
}

export function TaskRow({ task, now, hidesPriority }: TaskRowProps) {
  const navigation = useNavigation();
  const today = getLocalDate(now);
  const setTaskDone = useSetTaskDone(today);
  const isDone = task.done_at !== null;
  const isOverdue = !isDone && createDueBeforePredicate(now)(task);
  const editTask = () => navigation.navigate('TaskEditor', { taskId: task.id });
  return (
    <Row>
      <Checkbox
        label={task.title}
        isChecked={isDone}
        tone={PRIORITY_TONES[task.priority]}
        onPress={() => setTaskDone(task.id, !isDone)}
      />
      <Column flex={1} gap={0}>
        <SyncedRow
          recordId={task.id}
          title={task.title}
          subtitle={joinDetails(
            !hidesPriority && PRIORITY_NAMES[task.priority],
            describeTask(task, today),
          )}
          chip={isOverdue && { label: 'Overdue', tone: 'danger' }}
          onPress={editTask}
          onEdit={editTask}
        />
      </Column>
      {task.note_id && <NoteLinkChip noteId={task.note_id} />}
    </Row>
  );
}
