import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, page }) => {
  await page.goto('/');
  await app.getField('E-mail or phone number').fill(' Ana@Example.COM ');
  await app.pressButton('Send me a code');
});

test('a new user signs in with a code and sets up a profile', async ({
  app,
  page,
  server,
}) => {
  const message = await server.waitForMessage({ address: 'ana@example.com' });
  await app.getField('6-digit code').fill(message.one_time_code!);
  await app.getField('Your name').fill('Ana');
  await app.pressButton('Continue');

  await expect(page.getByRole('tab', { name: 'Reminders' })).toBeVisible();
});

test('too many incorrect codes show a countdown', async ({ app }) => {
  for (const code of ['000001', '000002', '000003', '000004', '000005']) {
    await app.getField('6-digit code').fill(code);
    await expect(app.getText(/That code isn’t right/)).toBeVisible();
  }

  await app.getField('6-digit code').fill('000006');

  await expect(app.getText(/Try again in 14:\d\d/)).toBeVisible();
});
