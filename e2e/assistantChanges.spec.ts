import { askAssistant } from './support/assistant';
import { expect, test } from './support/fixtures';
import { listSavedRecords } from './support/records';
import type { Account } from './support/ServerDriver';
import { createFlat } from './support/spaces';

function createContact(account: Account, name: string, fields = {}) {
  return account.createRecord('/contacts', {
    name,
    phone: '+447400200001',
    time_zone: 'Europe/London',
    ...fields,
  });
}

test('cancelling a weekly appointment asks for the dates, and before the client is told', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/events', {
    title: 'Haircut',
    start_at: '2027-01-12T15:00:00Z',
    end_at: '2027-01-12T16:00:00Z',
    time_zone: 'Europe/London',
    repeat_rule: 'FREQ=WEEKLY;COUNT=3',
    contact_id: await createContact(account, 'Maria', { is_client: true }),
    reminder_lead_minutes: [60],
    reminder_channels: ['sms'],
  });
  await app.signIn(account, '/assistant');

  await askAssistant(app, 'cancel Maria’s appointment on Tuesday');
  await app.pressButton('Confirm');
  await app.pressButton('This event');
  await app.pressButton('Cancel and tell them');

  const [event] = await listSavedRecords(app, account, 'events');
  expect(event?.excluded_dates).toEqual(['2027-01-12']);
});

test('a card follows a task that another device changes', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const taskId = await account.createRecord('/tasks', {
    title: 'Send invoice',
  });
  await app.signIn(account, '/assistant');
  await askAssistant(app, 'move the invoice to Monday');
  await expect(app.getText('No date')).toBeVisible();

  await account.api.sendRequest({
    method: 'patch',
    url: `/tasks/${taskId}`,
    body: { due_date: '2027-01-20' },
  });

  await expect(app.getText('This has changed since you asked')).toBeVisible();
  await expect(app.getText('Due Wed 20 Jan')).toBeVisible();
});

test('a repayment without an amount settles the whole debt', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const flat = await createFlat(account);
  await flat.createExpense('Pizza', 6000);
  await app.signIn(account, '/assistant');

  await askAssistant(app, 'settle up with Jonas');
  await app.pressButton('Confirm');

  await expect(app.getText('Jonas paid you €20.00')).toBeVisible();
  expect(await listSavedRecords(app, account, 'settlements')).toMatchObject([
    { amount: 2000 },
  ]);
});

test('Confirm asks for the phone number that a backup’s channel needs', async ({
  app,
  server,
}) => {
  const account = await server.createAccount({ phone: null });
  await createContact(account, 'Dad', {
    email: 'dad@example.com',
    default_backups: [{ contact_id: null, channels: ['sms'] }],
  });
  await app.signIn(account, '/assistant');

  await askAssistant(app, 'remind Dad tomorrow at 9 by email to lock up');
  await app.pressButton('Confirm');

  await expect(app.getText('Verify your phone')).toBeVisible();
});

test('Edit on a change card keeps the proposed date', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/tasks', { title: 'Send invoice' });
  await app.signIn(account, '/assistant');
  await askAssistant(app, 'move the invoice to Monday');

  await app.pressButton('Edit');
  await app.pressButton('Save task');

  expect(await listSavedRecords(app, account, 'tasks')).toMatchObject([
    { due_date: '2027-01-11' },
  ]);
});
