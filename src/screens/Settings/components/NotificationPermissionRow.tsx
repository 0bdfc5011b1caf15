import Bell from 'lucide-react-native/icons/bell';
import { Icon, ListRow, type ListRowProps } from '@/components';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import type { NotificationPermission } from '@/platform/notifications';

export function NotificationPermissionRow() {
  const permission = useNotificationPermission();
  return (
    <ListRow
      title="Notifications"
      {...describePermission(permission)}
      leading={<Icon icon={Bell} />}
      onPress={permission.changePermission}
    />
  );
}

function describePermission({
  status,
  allowsExactAlarms,
}: NotificationPermission): Pick<
  ListRowProps,
  'subtitle' | 'value' | 'valueColor'
> {
  if (status !== 'granted') {
    return {
      subtitle: 'Tap to allow them',
      value: 'Off',
      valueColor: 'warning',
    };
  }
  return allowsExactAlarms
    ? { value: 'On' }
    : {
        subtitle: 'Tap to allow “Alarms & reminders”',
        value: 'May be late',
        valueColor: 'warning',
      };
}
