import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, server }) => {
  const account = await server.createAccount({ phone: null });
  await account.createRecord('/reminders', {
    title: 'Water the plants',
    due_at: '2027-01-08T18:00:00Z',
    time_zone: 'Europe/London',
    repeat_rule: 'FREQ=DAILY',
    channels: ['push', 'email'],
  });
  await app.signIn(account, '/reminders');
});

test('an unverified channel opens verification and keeps the draft', async ({
  app,
  server,
}) => {
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Call the bank');
  await app.pressButton('Add Text message');
  await app.pressButton('Save reminder');

  await app.getField('Phone number').fill('07400 123456');
  await app.pressButton('Send me a code');
  await app
    .getField('6-digit code')
    .fill((await server.waitForMessage({ channel: 'sms' })).one_time_code!);
  await app.pressButton('Save reminder');

  await expect(app.getButton('Call the bank')).toBeVisible();
});

test('closing an edited reminder asks before discarding', async ({ app }) => {
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Call the bank');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await expect(app.getField('Title')).toHaveValue('Call the bank');

  await app.pressButton('Close');
  await app.pressButton('Discard');
  await expect(app.getButton('New reminder')).toBeVisible();
});

test('swiping left snoozes one occurrence', async ({ app }) => {
  await app.swipeRow('Water the plants', 'left');
  await app.pressButton('1 hour');

  await expect(app.getButton('Water the plants')).toContainText([
    '19:00',
    '18:00',
  ]);
});

test('swiping right deletes, with undo', async ({ app }) => {
  await app.disableToastTimeout();
  await app.swipeRow('Water the plants', 'right');
  await expect(app.getText('Nothing coming up')).toBeVisible();

  await app.pressButton('Undo');
  await expect(app.getButton('Water the plants')).toBeVisible();
});

test('skipping moves the next occurrence to the following day', async ({
  app,
}) => {
  await app.pressButton('Water the plants');
  await app.pressButton('Skip');
  await app.waitForSync();

  await expect(app.getText('Next: Tomorrow, 18:00')).toBeVisible();
});

test('dragging a channel changes the order of the steps', async ({
  app,
  page,
}) => {
  await app.pressButton('Water the plants');
  await app.pressButton('Edit reminder');
  await app.dragElement(page.getByTestId('drag-handle').first(), 0, 52);

  await expect(app.getButton('Notification')).toContainText('18:10');
});

test('a custom repeat is described in words', async ({ app }) => {
  await app.pressButton('Water the plants');
  await app.pressButton('Edit reminder');
  await app.pressButton('Repeat');
  await app.chooseOption('Custom…');
  await app.selectTab('Week');
  await app.chooseOption('Monday', 'checkbox');
  await app.pressButton('Done');
  await app.pressButton('Save reminder');

  await expect(app.getText('Every Mon, Fri at 18:00')).toBeVisible();
});

test('a ten-day course of three daily times is one reminder', async ({
  app,
}) => {
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Antibiotic');
  await app.pickDateOrTime('Time', '08:00');
  await app.pickDateOrTime('Add a time', '14:00');
  await app.pickDateOrTime('Add a time', '20:00');
  await app.pressButton('Repeat');
  await app.chooseOption('Every day');
  await app.chooseOption('After days', 'checkbox');
  await app.pressButton('Done');
  await app.pressButton('Save reminder');
  await app.pressButton('Antibiotic');
  await app.pressButton('Skip');
  await app.waitForSync();

  await expect(
    app.getText('Every day for 10 days at 08:00, 14:00 and 20:00'),
  ).toBeVisible();
  await expect(app.getText('Next: Tomorrow, 14:00')).toBeVisible();
});

test('a reminder saved offline survives a restart and is sent after reconnecting', async ({
  app,
  server,
}) => {
  await app.goOffline();
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Call the bank');
  await app.pressButton('Add E-mail');
  await app.pressButton('Notification');
  await app.pressButton('Remove');
  await app.pressButton('Save reminder');
  await expect(app.getButton('Call the bank')).toBeVisible();
  await app.restartApp();
  await expect(app.getButton('Call the bank')).toContainText('Waiting to sync');

  await app.goOnline();
  await server.advanceTime(60);

  await server.waitForMessage({
    channel: 'email',
    containing: 'Call the bank',
  });
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('moving the repeats keeps their wall-clock time', async ({ app }) => {
    await expect(app.getButton('Water the plants')).toContainText('13:00');

    await app.pressButton('Move them');

    await expect(app.getButton('Water the plants')).toContainText('18:00');
  });
});
