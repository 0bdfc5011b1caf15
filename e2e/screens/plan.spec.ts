import { expect, test } from '../support/fixtures';

const LONG_TITLE =
  'Go through the insurance renewal, compare the three quotes from last week, and tell the broker which one we will take.';

test('accessibility: calendar', async ({ app, server, inspectScreen }) => {
  await app.signIn(await server.createAccount({ hasSampleData: true }));
  await expect(app.getText(/Calls in \d min/)).toBeVisible();

  await app.pressButton('Open timeline');
  await inspectScreen('calendar-day');

  await app.pressButton(/^Overlap, Dentist/);
  await inspectScreen('calendar-overlap');

  await app.pressButton('Pick a time');
  await app.page.getByRole('switch', { name: 'Remind me' }).click();
  await inspectScreen('event-editor');

  await app.pressButton('Save event');
  await app.pressButton(/^\d (done|more)$/);
  await inspectScreen('calendar-more-items');

  await app.pressButton('Close');
  await app.chooseOption('Month', 'checkbox');
  await inspectScreen('calendar-month');
});

test('accessibility: repeating events', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/plan?date=2027-01-17&period=month',
  );
  await expect(app.getButton('Pottery class')).toContainText('Repeats');
  await inspectScreen('calendar-repeating-events');

  await app.pressButton('Pottery class');
  await inspectScreen('event-editor-repeating');

  await app.pressButton('Delete');
  await inspectScreen('event-delete-scope');

  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: 'Close' })
    .click();
  await app.getField('Location').fill('Town hall');
  await app.pressButton('Save event');
  await inspectScreen('event-save-scope');

  await app.pressButton('This event');
  await app.pressButton('Pottery class');
  await expect(app.getField('Location')).toHaveValue('Town hall');
  await inspectScreen('event-editor-override');
});

test('accessibility: habits', async ({ app, server, inspectScreen }) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/plan?view=habits',
  );
  await app.waitForSync();
  await inspectScreen('habits');

  await app.pressButton('Read 20 pages');
  await inspectScreen('habit-detail');

  await app.pressButton(/^Thursday,? 7 January/);
  await inspectScreen('habit-correction');

  await app.pressButton('Skip this day');
  await app.pressButton('Edit');
  await app.chooseOption('On certain days');
  await inspectScreen('habit-editor');
});

test('accessibility: empty Plan, and a task offline', async ({
  app,
  server,
  inspectScreen,
}) => {
  await app.signIn(await server.createAccount());
  await app.waitForSync();

  await app.selectTab('Plan');
  await app.selectTab('Habits');
  await inspectScreen('habits-empty');

  await app.selectTab('Tasks');
  await inspectScreen('tasks-empty');

  await app.goOffline();
  await app.pressButton('Add a task');
  await app.pressButton('Details');
  await app.pressButton('Save task');
  await inspectScreen('task-editor-error');

  await app.getField('Title').fill(LONG_TITLE);
  await app.chooseOption('Today', 'checkbox');
  await app.pressButton('Save task');
  await inspectScreen('tasks-offline');

  await app.selectTab('Home');
  await inspectScreen('home-offline');
});
