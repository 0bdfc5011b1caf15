import type { Account } from './support/ServerDriver';
import { expect, test } from './support/fixtures';

function createEvent(
  account: Account,
  title: string,
  startTime: string,
  endTime: string,
) {
  return account.createRecord('/events', {
    title,
    start_at: `2027-01-08T${startTime}:00Z`,
    end_at: `2027-01-08T${endTime}:00Z`,
    time_zone: 'Europe/London',
  });
}

async function fetchRecords(account: Account) {
  const page = await account.api.call('get', '/sync', {});
  return page.changes;
}

test('acceptance 09: overlapping events show a badge and three free slots', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createEvent(account, 'Stand-up', '10:00', '11:00');
  await createEvent(account, 'Dentist', '10:30', '11:30');
  await app.signIn(account, '/plan');

  await app.pressButton('Overlap');
  await expect(app.getButton(/Move here$/)).toHaveText([
    /^11:00 – 12:00/,
    /^12:00 – 13:00/,
    /^13:00 – 14:00/,
  ]);

  await app.pressButton('11:00 – 12:00');
  await expect(app.getButton('Dentist')).toContainText('11:00 – 12:00');
  await expect(app.getButton('Overlap')).toBeHidden();
});

test('acceptance 12: a task completed offline counts at once, survives a restart and syncs', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/tasks', {
    title: 'Send the invoices',
    due_date: '2027-01-08',
    priority: 'high',
  });
  await account.createRecord('/tasks', {
    title: 'Book the car service',
    due_date: '2027-01-08',
  });
  await app.signIn(account);
  await app.goOffline();
  const dailyProgress = page.getByRole('progressbar', { name: /^Today/ });
  await expect(dailyProgress).toHaveAccessibleName('Today: 0 of 2');

  await app.pressButton('Mark done');
  await expect(dailyProgress).toHaveAccessibleName('Today: 1 of 2');

  await app.restartApp();
  await expect(dailyProgress).toHaveAccessibleName('Today: 1 of 2');
  const listDoneTitles = async () =>
    (await fetchRecords(account)).tasks?.records
      .filter(task => task.done_at)
      .map(task => task.title);
  expect(await listDoneTitles()).toEqual([]);

  await app.goOnline();
  await expect.poll(listDoneTitles).toEqual(['Send the invoices']);
});

test('the overlap sheet says when fewer than three slots are left', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await createEvent(account, 'Conference', '09:00', '22:30');
  await createEvent(account, 'Dentist', '10:30', '11:30');
  await app.signIn(account, '/plan');

  await app.pressButton('1 overlap');

  await expect(
    app.getText('Only 1 free slot is left later that day.'),
  ).toBeVisible();
});

test('an event added in a free slot can end the next morning', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/plan');
  await app.pressButton('Add an event at 22:00');
  await app.getField('Title').fill('Night train');
  await app.pickDateOrTime('End time', '07:00');
  await app.pressButton('Save event');

  await app.chooseOption(/^Saturday,? 9 January/);

  await expect(app.getButton('Night train')).toContainText(
    '8 Jan 22:00 – 9 Jan 07:00',
  );
});

test('swiping the week strip shows the next week’s repeats', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/reminders', {
    title: 'Water the plants',
    due_at: '2027-01-09T18:00:00Z',
    time_zone: 'Europe/London',
    repeat_rule: 'FREQ=DAILY',
    channels: ['push'],
  });
  await app.signIn(account, '/plan');

  await app.dragElement(page.getByRole('radio', { checked: true }), -150, 0);

  await expect(page.getByRole('radio', { checked: true })).toHaveText('15');
  await expect(app.getButton('Water the plants')).toBeInViewport();
});

test('completing a repeating task passes its reminder to the next one', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(account, '/plan?view=tasks');
  await app.pressButton('New task');
  await app.pressButton('Details');
  await app.getField('Title').fill('Recycling');
  await app.chooseOption('Tomorrow', 'checkbox');
  await app.pressButton('Repeat');
  await app.chooseOption('Every Saturday');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await app.pressButton('Save task');

  await app.chooseOption('Recycling', 'checkbox');
  await app.waitForSync();

  await expect(app.getButton(/^Recycling, Sat,? 16 Jan/)).toBeVisible();
  await app.chooseOption('Done tasks', 'checkbox');
  await expect(
    page.getByRole('checkbox', { name: 'Recycling', checked: true }),
  ).toBeVisible();
  expect((await fetchRecords(account)).reminders?.records).toMatchObject([
    { next_due_at: '2027-01-16T09:00:00Z' },
  ]);
});

test('swiping a task to the left moves it to tomorrow, with undo', async ({
  app,
  server,
}) => {
  const account = await server.createAccount();
  await account.createRecord('/tasks', {
    title: 'Send the invoices',
    due_at: '2027-01-08T12:00:00Z',
  });
  await app.signIn(account, '/plan?view=tasks');
  await app.disableToastTimeout();

  await app.swipeRow('Send the invoices', 'left');
  await expect(app.getButton('Send the invoices')).toContainText(
    'Tomorrow, 12:00',
  );

  await app.pressButton('Undo');
  await expect(app.getButton('Send the invoices')).toContainText(
    'Today, 12:00',
  );
});

test('a new habit builds a streak across a skipped day', async ({
  app,
  server,
}) => {
  await app.signIn(await server.createAccount(), '/plan?view=habits');
  await app.pressButton('New habit');
  await app.getField('Name').fill('Read');
  await app.pressButton('Save habit');
  await app.chooseOption('Read today', 'checkbox');
  await app.pressButton(/^Wednesday,? 6 January/);
  await expect(app.getButton('Read')).toContainText('1 day');

  await app.pressButton('Read');
  await app.pressButton(/^Thursday,? 7 January/);
  await app.pressButton('Skip this day');
  await app.pressButton('Back');
  await app.waitForSync();

  await expect(app.getButton('Read')).toContainText('2 days');
});

test('a first reminder by e-mail can carry the task summary', async ({
  app,
  page,
  server,
}) => {
  const account = await server.createAccount();
  await app.signIn(account);
  await app.pressButton('Remind me');
  await app.getField('Title').fill('Plan the day');
  await app.pressButton('Add E-mail');
  await page.getByRole('switch', { name: /^Include my open tasks/ }).click();
  await app.pressButton('Save reminder');
  await app.waitForSync();

  expect((await fetchRecords(account)).reminders?.records).toMatchObject([
    { includes_task_summary: true },
  ]);
});
