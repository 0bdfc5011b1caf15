import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { openSettings } from 'react-native-permissions';
import type { NotificationPermissions } from '../notifications';
import { REMINDERS_CHANNEL, URGENT_CHANNEL } from './notifeeContent';

/** Android reports a permission that was never requested as denied. */
const REQUEST_KEY = 'hasRequestedNotifications';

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
    const isBlocked =
      (await notifee.isChannelBlocked(REMINDERS_CHANNEL.id)) ||
      (await notifee.isChannelBlocked(URGENT_CHANNEL.id));
    const status = isBlocked ? 'denied' : STATUSES[authorizationStatus];
    const hasRequested = (await AsyncStorage.getItem(REQUEST_KEY)) !== null;
    return {
      status: status === 'denied' && !hasRequested ? 'undetermined' : status,
      allowsExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },
  async checkRestrictions() {
    const urgentChannel = await notifee.getChannel(URGENT_CHANNEL.id);
    const jobStatus = await BackgroundFetch.status();
    return {
      isBatteryOptimized:
        Platform.OS === 'android'
          ? await notifee.isBatteryOptimizationEnabled()
          : null,
      bypassesDoNotDisturb: urgentChannel?.bypassDnd ?? null,
      allowsBackgroundSync: jobStatus === BackgroundFetch.STATUS_AVAILABLE,
    };
  },
  async requestPermission() {
    await notifee.requestPermission();
    await AsyncStorage.setItem(REQUEST_KEY, 'true');
  },
  openSettings(page) {
    switch (page) {
      case 'battery':
        return notifee.openBatteryOptimizationSettings();
      case 'doNotDisturb':
        return Platform.OS === 'android'
          ? notifee.openNotificationSettings(URGENT_CHANNEL.id)
          : openSettings('notifications');
      default:
        return openSettings(page);
    }
  },
};
