import { overridePhoneTimeZone } from '@/domain/time';
import type { PlatformServices } from '@/platform';
import { changeAppState } from '@/testing/changeAppState';
import { disableWebSockets } from '@/testing/disableWebSockets';
import { createTestPlatform } from '@/testing/platform';
import { TEST_USER } from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { formatTime } from '@/text/dates';
import { Services } from './services';

let platform: PlatformServices;

async function startProcess() {
  const { store } = new Services(platform);
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  disableWebSockets();
  overridePhoneTimeZone(undefined);
  platform = createTestPlatform();
});

test('times follow a zone that changed in the background', async () => {
  await startProcess();
  platform.device.getTimeZone = () => 'Asia/Tokyo';

  await changeAppState('active');

  expect(formatTime(TEST_NOW)).toBe('18:00');
});

test('times follow a clock format that changed in the background', async () => {
  await startProcess();
  platform.device.uses24HourClock = false;

  await changeAppState('active');

  expect(formatTime(TEST_NOW)).toMatch(/^9:00\sam$/);
});

test('corrupt preferences do not prevent the start', async () => {
  await platform.storage.writeEntries([['preferences', '{"accentN']]);

  const store = await startProcess();

  expect(store.getState().session.userId).toBe(TEST_USER.id);
});

describe('if the keychain is unreadable at the start', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    jest
      .spyOn(platform.credentialStore, 'readCredentials')
      .mockRejectedValueOnce(new Error('keychain is locked'));
  });

  test('the scheduled notifications stay', async () => {
    await platform.notificationCenter.scheduleTrigger({
      notification: { id: 'tablets', title: 'Tablets', body: '', link: '' },
      fireAt: TEST_NOW + 1,
      isExact: true,
    });

    await startProcess();

    expect(await platform.notificationCenter.listTriggerIds()).toEqual([
      'tablets',
    ]);
  });

  test('resuming restores the session', async () => {
    const store = await startProcess();

    await changeAppState('active');

    expect(store.getState().session.userId).toBe(TEST_USER.id);
  });
});
