import {
  enterLatestCode,
  requestSignInCode,
  setSensorStatus,
  signUp,
} from './support/authentication';
import { expect, test } from './support/fixtures';

const SMALL_PHONE_ABOVE_KEYBOARD = { width: 320, height: 568 - 260 };

test.beforeEach(({ page }) => page.goto('/'));

test('a new user signs up, allows notifications and enables the lock', async ({
  app,
  page,
  server,
}) => {
  await signUp(app, server, 'Ana');
  await app.pressButton('Allow notifications');
  await app.pressButton('Use Face ID');
  await app.pressButton('Matching face');
  await expect(page.getByRole('tab', { name: 'Reminders' })).toBeVisible();

  await app.restartApp();

  await expect(app.getText('Belfry is locked')).toBeVisible();
});

test('a phone without a sensor gets no biometric offer', async ({
  app,
  page,
  server,
}) => {
  await setSensorStatus(app, 'unavailable');
  await signUp(app, server, 'Ana');

  await app.pressButton('Not now');

  await expect(page.getByRole('tab', { name: 'Reminders' })).toBeVisible();
});

test('Welcome leads back to sign-in after a mistyped address', async ({
  app,
  server,
}) => {
  await app.pressButton('Skip');
  await requestSignInCode(app, 'anna@example.com');
  await enterLatestCode(app, server);

  await app.pressButton('Use another e-mail or number');

  await expect(app.getField('E-mail or phone number')).toBeVisible();
});

test('the intro shows only once', async ({ app }) => {
  await app.pressButton('Skip');

  await app.restartApp();

  await expect(app.getField('E-mail or phone number')).toBeVisible();
});

test('the forms fit above the keyboard of a small phone', async ({
  app,
  page,
  server,
}) => {
  await app.pressButton('Skip');
  await page.setViewportSize(SMALL_PHONE_ABOVE_KEYBOARD);
  await expect(app.getButton('Send me a code')).toBeInViewport();

  await requestSignInCode(app, 'ana@example.com');
  await expect(app.getField('6-digit code')).toBeInViewport({ ratio: 1 });

  await enterLatestCode(app, server);
  await expect(app.getField('Your name')).toBeInViewport({ ratio: 1 });
});

test('too many incorrect codes show a countdown', async ({ app }) => {
  await app.pressButton('Skip');
  await requestSignInCode(app, 'ana@example.com');
  for (const code of ['000001', '000002', '000003', '000004', '000005']) {
    await app.getField('6-digit code').fill(code);
    await expect(app.getText(/That code isn’t right/)).toBeVisible();
  }

  await app.getField('6-digit code').fill('000006');

  await expect(app.getText(/Try again in 14:\d\d/)).toBeVisible();
});
