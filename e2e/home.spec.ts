import { expect, test } from './support/fixtures';

test('every unanswered reminder can be reached from Home', async ({
  app,
  server,
}) => {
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

  await app.pressButton('1 more not confirmed');

  await expect(app.getButton('Mark done')).toHaveCount(3);
});
