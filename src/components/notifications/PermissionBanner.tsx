import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner } from '..';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Shows while the notification or exact-alarm permission is missing, and leads to its setting. */
export function PermissionBanner() {
  const { status, allowsExactAlarms, changePermission } =
    useNotificationPermission();
  if (status !== 'granted') {
    return (
      <Banner
        icon={BellOff}
        title="Notifications are off"
        message={`Texts, e-mails and calls still arrive. ${
          status === 'denied'
            ? 'Turn notifications on in Settings.'
            : 'Tap to allow notifications.'
        }`}
        onPress={changePermission}
      />
    );
  }
  if (!allowsExactAlarms) {
    return (
      <Banner
        icon={AlarmClockOff}
        title="Notifications may be late"
        message="Allow “Alarms & reminders” in Settings to get them on time."
        onPress={changePermission}
      />
    );
  }
  return null;
}
