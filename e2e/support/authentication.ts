import { expect } from '@playwright/test';
import { SENSOR_STATUS_KEY } from '../../dev/platform/biometrics';
import type { BiometricSensor } from '@/platform/biometrics';
import type { AppDriver } from './AppDriver';
import type { ServerDriver } from './ServerDriver';

export async function requestSignInCode(
  app: AppDriver,
  address: string,
): Promise<void> {
  await app.getField('E-mail or phone number').fill(address);
  await app.pressButton('Send me a code');
}

export async function enterLatestCode(
  app: AppDriver,
  server: ServerDriver,
): Promise<void> {
  const field = app.getField('6-digit code');
  await field.waitFor();
  const message = await server.waitForMessage({ containing: 'Belfry code' });
  await field.fill(message.one_time_code!);
}

/** Goes from the intro to the notification offer. */
export async function signUp(
  app: AppDriver,
  server: ServerDriver,
  name: string,
): Promise<void> {
  await app.pressButton('Skip');
  await requestSignInCode(app, ` ${name}@Example.COM `);
  await enterLatestCode(app, server);
  await app.getField('Your name').fill(name);
  await app.pressButton('Continue');
}

/** Starts on the Settings screen. */
export async function enableLock(app: AppDriver): Promise<void> {
  const lockSwitch = app.page.getByRole('switch', { name: 'Lock with' });
  await lockSwitch.click();
  await app.pressButton('Matching face');
  await expect(lockSwitch).toBeChecked();
}

/** Starts at the lock screen's open prompt. */
export async function failUnlock(
  app: AppDriver,
  failureCount: number,
): Promise<void> {
  await app.pressButton('Non-matching face');
  for (let count = 1; count < failureCount; count++) {
    await app.pressButton('Unlock with Face ID');
    await app.pressButton('Non-matching face');
  }
}

export function setSensorStatus(
  app: AppDriver,
  status: BiometricSensor['status'],
): Promise<void> {
  return app.page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    SENSOR_STATUS_KEY,
    status,
  ] as const);
}
