import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Icon, ListRow } from '@/components';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import type { NotificationPermission } from '@/platform/notifications';

export function RingingRow() {
  const navigation = useNavigation();
  const problem = describeProblem(useNotificationPermission());
  return (
    <ListRow
      title="Will my reminders ring?"
      subtitle={problem ?? 'Check this phone’s settings'}
      leading={<Icon icon={BellRing} color={problem ? 'warning' : undefined} />}
      hasChevron
      onPress={() => navigation.navigate('Ringing')}
    />
  );
}

function describeProblem({
  status,
  allowsExactAlarms,
}: NotificationPermission): string | null {
  if (status !== 'granted') {
    return 'Notifications are off';
  }
  return allowsExactAlarms ? null : 'Notifications may be late';
}
