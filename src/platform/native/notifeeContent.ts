import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { getTheme } from '@/theme';
import {
  NOTIFICATION_BUTTONS,
  type DeviceNotification,
} from '../notifications';

export const TAP_ACTION_ID = 'default';

export const REMINDERS_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Android ignores `bypassDnd` until the user allows it on this channel's settings page. */
export const URGENT_CHANNEL: AndroidChannel = {
  ...REMINDERS_CHANNEL,
  id: 'urgent-reminders',
  name: 'Urgent reminders',
  bypassDnd: true,
};

export const UPDATES_CHANNEL: AndroidChannel = {
  id: 'updates',
  name: 'Updates',
  description: 'Confirmations, delivery problems, budgets and sharing',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

export const REMINDER_CATEGORY: IOSNotificationCategory = {
  id: 'reminder',
  actions: [...NOTIFICATION_BUTTONS],
};

const ICON_COLOR = getTheme('light', 'green', 1).tones.accent.strong;

const REMINDER_OPTIONS: Pick<Notification, 'android' | 'ios'> = {
  android: {
    channelId: REMINDERS_CHANNEL.id,
    category: AndroidCategory.REMINDER,
    actions: NOTIFICATION_BUTTONS.map(({ id, title }) => ({
      title,
      pressAction: { id },
    })),
  },
  ios: { categoryId: REMINDER_CATEGORY.id, interruptionLevel: 'timeSensitive' },
};

/** By default, Do Not Disturb lets alarms sound. */
const URGENT_ANDROID_OPTIONS = {
  channelId: URGENT_CHANNEL.id,
  category: AndroidCategory.ALARM,
};

/** On Android, Notifee parses a notification's texts as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? escapeHtml(text).replace(/\n/g, '<br>')
    : text;
}

export function toNotifeeNotification(
  notification: DeviceNotification,
): Notification {
  const body = escapeText(notification.body);
  const options = notification.occurrence ? REMINDER_OPTIONS : {};
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    data: { json: JSON.stringify(notification) },
    android: {
      channelId: UPDATES_CHANNEL.id,
      smallIcon: 'ic_notification',
      color: ICON_COLOR,
      showTimestamp: true,
      onlyAlertOnce: true,
      pressAction: { id: TAP_ACTION_ID },
      ...(body ? { style: { type: AndroidStyle.BIGTEXT, text: body } } : {}),
      ...options.android,
      ...(notification.isUrgent ? URGENT_ANDROID_OPTIONS : {}),
    },
    ios: {
      sound: 'default',
      interruptionLevel: notification.isUrgent ? 'timeSensitive' : 'active',
      ...options.ios,
    },
  };
}

/** Returns undefined for a notification that the system made, such as the summary of a group on Android. */
export function fromNotifeeNotification(
  notification: Notification | undefined,
): DeviceNotification | undefined {
  const json = notification?.data?.json;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}
