import { expect, test } from './support/fixtures';
import type { Account } from './support/ServerDriver';

const TASKS_PATH = '/plan?view=tasks';
const LONG_PRESS_MS = 700;

async function fetchTasks(account: Account) {
  const { changes } = await account.api.call('get', '/sync', {});
  return changes.tasks?.records ?? [];
}

test('a dated, prioritised task takes two taps, also offline', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  const listId = await account.createRecord('/task-lists', { name: 'Work' });
  await app.signIn(account, TASKS_PATH);
  await app.goOffline();
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(
    'addEventListener("pointerdown", () => countTap(), true)',
  );

  await app.pressButton('New task');
  await expect(app.getField('Task')).toBeFocused();
  await page.keyboard.type('Draft the proposal tomorrow 3pm p1 #Work');
  await app.pressButton('Add task');

  await expect(app.getField('Task')).toBeFocused();
  await app.goOnline();
  await app.waitForSync();
  expect(await fetchTasks(account)).toMatchObject([
    {
      title: 'Draft the proposal',
      due_at: '2027-01-09T15:00:00Z',
      priority: 'high',
      list_id: listId,
    },
  ]);
  expect(tapCount).toBe(2);
});

test('a tap turns a highlighted match back into text', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(account, TASKS_PATH);
  await app.pressButton('New task');
  await app.getField('Task').click();
  await page.keyboard.type('Watch Freaky Friday');

  // The input covers the highlight and receives the tap.
  await page.getByTestId('highlight').click({ force: true });
  await expect(page.getByTestId('highlight')).toBeHidden();
  await page.keyboard.press('Enter');

  await app.waitForSync();
  expect(await fetchTasks(account)).toMatchObject([
    { title: 'Watch Freaky Friday', due_date: null },
  ]);
});

test('200 overdue tasks are rescheduled, and one Undo restores them', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  const requests = Array.from({ length: 200 }, (_, index) => ({
    method: 'post' as const,
    url: '/tasks',
    body: {
      id: crypto.randomUUID(),
      title: `Task ${index}`,
      due_date: '2027-01-04',
    },
  }));
  await account.api.call('post', '/sync/mutations', {
    body: { mutations: [{ id: crypto.randomUUID(), requests }] },
  });
  const listDueDates = async () => [
    ...new Set((await fetchTasks(account)).map(task => task.due_date)),
  ];
  await app.signIn(account, TASKS_PATH);
  await app.chooseOption('Today', 'checkbox');
  await app.disableToastTimeout();

  await app.pressButton('Reschedule all');
  await app.pressButton('Tomorrow');
  await expect(app.getText('All clear for today')).toBeVisible();

  await app.pressButton('Undo');
  await app.waitForSync();
  await expect(app.getText('Overdue · 200')).toBeVisible();
  expect(await listDueDates()).toEqual(['2027-01-04']);
});

test('a long press selects tasks, which move to a list together', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/task-lists', { name: 'Errands' });
  for (const title of ['Stamps', 'Milk', 'Tax return']) {
    await account.createRecord('/tasks', { title });
  }
  await app.signIn(account, TASKS_PATH);

  await app.getButton('Stamps').click({ delay: LONG_PRESS_MS });
  await app.chooseOption('Milk', 'checkbox');
  await app.pressButton('List');
  await app.chooseOption('Errands');

  await app.chooseOption('Errands', 'checkbox');
  await expect(app.getButton(/^(Stamps|Milk|Tax return)/)).toHaveText([
    'Milk',
    'Stamps',
  ]);
});

test('steps that two devices tick and add are all kept', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  const taskId = await account.createRecord('/tasks', {
    title: 'Renew passport',
  });
  const photosId = await account.createRecord('/task-steps', {
    task_id: taskId,
    title: 'Photos',
  });
  await account.createRecord('/task-steps', {
    task_id: taskId,
    title: 'Form',
    position: 1,
  });
  await app.signIn(account, TASKS_PATH);
  await app.pressButton('Renew passport');

  await account.api.call('patch', '/task-steps/{task_step_id}', {
    path: { task_step_id: photosId },
    body: { is_done: true },
  });
  await app.chooseOption('Form', 'checkbox');
  await app.pressButton('Add a step');
  await page.keyboard.type('Post it');
  await app.pressButton('Save task');

  await app.waitForSync();
  await expect(app.getButton('Renew passport')).toContainText('2 of 3 steps');
});
