import { CREDENTIALS_KEY } from '../../dev/platform/credentialStore';
import { expect, test } from '../support/fixtures';

test('accessibility: intro', async ({ app, page, inspectScreen }) => {
  await page.goto('/');
  for (const step of [1, 2, 3, 4]) {
    await expect(page.getByLabel(`Step ${step} of 4`)).toBeVisible();
    await inspectScreen(`intro-${step}`);
    await app.pressButton(/^(Next|Get started)$/);
  }
});

test('accessibility: sign-in', async ({ app, page, server, inspectScreen }) => {
  await page.goto('/');
  await app.pressButton('Skip');
  await app.getField('E-mail or phone number').fill('maya@example.com');
  await inspectScreen('sign-in');

  await app.pressButton('Send me a code');
  await app.getField('6-digit code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await inspectScreen('sign-in-code-error');

  await app
    .getField('6-digit code')
    .fill((await server.waitForMessage({ channel: 'email' })).one_time_code!);
  await app.getField('Your name').fill('Maya');
  await inspectScreen('sign-in-profile');

  await app.pressButton('Time zone');
  await inspectScreen('sign-in-time-zones');

  await app.pressButton('Close');
  await app.pressButton('Continue');
  await expect(app.getButton('Allow notifications')).toBeVisible();
  await inspectScreen('setup-notifications');

  await page.evaluate(() => localStorage.setItem('deniesExactAlarms', 'true'));
  await app.pressButton('Allow notifications');
  await expect(app.getText('Ring on the minute')).toBeVisible();
  await inspectScreen('setup-alarms');

  await app.pressButton('Open the setting');
  await expect(app.getButton('Use Face ID')).toBeVisible();
  await inspectScreen('setup-biometrics');
});

test('accessibility: first sync', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  await page.route('**/api/sync?*', () => {});
  await app.signIn(await server.createAccount());
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
  ).toBeVisible();
  await inspectScreen('first-sync-loading');

  await page.route('**/api/sync?*', route => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(app.getButton('Try again')).toBeVisible();
  await inspectScreen('first-sync-error');
});

test('accessibility: recovery', async ({ app, page, inspectScreen }) => {
  await page.addInitScript(
    key => localStorage.setItem(key, 'invalid JSON'),
    CREDENTIALS_KEY,
  );
  await page.goto('/');
  await expect(app.getButton('Sign in again')).toBeVisible();
  await inspectScreen('recovery');
});
