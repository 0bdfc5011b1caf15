import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, server }) => {
  const account = await server.createAccount();
  for (const title of ['Tablets', 'Bins', 'Plants']) {
    await account.createRecord('/reminders', {
      title,
      due_at: '2027-01-08T06:00:00Z',
      time_zone: 'Europe/London',
      channels: ['push'],
    });
  }
  await app.signIn(account);
});

test('a double tap on Mark done confirms one reminder', async ({ app }) => {
  await expect(app.getButton('1 more not confirmed')).toBeVisible();

  await app.getButton('Mark done').first().dblclick();

  await app.waitForSync();
  await expect(app.getButton('Mark done')).toHaveCount(2);
  await expect(app.getButton('1 more not confirmed')).toBeHidden();
});

test('every unanswered reminder can be reached from Home', async ({ app }) => {
  await app.pressButton('1 more not confirmed');

  await expect(app.getButton('Mark done')).toHaveCount(3);
});
