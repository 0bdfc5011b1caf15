import { expect, test } from '../support/fixtures';

test('accessibility: a habit checked off at 00:30 can count for yesterday', async ({
  app,
  server,
  inspectScreen,
}) => {
  await server.setTime('2027-01-09T00:30:00Z');
  const account = await server.createAccount();
  await account.createRecord('/habits', {
    name: 'Read',
    start_date: '2027-01-01',
  });
  await app.signIn(account, '/plan?view=habits');

  await app.chooseOption('Read today', 'checkbox');
  await inspectScreen('habit-which-day');
  await app.pressButton('Yesterday');

  await expect(app.getButton(/8 January.*, done$/)).toBeVisible();
});
