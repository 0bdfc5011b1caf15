import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { openSettings } from 'react-native-permissions';
import type { NotificationPermissions } from '../notifications';
import { REMINDERS_CHANNEL } from './notifeeContent';

const STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
} as const;

export const notificationPermissions: NotificationPermissions = {
  async checkPermission() {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    const isBlocked = await notifee.isChannelBlocked(REMINDERS_CHANNEL.id);
    return {
      status: isBlocked ? 'denied' : STATUSES[authorizationStatus],
      allowsExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  openSettings,
};
