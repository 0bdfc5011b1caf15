import { expect, test } from '../support/fixtures';

const DAD_PHONE = '+447400123456';

test('accessibility: no messages yet', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/contacts', {
    name: 'Dad',
    phone: DAD_PHONE,
    email: 'dad@example.com',
    time_zone: 'Europe/Lisbon',
  });
  await app.signIn(account, '/messages');
  await expect(app.getButton('Write to someone')).toBeVisible();
  await inspectScreen('messages-empty');

  await app.pressButton('Write to someone');
  await app.chooseOption('Dad');

  await expect(app.getField('Message')).toBeVisible();
  await inspectScreen('thread-empty');
});

test('accessibility: an unclear reply is answered offline', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const contactId = await account.createRecord('/contacts', {
    name: 'Dad',
    phone: DAD_PHONE,
    time_zone: 'Europe/Lisbon',
  });
  const reminderId = await account.createRecord('/reminders', {
    title: 'Morning tablets',
    due_at: '2027-01-08T09:00:00Z',
    time_zone: 'Europe/London',
    channels: ['sms', 'voice'],
    recipient_ids: [contactId],
    includes_owner: false,
  });
  await app.signIn(account);
  const reminderMessage = await server.waitForMessage({ address: DAD_PHONE });

  await server.replyToMessage(
    reminderMessage,
    'Took them but feel a bit dizzy',
  );
  await expect(app.getText('Dad replied')).toBeVisible();
  await expect(app.getButton('Mark done')).toHaveCount(1);
  await inspectScreen('home-reply');

  await app.pressButton('Reply');
  await expect(app.getText('Is this reminder done?')).toBeVisible();
  await inspectScreen('thread-unclear-reply');

  await app.goOffline();
  await app.pressButton('Mark done');
  await app.getField('Message').fill('Sit down, I’ll call you');
  await app.pressButton('Send');
  await expect(app.getText(/Waiting to sync/)).toBeVisible();
  await app.goOnline();
  const answer = await server.waitForMessage({ containing: 'Maya: Sit down' });

  await server.replyToMessage(answer, 'Please stop');
  await expect(app.getText(/text START to \+1\s202\s555\s0199/)).toBeVisible();
  await expect(app.getText(/you marked it done/)).toBeVisible();
  await inspectScreen('thread-opted-out');

  await app.page.goto(`/reminders/${reminderId}`);
  await expect(app.getText('“Took them but feel a bit dizzy”')).toBeVisible();
  await inspectScreen('reminder-with-reply');

  await server.replyToMessage(
    await server.waitForMessage({ containing: 'Dad replied' }),
    'STOP',
  );
  await app.page.goto('/settings');
  await expect(app.getText(/You can text START/)).toBeVisible();
  await inspectScreen('settings-opted-out');
});

test('accessibility: a WhatsApp reply that is over a day old', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const time_zone = 'Europe/London';
  await account.createRecord('/reminders', {
    title: 'Morning tablets',
    due_at: '2027-01-08T09:00:00Z',
    time_zone,
    channels: ['whatsapp'],
    recipient_ids: [
      await account.createRecord('/contacts', {
        name: 'Dad',
        phone: DAD_PHONE,
        time_zone,
      }),
    ],
    includes_owner: false,
  });
  await server.replyToMessage(
    await server.waitForMessage({ address: DAD_PHONE }),
    'Done',
  );
  await server.advanceTime(25 * 60);

  await app.signIn(account, '/messages');
  await app.pressButton('Dad');

  await expect(app.getText(/within 24 hours/)).toBeVisible();
  await inspectScreen('thread-whatsapp-closed');
});

test('accessibility: the sample conversation', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/messages',
  );
  await expect(app.getText('1 unread')).toBeVisible();
  await inspectScreen('messages');

  await app.pressButton('Dad');

  await expect(app.getText('Can you get my eye drops too?')).toBeVisible();
  await inspectScreen('thread');
  await app.pressButton('Back');
  await expect(app.getText('Nothing unread')).toBeVisible();
});
