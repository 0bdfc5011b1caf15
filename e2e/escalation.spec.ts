import { expect, test } from './support/fixtures';

const DAD_PHONE = '+447400123456';

test.beforeEach(async ({ app, server }) => {
  await app.signIn(await server.createAccount(), '/reminders');
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Morning tablets');
  await app.pickDateOrTime('Time', '09:30');
  await app.pressButton('Remind');
  await app.pressButton('New contact');
  await app.getField('Name').fill('Dad');
  await app.getField('Phone number').fill('07400 123456');
  await app.pressButton('Save contact');
  await app.pressButton('Add Phone call');
  await app.pressButton('Wait for an answer');
  await app.chooseOption('5 minutes');
  await app.pressButton('Save reminder');
  await expect(app.getButton('Morning tablets')).toBeVisible();
  await app.waitForSync();
  await server.setTime('2027-01-08T09:30:00Z');
  await expect(app.getText('Calls in 5 min')).toBeVisible();
});

test('acceptance 01: an unanswered SMS escalates to a call after 5 minutes', async ({
  app,
  server,
}) => {
  await server.setTime('2027-01-08T09:35:20Z');

  await server.waitForMessage({ channel: 'voice', address: DAD_PHONE });
  await app.pressButton('Morning tablets');
  await expect(app.getText('Call placed')).toBeVisible();
  await expect(app.getText('09:35')).toBeVisible();
});

test('acceptance 02: a DONE reply acknowledges and prevents the call', async ({
  app,
  server,
}) => {
  await server.replyToMessage(
    await server.waitForMessage({ channel: 'sms', address: DAD_PHONE }),
    'DONE',
  );

  await app.selectTab('Done');
  await expect(app.getButton('Morning tablets')).toContainText(
    'Replied at 09:30',
  );

  // A later call to another number proves that the voice worker has passed the time of Dad's call.
  const otherAccount = await server.createAccount({
    email: 'sam@example.com',
    phone: '+447400999999',
  });
  await otherAccount.createRecord('/reminders', {
    title: 'Later call',
    due_at: '2027-01-08T09:40:00Z',
    time_zone: 'UTC',
    channels: ['voice'],
  });
  await server.setTime('2027-01-08T09:40:00Z');
  await server.waitForMessage({ channel: 'voice', containing: 'Later call' });
  expect(
    await server.listMessages({ channel: 'voice', address: DAD_PHONE }),
  ).toEqual([]);
});

test('the button behind the link acknowledges', async ({
  app,
  server,
  context,
}) => {
  const message = await server.waitForMessage({ channel: 'sms' });
  const linkPage = await context.newPage();
  await linkPage.goto(message.reminder!.acknowledge_url);
  await linkPage.getByRole('button', { name: 'Confirm' }).click();

  await app.selectTab('Done');
  await expect(app.getButton('Morning tablets')).toContainText(
    'By link at 09:30',
  );
});

test('pressing 1 in the development outbox acknowledges the call', async ({
  app,
  server,
  context,
}) => {
  await server.advanceTime(5);
  const outboxPage = await context.newPage();
  await outboxPage.goto('/api/dev/outbox');
  await outboxPage.getByRole('button', { name: 'Press 1 to confirm' }).click();

  await app.selectTab('Done');
  await expect(app.getButton('Morning tablets')).toContainText('Pressed 1');
});
