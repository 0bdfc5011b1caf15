import type { Schemas } from '../../src/services/api/types';
import { expect, test } from '../support/fixtures';

test('accessibility: backups in the editor', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/reminders',
  );
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Antibiotic');
  await app.pressButton('Remind');
  await app.chooseOption('Dad', 'checkbox');
  await app.pressButton('Done');
  await app.pressButton('Add someone');
  await app.chooseOption('Priya', 'checkbox');
  await app.getButton('Use for new reminders to Dad').scrollIntoViewIfNeeded();
  await expect(app.getButton('Tell me')).toBeAttached();
  await inspectScreen('backups-editor');

  await app.pressButton('Ask Jonas to check');
  await inspectScreen('backups-channels');
});

test('accessibility: two reminders in one text, and their backup', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount({ name: 'Maya' });
  const [dadPhone, tomPhone] = ['+447400200001', '+447400200002'];
  const time_zone = 'Europe/London';
  const createContact = (name: string, phone: string) =>
    account.createRecord('/contacts', { name, phone, time_zone });
  const dadId = await createContact('Dad', dadPhone);
  const fields = {
    due_at: '2027-01-08T12:00:00Z',
    time_zone,
    channels: ['sms'],
    recipient_ids: [dadId],
    includes_owner: false,
    backups: [
      {
        contact_id: await createContact('Tom', tomPhone),
        channels: ['sms', 'voice'],
      },
      { contact_id: null, channels: ['push', 'sms'] },
    ],
  } satisfies Partial<Schemas['ReminderCreate']>;
  const reminderId = await account.createRecord('/reminders', {
    ...fields,
    title: 'Aspirin',
  });
  await account.createRecord('/reminders', { ...fields, title: 'Eye drops' });
  await server.setTime(fields.due_at);
  const message = await server.waitForMessage({ address: dadPhone });
  await page.goto(message.reminder!.acknowledge_url);
  await inspectScreen('backups-recipient-list');

  await page.getByRole('button', { name: 'Confirm Eye drops' }).click();
  await expect(page.getByRole('heading')).toHaveText('1 to confirm');
  await server.advanceTime(10);
  const alert = await server.waitForMessage({ address: tomPhone });
  await page.goto(alert.reminder!.acknowledge_url);
  await inspectScreen('backups-page');

  await app.signIn(account, `/reminders/${reminderId}`);
  await expect(app.getButton('I’ll check')).toBeVisible();
  await inspectScreen('backups-log');

  await app.pressButton('I’ll check');
  await app.waitForSync();
  await expect(app.getText('You said you’d check')).toBeVisible();

  await app.signIn(account, `/messages/${dadId}`);
  await expect(app.getText(/1\. Aspirin\s2\. Eye drops/)).toBeVisible();
  await inspectScreen('backups-thread');

  await app.signIn(account, `/people/${dadId}`);
  await app.pressButton('If Dad doesn’t answer');
  await app.pressButton('Add someone');
  await app.chooseOption('Tom', 'checkbox');
  await app.getButton('Ask Tom to check').scrollIntoViewIfNeeded();
  await app.waitForSync();
  await inspectScreen('backups-default');
});

test('accessibility: deleting a contact who is a backup', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/contacts',
  );
  await app.pressButton('Jonas');
  await app.pressButton('Edit details');

  await app.pressButton('Delete');

  await expect(app.getText(/Jonas is a backup for Dad/)).toBeVisible();
  await inspectScreen('backups-deletion');
});
