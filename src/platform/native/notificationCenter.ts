import notifee, {
  AlarmType,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  NOTIFICATION_BUTTONS,
  type NotificationCenter,
  type NotificationEvent,
} from '../notifications';
import {
  fromNotifeeNotification,
  REMINDER_CATEGORY,
  REMINDERS_CHANNEL,
  TAP_ACTION_ID,
  toNotifeeNotification,
  UPDATES_CHANNEL,
  URGENT_CHANNEL,
} from './notifeeContent';

const registration = Promise.all([
  notifee.createChannels([REMINDERS_CHANNEL, URGENT_CHANNEL, UPDATES_CHANNEL]),
  notifee.setNotificationCategories([REMINDER_CATEGORY]),
]);

function getEventType({
  type,
  detail,
}: Event): NotificationEvent['type'] | undefined {
  switch (type) {
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.PRESS:
      return 'tap';
    case EventType.ACTION_PRESS:
      return NOTIFICATION_BUTTONS.find(
        button => button.id === detail.pressAction?.id,
      )?.id;
    default:
      return undefined;
  }
}

export const notificationCenter: NotificationCenter = {
  async scheduleTrigger({ notification, fireAt, isExact }) {
    await registration;
    await notifee.createTriggerNotification(
      toNotifeeNotification(notification),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        alarmManager: {
          type: isExact
            ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
            : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },
  listTriggerIds: () => notifee.getTriggerNotificationIds(),
  cancelTrigger: id => notifee.cancelTriggerNotification(id),
  async displayNotification(notification) {
    await registration;
    await notifee.displayNotification(toNotifeeNotification(notification));
  },
  listDisplayedNotifications: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(
      ({ notification }) => fromNotifeeNotification(notification) ?? [],
    ),
  dismissNotification: id => notifee.cancelDisplayedNotification(id),
  setEventHandler(handleEvent) {
    async function forwardEvent(event: Event): Promise<void> {
      const type = getEventType(event);
      const notification = fromNotifeeNotification(event.detail.notification);
      if (type && notification) {
        await handleEvent({ type, notification });
      }
    }
    notifee.onForegroundEvent(forwardEvent);
    notifee.onBackgroundEvent(forwardEvent);
    // iOS repeats the tap that launched the app as an event; Android does not.
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then(detail => {
        if (detail?.pressAction?.id === TAP_ACTION_ID) {
          forwardEvent({ type: EventType.PRESS, detail });
        }
      });
    }
  },
};
