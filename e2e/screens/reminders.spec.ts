import { expect, test } from '../support/fixtures';

const LONG_TITLE =
  'Ring the surgery about the repeat prescription, ask whether the new dose is in stock, and book the follow-up blood test.';

test('accessibility: reminder list and detail', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/reminders',
  );
  await expect(app.getText(/Calls in \d min/)).toBeVisible();
  await inspectScreen('reminders');

  await app.getButton('Blood pressure tablets').first().click();
  await inspectScreen('reminder-detail');

  await app.pressButton('Snooze');
  await inspectScreen('reminder-snooze');

  await app.pressButton('Close');
  await app.pressButton('Mark done');
  await app.pressButton('Edit reminder');
  await app.pickDateOrTime('Time', '17:00');
  await inspectScreen('reminder-editor-today');

  await app.pressButton('Remind');
  await app.chooseOption('Me', 'checkbox');
  await app.pressButton('Done');
  await app.pressButton('Add Notification');
  await app.pressButton('Try again');
  await app.getButton('Add WhatsApp').scrollIntoViewIfNeeded();
  await inspectScreen('reminder-editor-steps');
});

test('accessibility: reminder editor', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/reminders',
  );
  await app.pressButton('New reminder');
  await app.getField('Title').fill('Evening tablets');
  await app.pressButton('Remind');
  await app.chooseOption('Dad', 'checkbox');
  await inspectScreen('reminder-recipients');

  await app.pressButton('Done');
  await app.pressButton('Add Phone call');
  await app.pickDateOrTime('Time', '08:00');
  await app.pickDateOrTime('Add a time', '14:00');
  await app.pickDateOrTime('Add a time', '20:00');
  await app.pressButton('Repeat');
  await app.chooseOption('Every day');
  await app.chooseOption('After days', 'checkbox');
  await inspectScreen('reminder-repeat');

  await app.pressButton('Done');
  await inspectScreen('reminder-editor');

  await app.pressButton('Repeat');
  await app.chooseOption('Custom…');
  await app.selectTab('Month');
  await inspectScreen('reminder-custom-repeat');

  await app.pressButton('Done');
  await expect(app.getButton('Done')).toBeHidden();
  await app.pressButton('Close');
  await inspectScreen('discard-dialog');
});

test('accessibility: reminder states', async ({
  app,
  page,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount(), '/reminders');
  await expect(app.getText('Nothing coming up')).toBeVisible();
  await inspectScreen('reminders-empty');

  await app.goOffline();
  await app.pressButton('New reminder');
  await app.getField('Title').fill(LONG_TITLE);
  await app.pressButton('Save reminder');
  await inspectScreen('reminders-offline');

  await page.route('**/api/sync/mutations', route =>
    route.fulfill({ status: 422, json: { code: 'channel_unavailable' } }),
  );
  await app.goOnline();
  await expect(app.getButton('Discard')).toBeVisible();
  await inspectScreen('reminders-rejected');

  await app.pressButton('1 change wasn’t saved');
  await inspectScreen('rejected-writes');
});

test('accessibility: contacts', async ({ app, server, inspectScreen }) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/contacts',
  );
  await expect(app.getButton('Dad')).toBeVisible();
  await inspectScreen('contacts');

  await app.pressButton('New contact');
  await app.getField('Phone number').fill('+1 (202) 555-0101');
  await app.pressButton('Save contact');
  await expect(
    app.getText('You already have this saved as Dad.'),
  ).toBeVisible();
  await inspectScreen('contact-editor-errors');
});

test('accessibility: time zone change', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({
      hasSampleData: true,
      time_zone: 'America/Argentina/Buenos_Aires',
    }),
    '/reminders',
  );
  await expect(app.getButton('Keep Buenos Aires time')).toBeVisible();
  await inspectScreen('reminders-time-zone-change');
});
