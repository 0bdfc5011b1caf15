import { expect, test } from '../support/fixtures';

test('accessibility: Home of the sample account', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount({ hasSampleData: true }));
  await expect(app.getText(/Calls in \d min/)).toBeVisible();
  await inspectScreen('home');

  await app.chooseOption('Run', 'checkbox');
  await expect(app.getText('Run is done for today')).toBeVisible();
  await inspectScreen('home-habits');

  await server.advanceTime(2 * 24 * 60);
  await expect(app.getButton(/more not confirmed/)).toBeVisible();
  await app
    .getButton(/tasks are overdue/)
    .evaluate(row => row.scrollIntoView({ block: 'center' }));
  await inspectScreen('home-overdue');

  await app.pressButton(/overdue, Mark paid/);
  await expect(app.getField('Amount paid')).toBeVisible();
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('accessibility: Home of an account with only reminders', async ({
    app,
    server,
    inspectScreen,
  }) => {
    const account = await server.createAccount();
    const time_zone = 'Europe/London';
    const phone = '+447400123456';
    const dadId = await account.createRecord('/contacts', {
      name: 'Dad',
      phone,
      time_zone,
    });
    for (const [title, time] of [
      ['Blood pressure tablet', '09:30'],
      ['Metformin', '09:30'],
      ['Vitamin D', '09:30'],
      ['Evening tablets', '20:00'],
    ] as const) {
      await account.createRecord('/reminders', {
        title,
        due_at: `2027-01-08T${time}:00Z`,
        time_zone,
        repeat_rule: 'FREQ=DAILY',
        channels: ['sms', 'voice'],
        recipient_ids: [dadId],
        includes_owner: false,
      });
    }
    await server.setTime('2027-01-08T09:30:00Z');
    await server.waitForMessage({ address: phone });
    await app.signIn(account);
    await expect(app.getText('3 reminders')).toBeVisible();
    await inspectScreen('home-reminder-group');

    await app.disableToastTimeout();
    await app.pressButton('Mark all done');
    await app.waitForSync();
    await app.pressButton('Undo');
    await app.waitForSync();
    await app.chooseOption('Metformin', 'checkbox');
    await app.chooseOption('Vitamin D', 'checkbox');
    await expect(app.getButton('Mark done')).toHaveCount(1);
    await inspectScreen('home-reminders-only');
  });
});

test('accessibility: Home of a new account', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount());
  await expect(app.getButton('Remind me')).toBeVisible();
  await inspectScreen('home-first-run');
});
