import Bell from 'lucide-react-native/icons/bell';
import { Icon } from '@/components';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasActiveReminder } from '@/redux/reminders/sourceReminders';

/** Shows a bell while the task or habit `sourceId` has a reminder to come. */
export function ReminderBell({ sourceId }: { sourceId: string }) {
  const hasReminder = useAppSelector(state =>
    selectHasActiveReminder(state, sourceId),
  );
  return hasReminder ? <Icon icon={Bell} size={15} color="muted" /> : null;
}
