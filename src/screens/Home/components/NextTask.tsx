import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {
  CheckMark,
  IconButton,
  Row,
  Text,
  Touchable,
  RejectionNotice,
  usePendingChip,
} from '@/components';
import { createId } from '@/domain/ids';
import { toTimingFields } from '@/domain/reminders/timings';
import { toDueValue, type Task } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { suggestTaskTiming } from '@/forms/taskForm';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectRemindersBySourceId } from '@/redux/reminders/reminders';
import { joinDetails } from '@/text/phrases';
import { describeSuggestionReason } from '@/text/planner/tasks';
import { useTaskToggle } from '../useTaskToggle';
import { useStyles } from './TasksCard.styles';

interface NextTaskProps {
  task: Task;
  now: number;
  onToggle(): void;
}

export function NextTask({ task, now, onToggle }: NextTaskProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = useServices().platform;
  const { isDone, toggleDone } = useTaskToggle(
    task.id,
    getLocalDate(now),
    onToggle,
  );
  const reminder = useAppSelector(
    state => selectRemindersBySourceId(state).get(task.id)?.[0],
  );
  const details = joinDetails(
    describeSuggestionReason(task, now),
    usePendingChip(task.id)?.label,
  );
  const editTask = () => navigation.navigate('TaskEditor', { taskId: task.id });
  const editReminder = () =>
    navigation.navigate('ReminderEditor', {
      reminderId: reminder?.id ?? createId(),
      draft: {
        title: task.title,
        ...toTimingFields(suggestTaskTiming(toDueValue(task), now), now),
        source_kind: 'task',
        source_id: task.id,
      },
    });

  return (
    <>
      <Row>
        <Touchable
          label={`${isDone ? 'Reopen' : 'Mark done'}, ${task.title}`}
          onPress={() => {
            haptics.playFeedback(isDone ? 'selection' : 'completion');
            toggleDone();
          }}
          style={styles.doneButton}
        >
          <CheckMark isChecked={isDone} />
        </Touchable>
        <Touchable
          label={`${task.title}. ${details}`}
          onPress={editTask}
          style={styles.titles}
        >
          <Text variant="label" color="accent">
            Do this next
          </Text>
          <Text variant="row" numberOfLines={3}>
            {task.title}
          </Text>
          <Text variant="caption" color="accent">
            {details}
          </Text>
        </Touchable>
        <IconButton
          variant="plain"
          icon={reminder?.next_due_at ? BellRing : BellPlus}
          label={reminder?.next_due_at ? 'Edit reminder' : 'Remind me'}
          disabled={isDone}
          onPress={editReminder}
          style={styles.reminderButton}
        />
      </Row>
      <RejectionNotice recordId={task.id} onEdit={editTask} />
    </>
  );
}
