import { askAssistant } from './support/assistant';
import { expect, test } from './support/fixtures';
import { listSavedRecords } from './support/records';
import type { Account } from './support/ServerDriver';
import { createFlat } from './support/spaces';

const DAD_PHONE = '+447400200001';

let account: Account;
let dadId: string;

test.beforeEach(async ({ app, server }) => {
  account = await server.createAccount();
  dadId = await account.createRecord('/contacts', {
    name: 'Dad',
    phone: DAD_PHONE,
    time_zone: 'Europe/London',
  });
  await app.signIn(account, '/assistant');
});

test('a reminder card is amended, and saved only by Confirm', async ({
  app,
}) => {
  await askAssistant(
    app,
    'Remind Dad every day at 9 to take his tablets, text then call',
  );
  await askAssistant(app, 'make it 6pm');
  await expect(app.getButton('Confirm')).toHaveCount(1);
  expect(await listSavedRecords(app, account, 'reminders')).toEqual([]);

  await app.pressButton('Confirm');

  expect(await listSavedRecords(app, account, 'reminders')).toMatchObject([
    {
      due_at: expect.stringContaining('T18:00'),
      repeat_rule: 'FREQ=DAILY',
      channels: ['sms', 'voice'],
      recipient_ids: [dadId],
      includes_owner: false,
    },
  ]);
});

test('a task card shows what was saved in the editor', async ({ app }) => {
  await askAssistant(
    app,
    'add a task to finish the report by Monday, high priority',
  );

  await app.pressButton('Edit');
  await app.getField('Title').fill('Finish the slides');
  await app.pressButton('Save task');

  await expect(app.getButton('Finish the slides')).toContainText('Added');
  expect(await listSavedRecords(app, account, 'tasks')).toMatchObject([
    { title: 'Finish the slides', due_date: '2027-01-11', priority: 'high' },
  ]);
});

test('of two cards, the dismissed one is not saved', async ({ app }) => {
  await askAssistant(
    app,
    'add a task to buy stamps and remind me at 5pm to call the bank',
  );

  await app.pressButton('Dismiss');
  await app.pressButton('Confirm');

  expect(await listSavedRecords(app, account, 'tasks')).toMatchObject([
    { title: 'Buy stamps' },
  ]);
  expect(await listSavedRecords(app, account, 'reminders')).toEqual([]);
});

test('an event card is saved once after a double tap', async ({ app }) => {
  await askAssistant(app, 'schedule a design review tomorrow 10-11:30');

  await app.getButton('Confirm').dblclick();

  expect(await listSavedRecords(app, account, 'events')).toMatchObject([
    {
      title: 'Design review',
      start_at: '2027-01-09T10:00:00Z',
      end_at: '2027-01-09T11:30:00Z',
    },
  ]);
});

test('a note card saves its checklist', async ({ app }) => {
  await askAssistant(app, 'make a shopping list with milk, eggs and bread');

  await app.pressButton('Confirm');

  expect(await listSavedRecords(app, account, 'notes')).toMatchObject([
    { checklist: [{ text: 'Milk' }, { text: 'Eggs' }, { text: 'Bread' }] },
  ]);
});

test('an expense card saves its space and split', async ({ app }) => {
  const flat = await createFlat(account);
  await askAssistant(app, 'Paid 60 for pizza yesterday, split with the flat');
  await expect(app.getText('€20.00')).toHaveCount(3);

  await app.pressButton('Confirm');

  expect(await listSavedRecords(app, account, 'expenses')).toMatchObject([
    {
      space_id: flat.id,
      amount: 6000,
      date: '2027-01-07',
      ai_category_confidence: expect.any(Number),
      shares: Array(3).fill({ base_amount: 2000 }),
    },
  ]);
});

test('an expense card without a daily rate cannot be confirmed', async ({
  app,
}) => {
  await askAssistant(app, 'spent 5 KWD on coffee');

  await expect(app.getText(/no daily exchange rate/)).toBeVisible();
  await expect(app.getButton('Confirm')).toBeDisabled();
});

test('a team alert is completed by answering questions, and sent by Confirm', async ({
  app,
  server,
}) => {
  for (const name of ['Family', 'Squad']) {
    await account.createRecord('/teams', {
      name,
      kind: 'project',
      member_ids: [dadId],
    });
  }
  await app.pressButton('Alert a team');
  await app.pressButton('Squad');
  await askAssistant(app, 'training moves to pitch 2');

  await app.pressButton('Confirm');

  await server.waitForMessage({ address: DAD_PHONE, containing: 'pitch 2' });
  expect(await listSavedRecords(app, account, 'team_alerts')).toMatchObject([
    { is_ai_drafted: true },
  ]);
});

test('a reminder card whose time has passed cannot be confirmed', async ({
  app,
  server,
}) => {
  await askAssistant(app, 'remind me in 10 minutes to check the oven');

  await server.advanceTime(30);

  await expect(app.getText(/That time has passed/)).toBeVisible();
  await expect(app.getButton('Confirm')).toBeDisabled();
});
