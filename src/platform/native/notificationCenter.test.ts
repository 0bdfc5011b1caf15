// Runs Notifee's own JavaScript, including its validation, over a mock of its native module.
import type * as ReactNative from 'react-native';
import { HOUR_MS } from '@/domain/time';
import type { DeviceNotification, NotificationCenter } from '../notifications';

const notification: DeviceNotification = {
  id: 'occurrence',
  title: 'Dose <5 mg & <b>water',
  body: 'First line\nSecond line',
  link: 'reminders/reminder',
  occurrence: { reminderId: 'reminder', scheduledAt: 0 },
};

function loadAdapter(os: 'android' | 'ios') {
  jest.resetModules();
  const { NativeModules, Platform, DeviceEventEmitter } =
    jest.requireActual<typeof ReactNative>('react-native');
  const createMethod = () => jest.fn().mockResolvedValue(null);
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createTriggerNotification: createMethod(),
    displayNotification: createMethod(),
    getInitialNotification: createMethod(),
    setNotificationCategories: createMethod(),
  };
  Platform.OS = os;
  NativeModules.NotifeeApiModule = nativeModule;
  const center: NotificationCenter = jest.requireActual(
    './notificationCenter',
  ).notificationCenter;
  return { center, nativeModule, DeviceEventEmitter };
}

test('texts are escaped on Android, where Notifee parses HTML', async () => {
  const { center, nativeModule } = loadAdapter('android');

  await center.displayNotification(notification);

  expect(nativeModule.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'Dose &lt;5 mg &amp; &lt;b&gt;water',
    body: 'First line<br>Second line',
  });
});

test('texts are unchanged on iOS', async () => {
  const { center, nativeModule } = loadAdapter('ios');

  await center.displayNotification(notification);

  expect(nativeModule.displayNotification.mock.calls[0][0]).toMatchObject({
    title: notification.title,
    body: notification.body,
  });
});

test('an urgent notification without buttons is time sensitive on iOS', async () => {
  const { center, nativeModule } = loadAdapter('ios');

  await center.displayNotification({
    ...notification,
    occurrence: undefined,
    isUrgent: true,
  });

  expect(nativeModule.displayNotification.mock.calls[0][0]).toMatchObject({
    ios: { interruptionLevel: 'timeSensitive' },
  });
});

test('a notification without a body is valid on Android', async () => {
  const { center, nativeModule } = loadAdapter('android');

  await center.displayNotification({ ...notification, body: '' });

  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
});

test('an urgent reminder uses the channel that can override Do Not Disturb', async () => {
  const { center, nativeModule } = loadAdapter('android');

  await center.displayNotification({ ...notification, isUrgent: true });

  expect(
    nativeModule.displayNotification.mock.calls[0][0].android,
  ).toMatchObject({ channelId: 'urgent-reminders', category: 'alarm' });
});

test('on Android a tap launches the app and the buttons do not', async () => {
  const { center, nativeModule } = loadAdapter('android');

  await center.scheduleTrigger({
    notification,
    fireAt: Date.now() + HOUR_MS,
    isExact: true,
  });

  const { pressAction, actions } =
    nativeModule.createTriggerNotification.mock.calls[0][0].android;
  expect(pressAction.launchActivity).toBe('default');
  expect(actions).toEqual([
    { title: 'Done', pressAction: { id: 'done' } },
    { title: 'Snooze 10 min', pressAction: { id: 'snooze' } },
  ]);
});

test("a button's event carries the original notification", async () => {
  const { center, nativeModule, DeviceEventEmitter } = loadAdapter('ios');
  const handleEvent = jest.fn();
  center.setEventHandler(handleEvent);
  await center.displayNotification(notification);

  DeviceEventEmitter.emit('app.notifee.notification-event-background', {
    type: jest.requireActual('@notifee/react-native').EventType.ACTION_PRESS,
    detail: {
      notification: nativeModule.displayNotification.mock.calls[0][0],
      pressAction: { id: 'done' },
    },
  });

  expect(handleEvent).toHaveBeenCalledWith({ type: 'done', notification });
});
