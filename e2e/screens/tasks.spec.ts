import { expect, test } from '../support/fixtures';

test('accessibility: tasks', async ({ app, server, inspectScreen }) => {
  await app.signIn(
    await server.createAccount({ hasSampleData: true }),
    '/plan?view=tasks',
  );
  await app.waitForSync();
  await inspectScreen('tasks');

  await app.pressButton('Renew passport');
  await app.page.getByRole('switch', { name: 'Remind me' }).click();
  await app.getField('Title').scrollIntoViewIfNeeded();
  await inspectScreen('task-editor');

  await app.pressButton('Save task');
  await app.chooseOption('Done tasks', 'checkbox');
  await inspectScreen('tasks-done');

  await app.chooseOption('Upcoming', 'checkbox');
  await inspectScreen('tasks-upcoming');

  await app.chooseOption('Today', 'checkbox');
  await inspectScreen('tasks-today');

  await app.pressButton('New task');
  await app.getField('Task').fill('Descale the kettle #Ho');
  await inspectScreen('tasks-list-suggestions');

  await app.getField('Task').fill('Draft the proposal tomorrow 3pm p1 #Work');
  await inspectScreen('tasks-quick-add');

  await app.pressButton('Close');
  await app.pressButton('Reschedule all');
  await inspectScreen('tasks-reschedule');

  await app.pressButton('Close');
  await app.chooseOption('Household', 'checkbox');
  await app.pressButton('More');
  await inspectScreen('tasks-menu');

  await app.pressButton('Sort');
  await inspectScreen('tasks-sort');

  await app.chooseOption('Due date');
  await app.pressButton('More');
  await app.pressButton('Select tasks');
  await app.chooseOption('Renew passport', 'checkbox');
  await inspectScreen('tasks-selection');

  await app.pressButton('List');
  await inspectScreen('tasks-list-picker');

  await app.pressButton('Close');
  await app.pressButton('Priority');
  await inspectScreen('tasks-priority-picker');

  await app.pressButton('Close');
  await app.pressButton('Stop selecting');
  await app.pressButton('More');
  await app.pressButton('Edit list');
  await inspectScreen('task-list-editor');
});

test('accessibility: a first task', async ({ app, server, inspectScreen }) => {
  const account = await server.createAccount();
  await account.createRecord('/task-lists', { name: 'Garden' });
  await app.signIn(account, '/plan?view=tasks');

  for (const [filter, title, screenName] of [
    ['Today', 'All clear for today', 'tasks-today-empty'],
    ['Upcoming', 'Nothing coming up', 'tasks-upcoming-empty'],
    ['Done tasks', 'Nothing done yet', 'tasks-done-empty'],
    ['Garden', 'No open tasks', 'tasks-list-empty'],
  ] as const) {
    await app.chooseOption(filter, 'checkbox');
    await expect(app.getText(title)).toBeVisible();
    await inspectScreen(screenName);
  }

  await app.pressButton('Add a task');
  await app.getField('Task').fill('tomorrow 9am p1');
  await app.pressButton('Add task');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await inspectScreen('tasks-quick-add-error');

  await app.getField('Task').fill('Prune the apple tree tomorrow 9am p1');
  await app.pressButton('Add task');
  await expect(app.getText(/^Added “Prune the apple tree”/)).toBeVisible();
  await inspectScreen('tasks-quick-add-confirmation');
});
