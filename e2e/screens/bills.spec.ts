import { expect, test } from '../support/fixtures';

test('accessibility: bills', async ({ app, server, inspectScreen }) => {
  const account = await server.createAccount({ hasSampleData: true });
  await server.advanceTime(2 * 24 * 60);
  await app.signIn(account);
  await app.pressButton('1 bill is overdue');
  await inspectScreen('bills');

  await app.pressButton('Gym');
  await inspectScreen('bill-payment');

  await app.pressButton('Edit bill');
  await inspectScreen('bill-editor');

  await app.pressButton('Add Text message');
  await inspectScreen('bill-editor-reminder');
});

test('accessibility: no bills', async ({ app, server, inspectScreen }) => {
  await app.signIn(await server.createAccount(), '/bills');
  await expect(app.getText('No bills yet')).toBeVisible();
  await inspectScreen('bills-empty');
});
