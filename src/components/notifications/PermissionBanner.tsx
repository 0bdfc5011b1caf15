import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Banner, type BannerProps } from '..';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';

/** Returns a warning while the notification or exact-alarm permission is missing. It leads to that setting. */
export function usePermissionWarning(): BannerProps | null {
  const { status, allowsExactAlarms, changePermission } =
    useNotificationPermission();
  if (status !== 'granted') {
    return {
      icon: BellOff,
      title: 'Notifications are off',
      message: `Texts, e-mails and calls still arrive. ${
        status === 'denied'
          ? 'Turn notifications on in Settings.'
          : 'Tap to allow notifications.'
      }`,
      onPress: changePermission,
    };
  }
  if (!allowsExactAlarms) {
    return {
      icon: AlarmClockOff,
      title: 'Notifications may be late',
      message: 'Allow “Alarms & reminders” in Settings to get them on time.',
      onPress: changePermission,
    };
  }
  return null;
}

export function PermissionBanner() {
  const warning = usePermissionWarning();
  return warning && <Banner {...warning} />;
}
