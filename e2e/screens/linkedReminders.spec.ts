import { test } from '../support/fixtures';

const REMINDER = {
  due_at: '2027-01-08T09:00:00Z',
  time_zone: 'Europe/London',
};

test('accessibility: the reminders of an event', async ({
  app,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const title = 'Dentist';
  const source_id = await account.createRecord('/events', {
    title,
    start_at: '2027-01-12T10:30:00Z',
    end_at: '2027-01-12T11:00:00Z',
    time_zone: REMINDER.time_zone,
  });
  for (const lead of [{ minutes: 30 }, { days: 1, time: '20:00' }]) {
    await account.createRecord('/reminders', {
      ...REMINDER,
      title,
      lead,
      channels: ['push', 'sms'],
      source_kind: 'event',
      source_id,
    });
  }
  await app.signIn(account, `/events/${source_id}`);

  await app.getButton(/^30 min before/).scrollIntoViewIfNeeded();
  await inspectScreen('event-editor-reminders');

  await app.pressButton(/^The day before/);
  await inspectScreen('linked-reminder-editor');
});

test('accessibility: a postponed repeating task', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  const account = await server.createAccount();
  const taskId = await account.createRecord('/tasks', {
    title: 'Pay the rent',
    due_date: '2027-01-08',
    repeat_rule: 'FREQ=MONTHLY',
  });
  await app.signIn(account, `/tasks/${taskId}`);

  await app.chooseOption('Tomorrow', 'checkbox');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await app.getButton(/^Reminder time/).scrollIntoViewIfNeeded();
  await inspectScreen('task-editor-postponed');

  await app.pressButton('Save task');
  await app.selectTab('Reminders');
  await inspectScreen('linked-reminder-list');
});
