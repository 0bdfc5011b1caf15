import { expect, test } from '../support/fixtures';

const DAD_PHONE = '+447400123456';

test.beforeEach(async ({ app, server }) => {
  const account = await server.createAccount();
  const contactId = await account.createRecord('/contacts', {
    name: 'Dad',
    phone: DAD_PHONE,
    time_zone: 'Europe/London',
  });
  const reminderId = await account.createRecord('/reminders', {
    title: 'Tablets',
    due_at: '2027-01-08T09:00:00Z',
    time_zone: 'Europe/London',
    repeat_rule: 'FREQ=DAILY',
    channels: ['sms', 'push'],
    recipient_ids: [contactId],
  });
  await app.signIn(account, `/reminders/${reminderId}`);
});

test('accessibility: a reminder whose recipient opted out', async ({
  app,
  server,
  inspectScreen,
}) => {
  await server.replyToMessage(
    await server.waitForMessage({ address: DAD_PHONE }),
    'stop',
  );

  await expect(app.getText('Opted out: Dad')).toBeVisible();
  await inspectScreen('reminder-opted-out');
});

test('accessibility: deleting a contact who has a reminder', async ({
  app,
  page,
  inspectScreen,
}) => {
  await page.goto('/contacts');
  await app.pressButton('Dad');
  await app.pressButton('Edit details');
  await app.pressButton('Delete');

  await expect(
    app.getText('First take them off the reminder “Tablets”.'),
  ).toBeVisible();
  await inspectScreen('contact-in-use');
});

test('accessibility: adding a contact again as a client', async ({
  app,
  page,
  inspectScreen,
}) => {
  await page.goto('/business');
  await app.pressButton('Set up your business');
  await app.getField('Business name').fill('Fern Studio');
  await app.chooseOption('Photography', 'checkbox');
  await app.pressButton('Save business');
  await app.pressButton('Add a client');
  await app.getField('Name').fill('Peter');
  await app.getField('Phone number').fill(DAD_PHONE);
  await app.pressButton('Save client');

  await expect(
    app.getText(/Open them in Contacts and turn on Client/),
  ).toBeVisible();
  await inspectScreen('client-duplicate');
});

test('accessibility: changing the zone of a contact who has a repeat', async ({
  app,
  page,
  inspectScreen,
}) => {
  await page.goto('/contacts');
  await app.pressButton('Dad');
  await app.pressButton('Edit details');
  await app.pressButton('Time zone');
  await app.getField('Search').fill('New York');
  await app.chooseOption('New York');

  await expect(app.getText('Move 1 repeating reminder')).toBeVisible();
  await inspectScreen('contact-time-zone-change');
});
