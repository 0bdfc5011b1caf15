import { expect, test } from '../support/fixtures';
import { createFlat } from '../support/spaces';

test('accessibility: moved and deleted expense', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const expenseId = await (
    await createFlat(account)
  ).createExpense('Dinner', 9000);
  await app.signIn(account, `/expenses/${expenseId}`);

  await app.pressButton('Space');
  await app.chooseOption('Personal');
  await app.pressButton('Save expense');
  await expect(app.getText('Move it to Personal?')).toBeVisible();
  await inspectScreen('expense-move');

  await app.pressButton('Keep editing');
  await account.api.call('delete', '/expenses/{expense_id}', {
    path: { expense_id: expenseId },
  });
  await expect(app.getButton('Save expense as a copy')).toBeVisible();
  await inspectScreen('editor-record-deleted');
});

test('accessibility: repayment recorded twice', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const space = await createFlat(account);
  await space.createExpense('Dinner', 9000);
  await app.signIn(account, `/spaces/${space.id}`);
  await app.goOffline();

  await space.recordRepayment('Jonas', 3000);
  await space.recordRepayment('Priya', 3000);
  await app.pressButton('Settle up');
  await app.pressButton('Record repayment');
  await app.goOnline();
  await expect(app.getText(/This repayment is already recorded/)).toBeVisible();
  await inspectScreen('repayment-rejected');

  await app.pressButton(/^(Edit|Review)$/);
  await expect(app.getButton('Record another')).toBeVisible();
  await inspectScreen('repayment-already-recorded');
});

test('accessibility: alert cancelled offline', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const contactId = await account.createRecord('/contacts', {
    name: 'Ana',
    phone: '+447400200001',
    time_zone: 'Europe/London',
  });
  const alertId = await account.createRecord('/team-alerts', {
    team_id: await account.createRecord('/teams', {
      name: 'Squad',
      kind: 'project',
      member_ids: [contactId],
    }),
    message: 'Training moves to pitch 2.',
    channels: ['sms'],
    send_at: '2027-01-12T17:00:00Z',
  });
  await app.signIn(account, `/team-alerts/${alertId}`);
  await app.goOffline();

  await app.pressButton('Cancel alert');

  await expect(app.getText(/it is still sent/)).toBeVisible();
  await inspectScreen('alert-cancelled-offline');
});
