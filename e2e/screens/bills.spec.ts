import { expect, test } from '../support/fixtures';

test('accessibility: bills', async ({ app, server, inspectScreen }) => {
  const account = await server.createAccount({ hasSampleData: true });
  await server.advanceTime(2 * 24 * 60);
  await app.signIn(account, '/bills');
  await expect(app.getButton(/overdue/)).toBeVisible();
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

test('accessibility: a bill’s reminder', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount(), '/bills');
  await app.pressButton('Add a bill');
  await app.getField('Name').fill('Electricity');
  await app.getField('Amount').fill('64.20');
  await app.pickDateOrTime('Next due', '2026-12-10');
  await app.pressButton('Add Text message');
  await app.pressButton('Save bill');
  await app.pressButton('Back');
  await app.waitForSync();
  await server.setTime('2027-01-09T09:00:00Z');
  await expect(app.getText(/^Texts in \d+ min/)).toBeVisible();
  await inspectScreen('bill-reminder');

  await server.advanceTime(11);
  await server.replyToMessage(
    await server.waitForMessage({ channel: 'sms' }),
    'done',
  );
  await app.page.goto('/notifications');
  await expect(
    app.getButton(/Electricity isn't marked paid yet/).first(),
  ).toBeVisible();
  await inspectScreen('bill-unpaid-notification');
});
