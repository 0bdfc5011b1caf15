import type { AppDriver } from './support/AppDriver';
import { askAssistant } from './support/assistant';
import { expect, test } from './support/fixtures';
import type { Account } from './support/ServerDriver';

const TIME_ZONE = 'Europe/London';
const MONTH_PATH = '/plan?period=month';

/** Creates a series on Fridays from 8 January. */
function createSeries(account: Account) {
  return account.createRecord('/events', {
    title: 'Yoga',
    start_at: '2027-01-08T18:00:00Z',
    end_at: '2027-01-08T19:00:00Z',
    time_zone: TIME_ZONE,
    repeat_rule: 'FREQ=WEEKLY;BYDAY=FR',
  });
}

async function createSeriesWithReminder(account: Account) {
  await account.createRecord('/reminders', {
    title: 'Yoga',
    due_at: '2027-01-08T09:00:00Z',
    time_zone: TIME_ZONE,
    lead: { minutes: 30 },
    channels: ['sms'],
    source_kind: 'event',
    source_id: await createSeries(account),
  });
}

function selectDay(app: AppDriver, day: number) {
  return app.chooseOption(new RegExp(`^\\w+,? ${day} January`));
}

async function openOccurrence(app: AppDriver, day: number) {
  await selectDay(app, day);
  await app.pressButton('Yoga');
}

/** `null` stands for a day without an occurrence. */
async function expectStartTimes(
  app: AppDriver,
  timesByDay: Record<number, string | null>,
) {
  for (const [day, time] of Object.entries(timesByDay)) {
    await selectDay(app, Number(day));
    await expect(app.getButton('Yoga')).toHaveText(
      time ? [new RegExp(`^${time}`)] : [],
    );
  }
}

test('a new weekly event and its reminder repeat', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(account, '/plan');
  await app.pressButton('Add an event at 18:00');
  await app.getField('Title').fill('Yoga');
  await app.pressButton('Repeat');
  await app.chooseOption('Every Friday');
  await page.getByRole('switch', { name: 'Remind me' }).click();

  await app.pressButton('Save event');
  await app.chooseOption('Month', 'checkbox');
  await app.waitForSync();

  await expectStartTimes(app, { 8: '18:00', 9: null, 29: '18:00' });
  expect(await account.listRecords('reminders')).toMatchObject([
    { next_due_at: '2027-01-08T17:30:00Z', lead: { minutes: 30 } },
  ]);
});

test('changes with each scope are saved offline and sync', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createSeriesWithReminder(account);
  await app.signIn(account, MONTH_PATH);
  await app.goOffline();
  const expectedTimes = { 8: '19:00', 15: '20:00', 22: '21:00', 29: '21:00' };

  for (const [day, scope] of [
    [15, 'This event'],
    [8, 'All events'],
    [22, 'This and following events'],
  ] as const) {
    await openOccurrence(app, day);
    await app.pickDateOrTime('Start time', expectedTimes[day]);
    await app.pressButton('Save event');
    await app.pressButton(scope);
  }
  await expectStartTimes(app, expectedTimes);

  await app.goOnline();
  await app.waitForSync();
  await expectStartTimes(app, expectedTimes);
  await server.setTime('2027-01-15T19:30:00Z');
  await server.waitForMessage({ containing: 'Yoga (8:00 PM)' });
});

test('a change of one date’s reminder asks for the scope', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await createSeriesWithReminder(account);
  await app.signIn(account, MONTH_PATH);
  const reminderSwitch = page.getByRole('switch', { name: 'Remind me' });

  await openOccurrence(app, 15);
  await reminderSwitch.click();
  await app.pressButton('Save event');
  await app.pressButton('This event');
  await app.waitForSync();

  await openOccurrence(app, 15);
  await expect(reminderSwitch).not.toBeChecked();
  expect(await account.listRecords('reminders')).toMatchObject([
    { next_due_at: '2027-01-08T17:30:00Z' },
  ]);
});

test('the following events move to another weekday', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createSeries(account);
  await app.signIn(account, MONTH_PATH);

  await openOccurrence(app, 15);
  await app.pickDateOrTime('Start date', '2027-01-14');
  await expect(app.getButton('Repeat')).toContainText('Every Thursday');
  await app.pressButton('Save event');
  await app.pressButton('This and following events');
  await app.waitForSync();

  await expectStartTimes(app, {
    8: '18:00',
    14: '18:00',
    15: null,
    21: '18:00',
  });
});

test('undo restores the following events', async ({ app, server }) => {
  const account = await server.createAccount();
  await createSeries(account);
  await app.signIn(account, MONTH_PATH);
  await app.disableToastTimeout();
  await openOccurrence(app, 15);
  await app.pressButton('Delete');
  await app.pressButton('This and following events');
  await expectStartTimes(app, { 22: null });

  await app.pressButton('Undo');

  await expectStartTimes(app, { 15: '18:00', 22: '18:00' });
});

test.describe('the overlap sheet', () => {
  let account: Account;

  test.beforeEach(async ({ app, server }) => {
    account = await server.createAccount();
    await createSeries(account);
    await account.createRecord('/events', {
      title: 'Dentist',
      start_at: '2027-01-15T17:30:00Z',
      end_at: '2027-01-15T18:30:00Z',
      time_zone: TIME_ZONE,
    });
    await app.signIn(account, '/plan?date=2027-01-15');
    await app.pressButton('Overlap');
    await app.pressButton('18:30 – 19:30');
  });

  test('moves only that occurrence', async ({ app }) => {
    await app.chooseOption('Month', 'checkbox');

    await expectStartTimes(app, { 15: '18:30', 22: '18:00' });
  });

  test('leaves the series whole after undo', async ({ app }) => {
    await app.pressButton('Undo');
    await app.waitForSync();

    await expect(app.getButton('Yoga')).toContainText('18:00 – 19:00');
    expect(await account.listRecords('events')).toHaveLength(2);
  });
});

test('the assistant proposes a repeating event and lists its occurrences', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/assistant');

  await askAssistant(app, 'schedule yoga every Monday and Thursday at 6pm');
  await expect(app.getText('Every Mon, Thu')).toBeVisible();
  await app.pressButton('Confirm');
  await askAssistant(app, 'what events do I have next week');

  await expect(app.getText(/^You have 2 events/)).toBeVisible();
});
