import { expect, test } from '../support/fixtures';

test('accessibility: sign-in', async ({ app, page, server, inspectScreen }) => {
  await page.goto('/');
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
