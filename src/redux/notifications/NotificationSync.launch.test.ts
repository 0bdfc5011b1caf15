// No test renders a screen, so the first plan cannot depend on Home, the lock screen or a link's screen.
import { AppState } from 'react-native';
import { Services } from '@/app/services';
import type { PlatformServices } from '@/platform';
import { endSession, startSession } from '@/redux/account/session';
import { pageReceived } from '@/redux/cache/cacheSlice';
import { CacheStorage } from '@/redux/cache/CacheStorage';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { MemoryNotificationCenter } from '@/testing/MemoryNotificationCenter';
import { createTestPlatform } from '@/testing/platform';
import { buildReminder, TEST_USER } from '@/testing/records';
import { buildSyncPage, createTestStore } from '@/testing/store';

const CREDENTIALS = { userId: TEST_USER.id, token: 'token' };
const cachedReminder = buildReminder({ title: 'Tablets' });
const receivedPage = buildSyncPage({
  reminders: [buildReminder({ title: 'Drops' })],
});
let center: MemoryNotificationCenter;
let platform: PlatformServices;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listTriggerTitles = () =>
  [...center.triggers.values()].map(({ notification }) => notification.title);

/** Android runs no timer in the background, except during a headless task. */
function suspendTimers(): void {
  jest.spyOn(globalThis, 'setTimeout').mockImplementation();
}

async function startProcess() {
  const { store } = new Services(platform);
  await flushPromises();
  return store;
}

beforeEach(async () => {
  jest.useFakeTimers();
  disableWebSockets();
  AppState.currentState = 'active';
  center = new MemoryNotificationCenter();
  platform = createTestPlatform({ notificationCenter: center });
  await new CacheStorage(platform.storage, TEST_USER.id).saveCache(
    createTestStore({ reminders: [cachedReminder] }).getState().cache,
  );
});

afterEach(() => jest.useRealTimers());

test('a launch schedules the cached reminders', async () => {
  await startProcess();

  expect(listTriggerTitles()).toEqual(['Tablets']);
});

test('a launch in the foreground builds no plan in the task that loads the cache', async () => {
  suspendTimers();

  await startProcess();

  expect(listTriggerTitles()).toEqual([]);
});

test('a launch into the lock schedules the cached reminders', async () => {
  platform.credentialStore.readCredentials = async () => ({
    ...CREDENTIALS,
    lock: { failureCount: 0 },
  });

  await startProcess();

  expect(listTriggerTitles()).toEqual(['Tablets']);
});

test('the first sync after a sign-in schedules its reminders', async () => {
  jest
    .spyOn(platform.credentialStore, 'readCredentials')
    .mockResolvedValueOnce(null);
  const store = await startProcess();
  await store.dispatch(startSession(CREDENTIALS));

  store.dispatch(pageReceived(receivedPage));
  await flushPromises();

  expect(listTriggerTitles()).toContain('Drops');
});

test('a sign-out after a failed launch cancels the triggers', async () => {
  await startProcess();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest
    .spyOn(platform.credentialStore, 'readCredentials')
    .mockRejectedValueOnce(new Error('keychain is locked'));
  const store = await startProcess();

  await store.dispatch(endSession({ deletesQueue: false }));
  await flushPromises();

  expect(listTriggerTitles()).toEqual([]);
});

describe('a launch in the background, where no timer runs', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
    suspendTimers();
  });

  test('schedules the cached reminders', async () => {
    await startProcess();

    expect(listTriggerTitles()).toEqual(['Tablets']);
  });

  test('schedules the reminders of its first sync', async () => {
    const store = await startProcess();

    store.dispatch(pageReceived(receivedPage));
    await flushPromises();

    expect(listTriggerTitles()).toContain('Drops');
  });
});
