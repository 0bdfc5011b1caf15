import { expect, test } from './support/fixtures';
import { listSavedRecords } from './support/records';
import type { Account } from './support/ServerDriver';

/** Creates a daily reminder at 14:00 UTC for Dad, who lives in New York, and returns its path. */
async function createReminderForDad(
  account: Account,
  timeZone: string,
): Promise<string> {
  const contactId = await account.createRecord('/contacts', {
    name: 'Dad',
    phone: '+12025550101',
    time_zone: 'America/New_York',
  });
  const reminderId = await account.createRecord('/reminders', {
    title: 'Tablets',
    due_at: '2027-01-08T14:00:00Z',
    time_zone: timeZone,
    repeat_rule: 'FREQ=DAILY',
    channels: ['sms'],
    recipient_ids: [contactId],
    includes_owner: false,
  });
  return `/reminders/${reminderId}`;
}

test('adding a recipient does not move a saved reminder', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(
    account,
    await createReminderForDad(account, 'America/New_York'),
  );

  await app.pressButton('Edit reminder');
  await app.pressButton('Remind');
  await app.chooseOption('Me', 'checkbox');
  await app.pressButton('Done');
  await app.pressButton('Save reminder');

  expect(await listSavedRecords(app, account, 'reminders')).toMatchObject([
    { includes_owner: true, next_due_at: '2027-01-08T14:00:00Z' },
  ]);
});

test('a saved reminder can be moved to its recipient’s zone', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(
    account,
    await createReminderForDad(account, 'Europe/London'),
  );

  await app.pressButton('Edit reminder');
  await app.pressButton('Time zone');
  await app.getField('Search').fill('New York');
  await app.chooseOption('New York');
  await app.pressButton('Save reminder');

  expect(await listSavedRecords(app, account, 'reminders')).toMatchObject([
    { next_due_at: '2027-01-08T19:00:00Z' },
  ]);
});

test.describe('a contact moves from New York to Los Angeles', () => {
  let account: Account;

  test.beforeEach(async ({ app, server }) => {
    account = await server.createAccount();
    await createReminderForDad(account, 'America/New_York');
    await app.signIn(account, '/contacts');
    await app.pressButton('Dad');
    await app.pressButton('Edit details');
    await app.pressButton('Time zone');
    await app.getField('Search').fill('Los Angeles');
    await app.chooseOption('Los Angeles');
  });

  test('their repeat keeps its time of day', async ({ app }) => {
    await app.pressButton('Save contact');

    expect(await listSavedRecords(app, account, 'reminders')).toMatchObject([
      { next_due_at: '2027-01-08T17:00:00Z' },
    ]);
  });

  test('their repeat stays if the move is switched off', async ({ app }) => {
    await app.chooseOption('Move 1 repeating reminder', 'switch');
    await app.pressButton('Save contact');

    expect(await listSavedRecords(app, account, 'reminders')).toMatchObject([
      { next_due_at: '2027-01-08T14:00:00Z' },
    ]);
  });
});
