import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, server }) => {
  await app.signIn(await server.createAccount(), '/money');
  await app.pressButton('Add a bill');
  await app.getField('Name').fill('Electricity');
  await app.getField('Amount').fill('64,20');
});

test('a bill on Home that is marked paid offline records one expense', async ({
  app,
}) => {
  await app.pickDateOrTime('Next due', '2027-01-08');
  await app.pressButton('Save bill');
  await app.selectTab('Home');
  await app.goOffline();

  await app.pressButton('Electricity');
  await app.getField('Amount paid').fill('70');
  await app.pressButton('Mark paid');
  await app.restartApp();
  await app.goOnline();
  await app.waitForSync();

  await expect(app.getText(/^Due Mon,? 8 Feb/)).toBeVisible();
  await app.pressButton('Back');
  await app.selectTab('Money');
  await expect(app.getText('€70.00 in January')).toBeVisible();
});

test('a bill is announced the day before it is due, and DONE pays it', async ({
  app,
  server,
}) => {
  await app.pressButton('Add Text message');
  await app.pressButton('Notification');
  await app.pressButton('Remove');
  await app.pressButton('Save bill');
  await expect(app.getButton('Electricity')).toBeVisible();
  await app.waitForSync();

  await server.setTime('2027-01-14T09:00:00Z');

  const message = await server.waitForMessage({ channel: 'sms' });
  expect(message.text).toContain('Pay Electricity (€64.20)');

  await server.replyToMessage(message, 'done');

  await expect(app.getText('€64.20 in January')).toBeVisible();
});

test('a bill is paid from its escalating reminder, with an adjusted amount', async ({
  app,
  server,
}) => {
  await app.pressButton('Save bill');
  await app.selectTab('Reminders');
  await app.waitForSync();
  await server.setTime('2027-01-14T09:00:00Z');

  await app.pressButton('Mark paid');
  await app.getField('Amount paid').fill('70');
  await app.pressButton('Mark paid');
  await app.pressButton('Back');

  await expect(app.getButton(/^Mark (paid|done)/)).toBeHidden();
  await app.selectTab('Money');
  await expect(app.getText('€70.00 in January')).toBeVisible();
});
