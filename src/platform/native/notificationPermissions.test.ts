import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notificationPermissions } from './notificationPermissions';

jest.mock('@notifee/react-native', () => {
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.NotifeeApiModule = { addListener() {}, removeListeners() {} };
  return jest.requireActual('@notifee/react-native');
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-permissions', () => ({}));

beforeEach(async () => {
  const settings = {
    authorizationStatus: AuthorizationStatus.DENIED,
    android: {},
  } as never;
  jest.spyOn(notifee, 'getNotificationSettings').mockResolvedValue(settings);
  jest.spyOn(notifee, 'requestPermission').mockResolvedValue(settings);
  await AsyncStorage.clear();
});

test("Android's denial before the first request is undetermined", async () => {
  expect(await notificationPermissions.checkPermission()).toMatchObject({
    status: 'undetermined',
  });
});

test('a denial after a request is denied', async () => {
  await notificationPermissions.requestPermission();

  expect(await notificationPermissions.checkPermission()).toMatchObject({
    status: 'denied',
  });
});
