import type { BiometricResult } from '@/platform/biometrics';
import type { Credentials } from '@/platform/credentialStore';
import { TEST_NOW } from '@/testing/store';
import {
  applyAppState,
  disableLock,
  enableLock,
  lockRestored,
  selectIsContentHidden,
  unlockWithBiometrics,
} from './lock';
import { createStore, type AppStore, type ThunkServices } from '@/app/store';

let now: number;
let promptResult: BiometricResult;
let credentials: Credentials;
let store: AppStore;

function launchApp() {
  store = createStore({
    platform: {
      clock: { now: () => now },
      biometrics: { authenticateUser: async () => promptResult },
      credentialStore: {
        readCredentials: async () => credentials,
        writeCredentials: async (value: Credentials) => (credentials = value),
      },
    },
  } as unknown as ThunkServices);
  store.dispatch(lockRestored(credentials.lock));
}

function resumeAfter(seconds: number) {
  store.dispatch(applyAppState('background'));
  now += seconds * 1000;
  store.dispatch(applyAppState('active'));
}

async function answerPrompts(...results: BiometricResult[]) {
  for (promptResult of results) {
    await store.dispatch(unlockWithBiometrics());
  }
}

function isContentHidden() {
  return selectIsContentHidden(store.getState());
}

beforeEach(async () => {
  now = TEST_NOW;
  promptResult = 'succeeded';
  credentials = { userId: 'maya', token: 'token' };
  launchApp();
  await store.dispatch(enableLock());
});

test.each([
  [299, false],
  [300, true],
  [-3600, true],
])('after %i seconds in the background, locked is %s', (seconds, expected) => {
  resumeAfter(seconds);

  expect(isContentHidden()).toBe(expected);
});

test('content is hidden in the background', () => {
  store.dispatch(applyAppState('background'));

  expect(isContentHidden()).toBe(true);
});

test('a short time in the background does not unlock', () => {
  launchApp();

  resumeAfter(1);

  expect(isContentHidden()).toBe(true);
});

test('a cancelled prompt is not a failure', async () => {
  launchApp();

  await answerPrompts('cancelled', 'cancelled', 'cancelled', 'succeeded');

  expect(isContentHidden()).toBe(false);
});

test('a success resets the stored failure count', async () => {
  launchApp();

  await answerPrompts('failed', 'failed', 'succeeded');

  expect(credentials.lock).toEqual({ failureCount: 0 });
});

test('the sensor cannot unlock after three failures and a relaunch', async () => {
  launchApp();
  await answerPrompts('failed', 'failed', 'failed');
  launchApp();

  await answerPrompts('succeeded');

  expect(isContentHidden()).toBe(true);
});

test('a disabled lock closes neither at launch nor after the timeout', async () => {
  await store.dispatch(disableLock());

  launchApp();
  resumeAfter(3600);

  expect(isContentHidden()).toBe(false);
});

test('a failed prompt does not enable the lock', async () => {
  await store.dispatch(disableLock());
  promptResult = 'failed';

  await store.dispatch(enableLock());

  expect(credentials.lock).toBeUndefined();
});
