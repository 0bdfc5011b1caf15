import BellRing from 'lucide-react-native/icons/bell-ring';
import ListTodo from 'lucide-react-native/icons/list-todo';
import { IconTile, ListRow, RowCard } from '@/components';
import { useAddReminder } from '@/hooks/reminders/useAddReminder';
import { useAddTask } from '../useAddTask';

interface UnusedFeaturesProps {
  showsTasks: boolean;
  showsReminders: boolean;
}

/** One line for each main feature that has nothing to show. */
export function UnusedFeatures({
  showsTasks,
  showsReminders,
}: UnusedFeaturesProps) {
  const addTask = useAddTask();
  const addReminder = useAddReminder();
  if (!showsTasks && !showsReminders) {
    return null;
  }
  return (
    <RowCard>
      {showsReminders && (
        <ListRow
          title="No reminders"
          value="Set one"
          leading={<IconTile icon={BellRing} tone="neutral" size={32} />}
          onPress={() => addReminder()}
        />
      )}
      {showsTasks && (
        <ListRow
          title="Tasks · Nothing due"
          value="Add"
          leading={<IconTile icon={ListTodo} tone="neutral" size={32} />}
          onPress={addTask}
        />
      )}
    </RowCard>
  );
}
