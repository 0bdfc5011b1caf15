import { expect, test } from './support/fixtures';
import type { Account } from './support/ServerDriver';

/** Creates a monthly task that is due today, with a text at 18:00 on the day. */
async function createRentTask(account: Account): Promise<string> {
  const taskId = await account.createRecord('/tasks', {
    title: 'Rent',
    due_date: '2027-01-08',
    repeat_rule: 'FREQ=MONTHLY',
  });
  await account.createRecord('/reminders', {
    title: 'Rent',
    due_at: '2027-01-08T09:00:00Z',
    time_zone: 'Europe/London',
    lead: { days: 0, time: '18:00' },
    channels: ['sms'],
    source_kind: 'task',
    source_id: taskId,
  });
  return taskId;
}

test('marking a task’s reminder done completes the task', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/reminders', {
    title: 'Put the bins out',
    due_at: '2027-01-08T09:00:00Z',
    time_zone: 'Europe/London',
    channels: ['sms'],
    source_kind: 'task',
    source_id: await account.createRecord('/tasks', { title: 'Recycling' }),
  });
  await app.signIn(account, '/reminders');

  await app.pressButton('Mark done');
  await app.waitForSync();

  await app.selectTab('Home');
  await expect(app.getText('No open tasks')).toBeVisible();
});

test('the overlap sheet warns before it moves an appointment, and the client is told', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const phone = '+447400200001';
  const time_zone = 'Europe/London';
  await account.createRecord('/events', {
    title: 'Dentist',
    start_at: '2027-01-08T10:00:00Z',
    end_at: '2027-01-08T11:00:00Z',
    time_zone,
  });
  await account.createRecord('/events', {
    title: 'Portraits',
    start_at: '2027-01-08T10:30:00Z',
    end_at: '2027-01-08T11:30:00Z',
    time_zone,
    contact_id: await account.createRecord('/contacts', {
      name: 'Elena',
      phone,
      time_zone,
    }),
    reminder_lead_minutes: [120],
    reminder_channels: ['sms'],
  });
  await server.waitForMessage({ address: phone });
  await app.signIn(account, '/plan');

  await app.pressButton('Overlap');
  await app.pressButton('11:00 – 12:00');
  await expect(app.getText(/^Elena will be told the new time/)).toBeVisible();
  await app.pressButton('Move it');

  await server.waitForMessage({
    address: phone,
    containing: 'New time: Portraits (11:00)',
  });
});

test('a task that is edited and ticked in its editor passes the edit and its lead on', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  const taskId = await createRentTask(account);
  await app.signIn(account, `/tasks/${taskId}`);

  await app.getField('Title').fill('Garage rent');
  await app.chooseOption('Tomorrow', 'checkbox');
  await app.chooseOption('The day before', 'checkbox');
  await expect(page.getByRole('switch', { name: /^Remind me/ })).toContainText(
    'Next: Today, 18:00',
  );
  await app.chooseOption('Done', 'checkbox');
  await app.pressButton('Save task');
  await app.waitForSync();
  await server.setTime('2027-02-07T18:00:00Z');

  const message = await server.waitForMessage({ channel: 'sms' });
  expect(message.text).toContain('Garage rent (Mon 8 Feb)');
});

test('a repeating task that is edited and unticked in its editor gets its one reminder back with the edit', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const taskId = await createRentTask(account);
  await account.api.call('post', '/tasks/{task_id}/complete', {
    path: { task_id: taskId },
    body: { done_at: '2027-01-08T09:00:00Z' },
  });
  await app.signIn(account, `/tasks/${taskId}`);

  await app.chooseOption('Done', 'checkbox');
  await app.getField('Title').fill('Garage rent');
  await expect(app.getText('Remind me')).toBeHidden();
  await app.pressButton('Save task');
  await app.waitForSync();

  expect(await account.listRecords('reminders')).toMatchObject([
    {
      title: 'Garage rent',
      source_id: taskId,
      next_due_at: '2027-01-08T18:00:00Z',
    },
  ]);
});
