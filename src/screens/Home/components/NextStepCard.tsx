import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components';
import { PRIORITY_TONES } from '@/components/tasks/taskAppearance';
import { useSetTaskDone } from '@/components/tasks/useSetTaskDone';
import { createId } from '@/domain/ids';
import { toTimingFields } from '@/domain/reminders/timings';
import { toDueValue, type Task } from '@/domain/tasks/task';
import { getLocalDate } from '@/domain/time';
import { suggestTaskTiming } from '@/forms/taskForm';
import { useNextTask } from '@/hooks/useNextTask';
import { useAppSelector } from '@/hooks/useStore';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { selectSourceReminders } from '@/redux/reminders/sourceReminders';
import { describeSuggestionReason, PRIORITY_NAMES } from '@/text/tasks';
import { FirstReminderCard } from './FirstReminderCard';
import { HeroCard } from './HeroCard';

/** Shows the suggested task or, without one, leads to the first reminder or a new task. */
export function NextStepCard({ now }: { now: number }) {
  const navigation = useNavigation();
  const task = useNextTask(now);
  const hasReminders = useAppSelector(
    state => reminderSelectors.selectAll(state).length > 0,
  );
  const addTask = () =>
    navigation.navigate('TaskEditor', { taskId: createId() });

  if (task) {
    return <SuggestedTaskCard task={task} now={now} />;
  }
  return hasReminders ? (
    <HeroCard
      label="Tasks"
      title="No open tasks"
      message="Add one and Belfry will tell you what to do next."
      onPress={addTask}
    >
      <Button isCompact icon={Plus} label="Add a task" onPress={addTask} />
    </HeroCard>
  ) : (
    <FirstReminderCard />
  );
}

function SuggestedTaskCard({ task, now }: { task: Task; now: number }) {
  const navigation = useNavigation();
  const setTaskDone = useSetTaskDone(getLocalDate(now));
  const reminder = useAppSelector(
    state => selectSourceReminders(state, { kind: 'task', id: task.id })[0],
  );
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
    <HeroCard
      label="Do this next"
      chip={{
        icon: Flag,
        label: PRIORITY_NAMES[task.priority],
        tone: PRIORITY_TONES[task.priority],
      }}
      title={task.title}
      message={describeSuggestionReason(task, now)}
      onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
    >
      <Button
        isCompact
        icon={Check}
        label="Mark done"
        onPress={() => setTaskDone(task.id, true)}
      />
      <Button
        variant="text"
        label={reminder?.next_due_at ? 'Edit reminder' : 'Remind me'}
        onPress={editReminder}
      />
    </HeroCard>
  );
}
