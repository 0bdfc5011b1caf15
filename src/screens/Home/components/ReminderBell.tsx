import Bell from 'lucide-react-native/icons/bell';
import { Icon } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectRemindersBySourceId } from '@/redux/reminders/reminders';

/** Shows a bell while the task or habit `sourceId` has a reminder to come. */
export function ReminderBell({ sourceId }: { sourceId: string }) {
  const hasReminder = useAppSelector(state =>
    selectRemindersBySourceId(state)
      .get(sourceId)
      ?.some(reminder => reminder.next_due_at),
  );
  return hasReminder ? <Icon icon={Bell} size={15} color="muted" /> : null;
}
